import type { Seconds } from '@/types/units';

import { drift } from '../../kit/curves';
import type { Random, Range } from '../../kit/random';

/** Returns the start times of one individual's calls within a loop of `loopSec`. */
export type CallSchedule = (random: Random, loopSec: Seconds) => Seconds[];

interface BoutOptions {
  periodSec: Range;
  callCount: Range;
  pauseSec: Range;
}

interface BeatOptions {
  periodSec: Seconds;
  /** The offset from the beat, as a fraction of `periodSec`. */
  phase: number;
  jitterSec: Seconds;
}

const TEMPO_DRIFT_HZ = 0.3;
const BOUT_JITTER = 0.06;

/** Scales the intervals so that they sum to `loopSec`, and rotates them by a random phase. */
function fillLoop(
  random: Random,
  loopSec: Seconds,
  drawInterval: (time: Seconds) => Seconds,
): Seconds[] {
  const times: Seconds[] = [];
  let elapsedSec = 0;
  while (elapsedSec < loopSec) {
    times.push(elapsedSec);
    elapsedSec += drawInterval(elapsedSec);
  }
  const phase = random.unit();
  return times.map((time) => loopSec * ((phase + time / elapsedSec) % 1));
}

/** Each individual has its own period, with the relative standard deviation `jitter`. */
export function createSteadySchedule(periodSec: Range, jitter: number): CallSchedule {
  return (random, loopSec) => {
    const meanPeriodSec = random.between(...periodSec);
    const getTempoDrift = drift(random, loopSec, TEMPO_DRIFT_HZ);
    return fillLoop(random, loopSec, (time) =>
      random.logNormal(meanPeriodSec * Math.exp(jitter * getTempoDrift(time)), jitter),
    );
  };
}

/** Each individual alternates bouts of calls with pauses. */
export function createBoutSchedule({ periodSec, callCount, pauseSec }: BoutOptions): CallSchedule {
  return (random, loopSec) => {
    const meanPeriodSec = random.between(...periodSec);
    let remainingCount = random.integer(...callCount);
    return fillLoop(random, loopSec, () => {
      remainingCount -= 1;
      if (remainingCount > 0) return random.logNormal(meanPeriodSec, BOUT_JITTER);
      remainingCount = random.integer(...callCount);
      return meanPeriodSec + random.between(...pauseSec);
    });
  };
}

/** All individuals share one beat, so two groups with different `phase` values alternate. */
export function createBeatSchedule({ periodSec, phase, jitterSec }: BeatOptions): CallSchedule {
  return (random, loopSec) => {
    const beatCount = Math.round(loopSec / periodSec);
    const lagSec = random.normal(0, jitterSec);
    return Array.from({ length: beatCount }, (_, index) => {
      const beatSec = (loopSec * (index + phase)) / beatCount;
      return (loopSec + beatSec + random.normal(lagSec, jitterSec)) % loopSec;
    });
  };
}
