import type { Gain, Seconds } from '@/types/units';

import { addBubble, type Millimeters } from '../../kit/bubble';
import type { Random, Range } from '../../kit/random';
import type { Mono } from '../../kit/signal';
import { createBurstSource } from './bursts';
import type { FlowSource } from './flow';

interface GurgleOptions {
  /** The median radius of a gurgle's first bubble. */
  radiusMm: Millimeters;
  gurglesPerSec: number;
}

const GURGLE_BURSTS = { meanGrainCount: 1, meanDelaySec: 0, rangeDb: 4 };
const PINCH_OFF_COUNT: Range = [2, 6];
/** The interval between pinch-offs of 1 mm bubbles. It scales as the root of the radius. */
const PINCH_OFF_INTERVAL_SEC: Range = [0.015, 0.045];
/** The cavity empties, so on average each bubble is smaller than the previous one. */
const RADIUS_RATIO: Range = [0.72, 1.15];
const PINCH_OFF_GAIN: Range = [0.4, 1];
const RISE: Range = [0.06, 0.3];
const DAMPING: Range = [0.9, 1.9];
const SATELLITE_COUNT = 3;
const SATELLITE_RADIUS_RATIO: Range = [0.12, 0.6];
const SATELLITE_DELAY_SEC = 0.006;

/** Mixes in one bubble and the satellite bubbles into which its neck breaks. */
function addPinchOff(
  target: Mono,
  random: Random,
  radiusMm: Millimeters,
  gain: Gain,
  startSec: Seconds,
): void {
  const rise = random.logBetween(...RISE);
  const damping = random.logBetween(...DAMPING);
  addBubble(target, { radiusMm, gain, rise, damping }, startSec);
  for (let index = 0; index < SATELLITE_COUNT; index++) {
    const ratio = random.logBetween(...SATELLITE_RADIUS_RATIO);
    const satellite = { radiusMm: radiusMm * ratio, gain: gain * ratio, rise: rise * ratio };
    addBubble(target, satellite, startSec + random.exponential(SATELLITE_DELAY_SEC));
  }
}

/** Air cavities near the surface, each of which empties as a short train of rising bubbles. */
export function createGurgleSource(options: GurgleOptions): FlowSource {
  const bursts = { ...GURGLE_BURSTS, burstsPerSec: options.gurglesPerSec };
  return createBurstSource(bursts, (target, random, { startSec, gain, sizeScale }) => {
    const pinchOffCount = random.integer(...PINCH_OFF_COUNT);
    let radiusMm = options.radiusMm * sizeScale;
    let time = startSec;
    for (let index = 0; index < pinchOffCount; index++) {
      addPinchOff(target, random, radiusMm, gain * random.between(...PINCH_OFF_GAIN), time);
      time += random.between(...PINCH_OFF_INTERVAL_SEC) * Math.sqrt(radiusMm);
      radiusMm *= random.between(...RADIUS_RATIO);
    }
  });
}
