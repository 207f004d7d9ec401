import type { Gain, Seconds } from '@/types/units';

import { addBubble, type Bubble, type Millimeters } from '../kit/bubble';
import { addMode } from '../kit/modes';
import type { Random, Range } from '../kit/random';
import type { Mono } from '../kit/signal';

/** A drop that falls into standing water. */
export interface Drip {
  /** The radius of the bubble that its crater traps: 1 mm rings near 3.3 kHz, 4 mm near 800 Hz. */
  bubbleMm: Millimeters;
  /** The bubble's peak amplitude. At 0 the crater entrains no bubble. */
  plink: Gain;
  /** The impact's peak amplitude, which grows with the fall height. */
  slap: Gain;
  /** The range of `Bubble.rise`. It is higher in still water, where bubbles stay near the surface. */
  riseRange?: Range;
}

/** The slap is over within a cycle or two of each of these. */
const SLAP_HZ = [450, 1100, 2400, 4800, 9000];
const SLAP_CYCLES: Range = [3, 7];
/** How long a crater that traps a 1 mm bubble stays open. */
const CRATER_SEC: Range = [0.007, 0.018];
const RISE: Range = [0.03, 0.18];
/** So near the surface, a bubble loses little as sound and rings on. */
const DAMPING: Range = [0.6, 1];
const SPRAY_COUNT: Range = [6, 20];
const SPRAY_MM: Range = [0.3, 1.2];
const SPRAY_FLIGHT_SEC = 0.05;
const REBOUND_CHANCE = 0.3;
const REBOUND_SEC: Range = [0.09, 0.2];
const REBOUND_SIZE: Range = [0.4, 0.75];

function drawBubble(random: Random, radiusMm: Millimeters, gain: Gain, riseRange: Range): Bubble {
  return {
    radiusMm,
    gain,
    rise: random.between(...riseRange),
    damping: random.between(...DAMPING),
  };
}

/**
 * Mixes one drip of about 0.4 s into `target` from `startSec`: the impact, its spray, the crater's
 * bubble and, with probability `REBOUND_CHANCE`, a smaller bubble from the rebounding jet.
 */
export function addDrip(target: Mono, random: Random, drip: Drip, startSec: Seconds = 0): void {
  const { bubbleMm, plink, slap, riseRange = RISE } = drip;
  for (const centerHz of SLAP_HZ) {
    const hz = random.logNormal(centerHz, 0.25);
    const gain = random.normal(0, slap / 2);
    addMode(target, { hz, decaySec: random.between(...SLAP_CYCLES) / hz, gain }, startSec);
  }
  const sprayCount = random.integer(...SPRAY_COUNT);
  for (let index = 0; index < sprayCount; index++) {
    const gain = random.exponential(slap / 8);
    const sprayBubble = { radiusMm: random.logBetween(...SPRAY_MM), gain, rise: RISE[0] };
    addBubble(target, sprayBubble, startSec + random.exponential(SPRAY_FLIGHT_SEC));
  }

  const craterSec = random.between(...CRATER_SEC) * Math.sqrt(bubbleMm);
  addBubble(target, drawBubble(random, bubbleMm, plink, riseRange), startSec + craterSec);
  if (random.chance(REBOUND_CHANCE)) {
    const sizeRatio = random.between(...REBOUND_SIZE);
    const reboundBubble = drawBubble(
      random,
      bubbleMm * sizeRatio,
      plink * sizeRatio ** 2,
      riseRange,
    );
    addBubble(target, reboundBubble, startSec + random.between(...REBOUND_SEC));
  }
}
