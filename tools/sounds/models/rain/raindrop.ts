import type { Gain, Seconds } from '@/types/units';

import type { Millimeters } from '../../kit/bubble';
import { filter, lowPass } from '../../kit/filters';
import { addMode } from '../../kit/modes';
import type { Random, Range } from '../../kit/random';
import { TAU, type Mono } from '../../kit/signal';

/** Renders the impact of one drop, normalized to a force of 1. */
type ImpactRenderer = (diameterMm: Millimeters) => Mono;

/** What rain lands on. `random` fixes its geometry, and then varies each impact. */
export type Surface = (random: Random) => ImpactRenderer;

/** The secondary droplets that an impact ejects from a wet surface. */
export interface Spray {
  gain: Gain;
  meanFlightSec: Seconds;
}

/** The impact force's fall time over its rise time. */
const FALL_TO_RISE_RATIO = 16;
/** A slope or a film of water changes the contact time by this factor. */
const CONTACT_TIME_FACTOR: Range = [0.6, 2];
// The depth of water at the impact point sets the level and the pitch of each splash.
const SPLASH_GAIN_SPREAD = 0.5;
const SPLASH_HZ: Range = [2600, 9500];
const DROPLETS_PER_MM = 5;
const DROPLET_HZ_SPREAD = 0.3;
const DROPLET_DECAY_CYCLES: Range = [3, 12];

/** Terminal velocity in meters per second. */
function getTerminalVelocity(diameterMm: Millimeters): number {
  return 9.65 - 10.3 * Math.exp(-0.6 * diameterMm);
}

/** Peak impact force in millinewtons. */
export function getImpactForce(diameterMm: Millimeters): number {
  return (getTerminalVelocity(diameterMm) * diameterMm) ** 2;
}

/** Low-passes a surface's impulse `response` by the time that the drop takes to flatten. */
export function applyContactFilter(random: Random, response: Mono, diameterMm: Millimeters): Mono {
  const flattenSec = diameterMm / 1000 / getTerminalVelocity(diameterMm);
  const contactSec = flattenSec * random.logBetween(...CONTACT_TIME_FACTOR);
  // Two real poles, one for the force's rise and one for its fall, expressed as a single biquad.
  const poleSpread = Math.sqrt(FALL_TO_RISE_RATIO);
  const q = poleSpread / (1 + FALL_TO_RISE_RATIO);
  return filter(response, lowPass(poleSpread / (TAU * contactSec), q));
}

/** Mixes the ticks of one drop's secondary droplets into `target`. */
export function addSpray(
  target: Mono,
  random: Random,
  diameterMm: Millimeters,
  spray: Spray,
): void {
  const splashGain = random.logNormal(spray.gain, SPLASH_GAIN_SPREAD);
  const splashHz = random.logBetween(...SPLASH_HZ);
  for (let index = 0; index < DROPLETS_PER_MM * diameterMm; index++) {
    const hz = random.logNormal(splashHz, DROPLET_HZ_SPREAD);
    const decaySec = random.between(...DROPLET_DECAY_CYCLES) / hz;
    const gain = random.normal(0, splashGain);
    addMode(target, { hz, decaySec, gain }, random.exponential(spray.meanFlightSec));
  }
}
