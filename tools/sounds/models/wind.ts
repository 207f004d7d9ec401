import type { Hertz, Seconds } from '@/types/units';

import { ease, lerp, modulate, type Curve } from '../kit/curves';
import { bandPass, lowPass, sweep } from '../kit/filters';
import { whiteNoise } from '../kit/noise';
import { addPlaced } from '../kit/place';
import type { Random } from '../kit/random';
import {
  add,
  fromDb,
  rms,
  silence,
  stereoSilence,
  type Decibels,
  type Mono,
  type Stereo,
} from '../kit/signal';
import { gustShape, gustySpeed, type Turbulence } from './gusts';

/** Renders one wind-driven source. `getSpeed` returns a multiple of the reference speed, 5 m/s. */
export type Obstacle = (random: Random, seconds: Seconds, getSpeed: Curve) => Mono;

export interface Terrain {
  obstacles: Obstacle[];
  turbulence: Turbulence;
  /** The time that a gust takes to cross the stereo field. */
  crossingSec: Seconds;
}

interface Cylinder {
  diameterMm: number;
  /** RMS level at the reference speed. */
  levelDb: Decibels;
}

interface RushOptions extends Cylinder {
  /** Amplitude is proportional to `speed ** power`. */
  power: number;
  /** Resonance at the shedding frequency: higher for more uniform diameters. */
  q?: number;
}

interface WhistleOptions extends Cylinder {
  /** The speed below which the tone is silent. */
  onset: number;
}

const REFERENCE_SPEED_MM_PER_SEC = 5000;
const STROUHAL_NUMBER = 0.2;
const STAND_DIRECTIONS = [-0.9, -0.35, 0.35, 0.9];
const LOCAL_TURBULENCE: Turbulence = { eddySec: 1.2, intensity: 0.05 };
const WHISTLE_Q = 45;
/** A vibrating wire entrains its vortices, so its frequency rises more slowly than the speed. */
const LOCK_IN_EXPONENT = 0.6;
const WHISTLE_ONSET_SPAN = 0.5;

/** The vortex-shedding frequency of a cylinder at the reference speed. */
const getSheddingHz = (diameterMm: number): Hertz =>
  (STROUHAL_NUMBER * REFERENCE_SPEED_MM_PER_SEC) / diameterMm;

/** Broadband noise of many needles, twigs or stalks. Speed drives both cutoff and level. */
export function createRush({ diameterMm, levelDb, power, q = 1 }: RushOptions): Obstacle {
  return (random, seconds, getSpeed) => {
    const hz = getSheddingHz(diameterMm);
    const noise = sweep(whiteNoise(random, seconds), (time) => lowPass(hz * getSpeed(time), q));
    const gain = fromDb(levelDb) / rms(noise);
    return modulate(noise, (time) => gain * getSpeed(time) ** power);
  };
}

/** The aeolian tone of one wire or stem. */
export function createWhistle({ diameterMm, levelDb, onset }: WhistleOptions): Obstacle {
  return (random, seconds, getSpeed) => {
    const hz = random.logNormal(getSheddingHz(diameterMm), 0.1);
    const applyResonance = (noise: Mono): Mono =>
      sweep(noise, (time) => bandPass(hz * getSpeed(time) ** LOCK_IN_EXPONENT, WHISTLE_Q));
    const tone = applyResonance(applyResonance(whiteNoise(random, seconds)));
    const gain = fromDb(random.normal(levelDb, 3)) / rms(tone);
    return modulate(tone, (time) => gain * ease((getSpeed(time) - onset) / WHISTLE_ONSET_SPAN));
  };
}

/** Renders the obstacles once per direction, each delayed by the airflow's travel time. */
function renderStands(
  random: Random,
  seconds: Seconds,
  { obstacles, crossingSec }: Terrain,
  airflow: { getSpeed: Curve; getEnvelope: Curve },
): Stereo {
  const output = stereoSilence(seconds);
  const heading = random.pick([-1, 1]);
  STAND_DIRECTIONS.forEach((direction, standIndex) => {
    const delaySec = (crossingSec * standIndex) / (STAND_DIRECTIONS.length - 1);
    const getLocalSpeed = gustySpeed(random, seconds, LOCAL_TURBULENCE);
    const getSpeed: Curve = (time) => airflow.getSpeed(time - delaySec) * getLocalSpeed(time);
    const stand = silence(seconds);
    obstacles.forEach((renderObstacle, index) =>
      add(stand, renderObstacle(random.fork(`${standIndex} ${index}`), seconds, getSpeed)),
    );
    const enveloped = modulate(stand, (time) => airflow.getEnvelope(time - delaySec));
    addPlaced(output, enveloped, { direction: heading * direction, distanceM: 1 });
  });
  return output;
}

/** The wind between gusts. Its speed has the period `loopSec`, so the seam has no level step. */
export function renderBreeze(
  random: Random,
  seconds: Seconds,
  terrain: Terrain,
  loopSec = seconds,
): Stereo {
  const getOpenSpeed = gustySpeed(random, 2 * loopSec, terrain.turbulence);
  const getSpeed: Curve = (time) => {
    const loopTime = (time + loopSec) % loopSec;
    const crossfade = ease(loopTime / terrain.turbulence.eddySec);
    return lerp(getOpenSpeed(loopTime + loopSec), getOpenSpeed(loopTime), crossfade);
  };
  return renderStands(random, seconds, terrain, { getSpeed, getEnvelope: () => 1 });
}

/** One gust, to be mixed over the breeze. `peakSpeed` is a multiple of the reference speed. */
export function renderGust(
  random: Random,
  seconds: Seconds,
  terrain: Terrain,
  peakSpeed: number,
): Stereo {
  const shape = gustShape(random, seconds - terrain.crossingSec);
  const getEnvelope: Curve = (time) => Math.sqrt(shape(time));
  const getEddySpeed = gustySpeed(random, seconds, LOCAL_TURBULENCE);
  return renderStands(random, seconds, terrain, {
    getSpeed: (time) => peakSpeed ** getEnvelope(time) * getEddySpeed(time),
    getEnvelope,
  });
}
