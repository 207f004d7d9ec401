import type { Hertz } from '@/types/units';

import { modulate, swell, type Curve } from '../kit/curves';
import { poissonTimes } from '../kit/events';
import { bandPass, filter } from '../kit/filters';
import { whiteNoise } from '../kit/noise';
import type { Random, Range } from '../kit/random';
import { add, fromDb, rms, silence, type Decibels, type Mono } from '../kit/signal';
import type { Obstacle } from './wind';

/** Leaves on flat petioles, which oscillate in the wind and collide with their neighbors. */
interface Foliage {
  /** The rate at which leaves start to flutter, at the reference wind speed. */
  fluttersPerSec: number;
  flutterHz: Range;
  /** The center frequency of a collision: higher for smaller and drier leaves. */
  bladeHz: Range;
  levelDb: Decibels;
}

const COLLISION_VARIANT_COUNT = 120;
const COLLISION_SEC: Range = [0.04, 0.12];
const COLLISIONS_PER_FLUTTER: Range = [2, 7];
/** The amplitude of the nearest leaf over that of the farthest. */
const MAX_PROXIMITY_GAIN = 6;
const BRANCH_SWAY_HZ: Hertz = 2;
const BRANCH_SWAY_DB = 1.5;
const SPEED_EXPONENT = 1.8;

/** The friction noise of two blades that slide past each other. It has no impact transient. */
function renderCollision(random: Random, bladeHz: Range): Mono {
  const seconds = random.logBetween(...COLLISION_SEC);
  const friction = modulate(
    whiteNoise(random, seconds),
    (time) => Math.sin((Math.PI * time) / seconds) ** 2,
  );
  return filter(friction, bandPass(random.logBetween(...bladeHz), 1.8));
}

/** A crown of leaves. Wind speed drives both the rate and the level of the collisions. */
export function createRustle({ fluttersPerSec, flutterHz, bladeHz, levelDb }: Foliage): Obstacle {
  return (random, seconds, getSpeed) => {
    const collisions = Array.from({ length: COLLISION_VARIANT_COUNT }, () =>
      renderCollision(random, bladeHz),
    );
    const getFlutterRate: Curve = (time) => fluttersPerSec * getSpeed(time) ** 2;
    const crown = silence(seconds);
    for (const startSec of poissonTimes(random, seconds, getFlutterRate)) {
      const collision = random.pick(collisions);
      const periodSec = 1 / (random.between(...flutterHz) * getSpeed(startSec));
      const proximityGain = random.powerLaw(1, MAX_PROXIMITY_GAIN, 3);
      const collisionCount = random.integer(...COLLISIONS_PER_FLUTTER);
      for (let index = 0; index < collisionCount; index++) {
        const time = startSec + periodSec * random.normal(index, 0.1);
        add(crown, collision, time, proximityGain * random.unit());
      }
    }
    const getSway = swell(random, seconds, BRANCH_SWAY_HZ, BRANCH_SWAY_DB);
    const gain = fromDb(levelDb) / rms(crown);
    return modulate(crown, (time) => gain * getSway(time) * getSpeed(time) ** SPEED_EXPONENT);
  };
}
