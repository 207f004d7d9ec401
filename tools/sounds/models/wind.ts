import type { Hertz, Seconds } from '@/types/units';

import { ease, modulate, type Curve } from '../kit/curves';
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

/** Something that sounds in the wind. `speed` is a multiple of a moderate breeze. */
export type Obstacle = (random: Random, seconds: Seconds, speed: Curve) => Mono;

/** A place, and how the air moves through it. */
export interface Terrain {
  obstacles: Obstacle[];
  turbulence: Turbulence;
  /** The time that a gust takes to cross from one side to the other. */
  crossingSec: Seconds;
}

interface Cylinders {
  diameterMm: number;
  levelDb: Decibels;
}

const BREEZE_MM_PER_SEC = 5000;
const STROUHAL_NUMBER = 0.2;
const STAND_DIRECTIONS = [-0.9, -0.35, 0.35, 0.9];
const LOCAL_EDDIES: Turbulence = { eddySec: 1.2, intensity: 0.05 };

/** The rate at which a cylinder sheds vortices in the breeze. */
const sheddingHz = (diameterMm: number): Hertz =>
  (STROUHAL_NUMBER * BREEZE_MM_PER_SEC) / diameterMm;

/** Countless needles, twigs or stalks: their pitch goes as the speed, their level as its power. */
export function rush({ diameterMm, levelDb, power }: Cylinders & { power: number }): Obstacle {
  return (random, seconds, speed) => {
    const hz = sheddingHz(diameterMm);
    const noise = sweep(whiteNoise(random, seconds), (time) => lowPass(hz * speed(time), 1));
    const gain = fromDb(levelDb) / rms(noise);
    return modulate(noise, (time) => gain * speed(time) ** power);
  };
}

const WHISTLE_Q = 45;
/** A wire that sings pulls the vortices toward its own note, so the pitch lags behind the speed. */
const LOCK_IN_EXPONENT = 0.6;
const WHISTLE_ONSET_SPAN = 0.5;

/** One wire or stem, which sings once the speed passes `onset`. */
export function whistle({ diameterMm, levelDb, onset }: Cylinders & { onset: number }): Obstacle {
  return (random, seconds, speed) => {
    const hz = random.logNormal(sheddingHz(diameterMm), 0.1);
    const narrowed = (noise: Mono): Mono =>
      sweep(noise, (time) => bandPass(hz * speed(time) ** LOCK_IN_EXPONENT, WHISTLE_Q));
    const tone = narrowed(narrowed(whiteNoise(random, seconds)));
    const gain = fromDb(random.normal(levelDb, 3)) / rms(tone);
    return modulate(tone, (time) => gain * ease((speed(time) - onset) / WHISTLE_ONSET_SPAN));
  };
}

/** Sounds each stand of obstacles in turn, as the same air reaches it. */
function blow(
  random: Random,
  seconds: Seconds,
  { obstacles, crossingSec }: Terrain,
  air: { speed: Curve; presence: Curve },
): Stereo {
  const sound = stereoSilence(seconds);
  const heading = random.pick([-1, 1]);
  STAND_DIRECTIONS.forEach((direction, order) => {
    const delay = (crossingSec * order) / (STAND_DIRECTIONS.length - 1);
    const local = gustySpeed(random, seconds, LOCAL_EDDIES);
    const speed: Curve = (time) => air.speed(time - delay) * local(time);
    const stand = silence(seconds);
    obstacles.forEach((obstacle, index) =>
      add(stand, obstacle(random.fork(`${order} ${index}`), seconds, speed)),
    );
    const heard = modulate(stand, (time) => air.presence(time - delay));
    addPlaced(sound, heard, { direction: heading * direction, distanceM: 1 });
  });
  return sound;
}

/** The wind between gusts. */
export function breeze(random: Random, seconds: Seconds, terrain: Terrain): Stereo {
  const speed = gustySpeed(random, seconds, terrain.turbulence);
  return blow(random, seconds, terrain, { speed, presence: () => 1 });
}

/** What one gust adds to the breeze. At its height the speed is `peak` times the mean. */
export function gust(random: Random, seconds: Seconds, terrain: Terrain, peak: number): Stereo {
  const shape = gustShape(random, seconds - terrain.crossingSec);
  const eddies = gustySpeed(random, seconds, LOCAL_EDDIES);
  return blow(random, seconds, terrain, {
    speed: (time) => peak ** shape(time) * eddies(time),
    presence: (time) => Math.sqrt(shape(time)),
  });
}
