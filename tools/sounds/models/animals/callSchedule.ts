import type { Seconds } from '@/types/units';

import { drift } from '../../kit/curves';
import type { Random, Range } from '../../kit/random';

/** Returns the call start times of each of `count` individuals, within a loop of `loopSec`. */
export type CallSchedule = (random: Random, loopSec: Seconds, count: number) => Seconds[][];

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
/** As a fraction of a round. It is under 1, so that an individual's own calls do not overlap. */
const MAX_TURN_SHIFT = 0.5;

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

function scheduleIndependently(
  drawTimes: (random: Random, loopSec: Seconds) => Seconds[],
): CallSchedule {
  return (random, loopSec, count) =>
    Array.from({ length: count }, () => drawTimes(random, loopSec));
}

/** Each individual has its own period, with the relative standard deviation `jitter`. */
export function createSteadySchedule(periodSec: Range, jitter: number): CallSchedule {
  return scheduleIndependently((random, loopSec) => {
    const meanPeriodSec = random.between(...periodSec);
    const getTempoDrift = drift(random, loopSec, TEMPO_DRIFT_HZ);
    return fillLoop(random, loopSec, (time) =>
      random.logNormal(meanPeriodSec * Math.exp(jitter * getTempoDrift(time)), jitter),
    );
  });
}

/** Each individual alternates bouts of calls with pauses. */
export function createBoutSchedule({ periodSec, callCount, pauseSec }: BoutOptions): CallSchedule {
  return scheduleIndependently((random, loopSec) => {
    const meanPeriodSec = random.between(...periodSec);
    let remainingCount = random.integer(...callCount);
    return fillLoop(random, loopSec, () => {
      remainingCount -= 1;
      if (remainingCount > 0) return random.logNormal(meanPeriodSec, BOUT_JITTER);
      remainingCount = random.integer(...callCount);
      return meanPeriodSec + random.between(...pauseSec);
    });
  });
}

/** All individuals share one beat, so two groups with different `phase` values alternate. */
export function createBeatSchedule({ periodSec, phase, jitterSec }: BeatOptions): CallSchedule {
  return scheduleIndependently((random, loopSec) => {
    const beatCount = Math.round(loopSec / periodSec);
    const lagSec = random.normal(0, jitterSec);
    return Array.from({ length: beatCount }, (_, index) => {
      const beatSec = (loopSec * (index + phase)) / beatCount;
      return (loopSec + beatSec + random.normal(lagSec, jitterSec)) % loopSec;
    });
  });
}

/** Individuals take turns in a varying order, so the chorus has no cluster and no lull. */
export function createTurnSchedule(periodSec: Seconds): CallSchedule {
  return (random, loopSec, count) => {
    const roundCount = Math.round(loopSec / periodSec);
    const turnSec = loopSec / (roundCount * count);
    const times = Array.from({ length: count }, (): Seconds[] => []);
    const baseOrder = random.shuffle(times);
    for (let round = 0; round < roundCount; round++) {
      const order = baseOrder
        .map((callTimes, index) => ({
          callTimes,
          rank: index / count + random.between(0, MAX_TURN_SHIFT),
        }))
        .sort((a, b) => a.rank - b.rank);
      order.forEach(({ callTimes }, turn) =>
        callTimes.push((round * count + turn + random.unit()) * turnSec),
      );
    }
    return times;
  };
}
