import type { Gain, Seconds } from '@/types/units';

import { drift, swell } from '../../kit/curves';
import type { Position } from '../../kit/place';
import type { Random } from '../../kit/random';
import type { Decibels, Meters } from '../../kit/signal';

/** One tortuous lightning channel. Its position is that of the end nearest the listener. */
export interface LightningChannel extends Position {
  lengthM: Meters;
  /** Its mean angle away from the listener. At 0 it lies broadside and arrives all at once. */
  tiltRad: number;
  gain: Gain;
  /** The median duration of its shock waves after 3 km. A thinner channel's are shorter. */
  shockSec: Seconds;
  /** The deviation of its level from one segment to the next. */
  roughnessDb: Decibels;
}

/** The wave that one short step of a channel emits. */
export interface Shock extends Position {
  gain: Gain;
  durationSec: Seconds;
}

const STEP_M = 0.5;
/** A channel is tortuous at every scale. */
const BEND_SCALES = [
  { lengthM: 4, angleRad: 0.35 },
  { lengthM: 25, angleRad: 0.4 },
  { lengthM: 160, angleRad: 0.2 },
];
const SEGMENT_M = 8;
/** The channel's radius varies along it, and the duration of its shock waves in proportion. */
const RADIUS_VARIATION = { lengthM: 150, depthDb: 3.5 };
/** Refraction focuses the sound of some sections on the listener, which makes the peals. */
const FOCUSING = { lengthM: 90, depthDb: 4 };
/** A cylindrical shock wave lengthens with the fourth root of the distance that it travels. */
const STRETCH_EXPONENT = 0.25;
const REFERENCE_DISTANCE_M = 3000;
const DIRECTION_DEVIATION = 0.35;
const DURATION_SPREAD = 0.7;
/** Below 1, this puts the peak current nearer a channel's start than its end. */
const TAPER_EXPONENT = 0.65;

/** Steps along `channel` and yields the shock wave of each step. */
export function* generateShocks(random: Random, channel: LightningChannel): Generator<Shock> {
  const { lengthM } = channel;
  const bends = BEND_SCALES.map((scale) => ({
    angleRad: scale.angleRad,
    getBend: drift(random, lengthM, 1 / scale.lengthM),
  }));
  const getRoughness = swell(random, lengthM, 1 / SEGMENT_M, channel.roughnessDb);
  const getRadius = swell(random, lengthM, 1 / RADIUS_VARIATION.lengthM, RADIUS_VARIATION.depthDb);
  const getFocusing = swell(
    random.fork('focusing'),
    lengthM,
    1 / FOCUSING.lengthM,
    FOCUSING.depthDb,
  );
  let { distanceM } = channel;
  for (let offsetM = 0; offsetM < lengthM; offsetM += STEP_M) {
    const bendRad = bends.reduce(
      (sum, { angleRad, getBend }) => sum + angleRad * getBend(offsetM),
      0,
    );
    distanceM += STEP_M * Math.sin(channel.tiltRad + bendRad);
    const current = Math.sin(Math.PI * (offsetM / lengthM) ** TAPER_EXPONENT);
    const gain = channel.gain * current * getRoughness(offsetM) * getFocusing(offsetM);
    const stretch = getRadius(offsetM) * (distanceM / REFERENCE_DISTANCE_M) ** STRETCH_EXPONENT;
    yield {
      distanceM: distanceM + random.between(0, STEP_M),
      direction: random.normal(channel.direction, DIRECTION_DEVIATION),
      gain: gain / Math.sqrt(stretch),
      durationSec: random.logNormal(channel.shockSec * stretch, DURATION_SPREAD),
    };
  }
}
