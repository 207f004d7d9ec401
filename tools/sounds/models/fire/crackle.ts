import type { Gain, Hertz, Seconds } from '@/types/units';

import { modulate, type Curve } from '../../kit/curves';
import { poissonTimes } from '../../kit/events';
import { bell, filter, highPass, lowPass } from '../../kit/filters';
import { decayed, ring } from '../../kit/modes';
import { whiteNoise } from '../../kit/noise';
import { addPlaced, type Position } from '../../kit/place';
import type { Random, Range } from '../../kit/random';
import {
  add,
  durationOf,
  fromDb,
  rms,
  scale,
  silence,
  stereoSilence,
  type Decibels,
  type Mono,
  type Stereo,
} from '../../kit/signal';

/** The modes of the log or coal that cracks. */
interface Body {
  rangeHz: Range;
  /** Each mode decays by 60 dB in this many cycles. */
  decayCycles: number;
  /** The modes' amplitude at size 1, relative to the tear's. */
  gain: Gain;
}

/** A population of cracks in burning wood, with sizes from `minSize` to 1. */
export interface Crackle {
  clustersPerSec: number;
  /** The probability that a crack triggers another at the same position. */
  chainProbability: number;
  minSize: Gain;
  /** The median center frequency of a crack of size 1. Smaller cracks are higher. */
  centerHz: Hertz;
  /** The median time in which a crack of size 1 decays by 60 dB. */
  tearSec: Seconds;
  /** Default: none, as for cracks at the surface. */
  body?: Body;
  /** The RMS level of a crack of size 1, over `LEVEL_WINDOW_SEC`. */
  levelDb: Decibels;
}

const LEVEL_WINDOW_SEC: Seconds = 0.01;
/** Fracture sizes follow a power law. */
const SIZE_EXPONENT = 2;
const CHAIN_INTERVAL = { medianSec: 0.03, spread: 0.9 };
/** The decay time of the tearing fibers, which grows with size. */
const TEAR = { sizeExponent: 0.5, spread: 0.4 };
/** The initial pressure pulse, relative to the tear's RMS amplitude. */
const PULSE_GAIN: Gain = 4;
const CENTER = { sizeExponent: -0.25, spread: 0.5 };
const PASSBAND = { lowRatio: 0.25, highRatio: 4, maxHz: 15_000, q: 0.5 };
/** The resonances of the wood around a crack, relative to its center frequency. */
const WOOD_MODE_RATIOS = [0.5, 1, 2];
const WOOD_Q: Range = [4, 16];
const WOOD_GAIN_DB: Range = [0, 10];
/** Steam escapes for longer than the fibers tear. Relative to the tear, at size 1. */
const VENT = { durationRatio: 6, gain: 0.1 };
const BODY_MODE_COUNT = 4;

function renderBody(random: Random, size: Gain, { rangeHz, decayCycles, gain }: Body): Mono {
  const modes = Array.from({ length: BODY_MODE_COUNT }, () => {
    const hz = random.logBetween(...rangeHz);
    return { hz, decaySec: decayCycles / hz, gain: random.normal(0, gain * Math.sqrt(size)) };
  });
  return ring(modes);
}

/** A steam pocket bursts: a pressure pulse, tearing fibers, and the resonance of the wood. */
export function renderCrack(random: Random, size: Gain, crackle: Crackle): Mono {
  const { centerHz, body, levelDb } = crackle;
  const tearSec = random.logNormal(crackle.tearSec * size ** TEAR.sizeExponent, TEAR.spread);
  const ventSec = VENT.durationRatio * tearSec;
  const burst = modulate(
    whiteNoise(random, ventSec),
    (time) => decayed(time, tearSec) + VENT.gain * size * decayed(time, ventSec),
  );
  burst[0] += PULSE_GAIN;
  const hz = random.logNormal(centerHz * size ** CENTER.sizeExponent, CENTER.spread);
  const woodModes = WOOD_MODE_RATIOS.map((ratio) =>
    bell(
      random.logNormal(hz * ratio, 0.3),
      random.between(...WOOD_Q),
      random.between(...WOOD_GAIN_DB),
    ),
  );
  const tear = filter(
    burst,
    highPass(hz * PASSBAND.lowRatio, PASSBAND.q),
    lowPass(Math.min(PASSBAND.maxHz, hz * PASSBAND.highRatio), PASSBAND.q),
    ...woodModes,
  );
  const parts = body ? [tear, renderBody(random, size, body)] : [tear];
  const crack = silence(Math.max(...parts.map(durationOf)));
  for (const part of parts) add(crack, part);
  const windowRms = rms(crack) * Math.sqrt(durationOf(crack) / LEVEL_WINDOW_SEC);
  return scale(crack, (size * fromDb(levelDb)) / windowRms);
}

/** A random position in a fire that spans `width`, a fraction of the stereo field. */
export function pickFirePosition(random: Random, width: number): Position {
  return { direction: random.between(-width, width), distanceM: 1 };
}

/** Renders clusters of cracks, at a rate multiplied by `getIntensity`. */
export function renderCrackle(
  random: Random,
  seconds: Seconds,
  crackle: Crackle,
  width: number,
  getIntensity: Curve,
): Stereo {
  const sound = stereoSilence(seconds);
  const getRate: Curve = (time) => crackle.clustersPerSec * getIntensity(time);
  for (const startSec of poissonTimes(random, seconds, getRate)) {
    const position = pickFirePosition(random, width);
    let time = startSec;
    do {
      const size = random.powerLaw(crackle.minSize, 1, SIZE_EXPONENT);
      addPlaced(sound, renderCrack(random, size, crackle), position, time);
      time += random.logNormal(CHAIN_INTERVAL.medianSec, CHAIN_INTERVAL.spread);
    } while (random.chance(crackle.chainProbability));
  }
  return sound;
}
