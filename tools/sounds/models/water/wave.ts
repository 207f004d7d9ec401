import type { Seconds } from '@/types/units';

import { drift, ease, lerp, type Curve } from '../../kit/curves';
import { addPlaced } from '../../kit/place';
import type { Random, Range } from '../../kit/random';
import { atLevel, fromDb, mix, stereoSilence, toDb, type Stereo } from '../../kit/signal';
import { SITE_COUNT, type Flow, type FlowComponent } from './flow';
import { applySurfaceReflection } from './surfaceReflection';

/** One phase of a wave, such as its impact or its backwash. */
interface WaveStage extends FlowComponent {
  /** Measured from the start of a wave of `height` 1. */
  timesSec: readonly [start: Seconds, peak: Seconds, end: Seconds];
  /** The size scale at the stage's end over that at its start. Large bubbles surface first. */
  endSizeRatio?: number;
}

/** The stages of a wave or of any other transient surge. Each key seeds a random stream. */
export type WaveStages = Record<string, WaveStage>;

export interface Wave {
  stages: WaveStages;
  /** Relative to nominal. It scales amplitude, and its root scales time (Froude) and bubble size. */
  height: number;
  /** The directions at which the crest breaks first and last. */
  directions: readonly [first: number, last: number];
  /** The time that the break takes to travel between `directions`. */
  peelSec: Seconds;
}

/** One section of a wave's crest. */
interface CrestSection {
  direction: number;
  /** Maps a value of `WaveStage.timesSec` to seconds from the wave's start. */
  getTimeSec: (nominalSec: Seconds) => Seconds;
  /** The surface reflection's extra path length, by seconds from the wave's start. */
  getPathDifferenceM: Curve;
}

const ATTACK_RATIO: Range = [0.8, 1.2];
const LEVEL_OFFSET_DB: Range = [-1.5, 1.5];
const SIZE_RATIO: Range = [0.85, 1.18];
/** A crest collapses in pieces, which modulates the amplitude at each site. */
const COLLAPSE_MODULATION_HZ = 5;
const MAX_COLLAPSE_MODULATION_DB = 5;
/** The path difference is proportional to the crest's height, so it shrinks as the wave collapses. */
const START_PATH_DIFFERENCE_M: Range = [0.3, 0.6];
const END_PATH_RATIO = 0.3;
/** Sections lie at different distances, which blurs the comb filter's upper notches. */
const SECTION_PATH_RATIO: Range = [0.8, 1.2];

function createStageFlow(
  random: Random,
  { timesSec: [start, peak, end], endSizeRatio = 1 }: WaveStage,
  durationSec: Seconds,
  height: number,
): Flow {
  const attackSec =
    (durationSec * random.between(...ATTACK_RATIO) * (peak - start)) / (end - start);
  const getEnvelope: Curve = (time) => {
    if (time < attackSec) return ease(time / attackSec);
    return Math.max(0, (durationSec - time) / (durationSec - attackSec)) ** 1.5;
  };
  const getDeviation = drift(random, durationSec, COLLAPSE_MODULATION_HZ);
  const getModulation: Curve = (time) =>
    fromDb(MAX_COLLAPSE_MODULATION_DB * Math.tanh(getDeviation(time)));
  const startSizeScale = Math.sqrt(height) * random.logBetween(...SIZE_RATIO);
  return {
    durationSec,
    getPower: (time) => (getEnvelope(time) * getModulation(time)) ** 2,
    getSizeScale: (time) => startSizeScale * endSizeRatio ** (time / durationSec),
  };
}

/** Sections that break later run through their stages faster, so that all end together. */
function createCrest(random: Random, wave: Wave): CrestSection[] {
  const { stages, height, directions, peelSec } = wave;
  const nominalEndSec = Math.max(...Object.values(stages).map(({ timesSec }) => timesSec[2]));
  const endSec = nominalEndSec * Math.sqrt(height);
  const startPathM = height * random.logBetween(...START_PATH_DIFFERENCE_M);

  return Array.from({ length: SITE_COUNT }, (_, index) => {
    const fraction = index / (SITE_COUNT - 1);
    const sectionPathM = startPathM * lerp(...SECTION_PATH_RATIO, fraction);
    return {
      direction: lerp(...directions, fraction),
      getTimeSec: (nominalSec) => lerp(peelSec * fraction, endSec, nominalSec / nominalEndSec),
      getPathDifferenceM: (time) => sectionPathM * END_PATH_RATIO ** (time / endSec),
    };
  });
}

/** Renders `stage` along the whole crest. The output starts at the wave's start. */
function renderStage(
  random: Random,
  stage: WaveStage,
  crest: CrestSection[],
  height: number,
): Stereo {
  const levelDb = stage.levelDb + toDb(height) + random.between(...LEVEL_OFFSET_DB);
  const [start, , end] = stage.timesSec;
  const stageEndSec = Math.max(...crest.map(({ getTimeSec }) => getTimeSec(end)));
  const output = stereoSilence(stageEndSec);

  crest.forEach(({ direction, getTimeSec, getPathDifferenceM }, index) => {
    const startSec = getTimeSec(start);
    const flow = createStageFlow(random, stage, getTimeSec(end) - startSec, height);
    const direct = stage.source(random.fork(index), flow);
    const signal = applySurfaceReflection(direct, (time) => getPathDifferenceM(startSec + time));
    addPlaced(output, signal, { direction, distanceM: 1 }, startSec);
  });

  // `levelDb` is the RMS level while the stage is active, excluding the leading silence.
  const activeFraction = 1 - crest[0].getTimeSec(start) / stageEndSec;
  return atLevel(output, levelDb + toDb(Math.sqrt(activeFraction)));
}

export function renderWave(random: Random, wave: Wave): Stereo {
  const crest = createCrest(random, wave);
  return mix(
    ...Object.entries(wave.stages).map(([name, stage]) =>
      renderStage(random.fork(name), stage, crest, wave.height),
    ),
  );
}
