import { addBubble, type Millimeters } from '../../kit/bubble';
import type { Range } from '../../kit/random';
import { createBurstSource, type BurstOptions } from './bursts';
import type { FlowSource } from './flow';

interface BubbleOptions extends BurstOptions {
  /** The median radius. */
  radiusMm: Millimeters;
  /** Half-width of the triangular distribution of log radii. */
  spreadOctaves: number;
  /** The mean of `Bubble.rise`. */
  meanRise: number;
}

type BubblePopulation = Omit<BubbleOptions, 'burstsPerSec'>;

/** Air pockets entrained behind a stone or under a folding crest. */
export const LARGE_BUBBLES: BubblePopulation = {
  radiusMm: 5,
  spreadOctaves: 1.2,
  meanRise: 0.1,
  meanGrainCount: 2,
  meanDelaySec: 0.04,
  rangeDb: 14,
};
/** The dominant population in running water. */
export const MEDIUM_BUBBLES: BubblePopulation = {
  radiusMm: 1.9,
  spreadOctaves: 1.6,
  meanRise: 0.07,
  meanGrainCount: 2,
  meanDelaySec: 0.012,
  rangeDb: 20,
};
/** Emitted almost simultaneously by a droplet's impact or a rupturing film. */
export const SMALL_BUBBLES: BubblePopulation = {
  radiusMm: 0.38,
  spreadOctaves: 1.8,
  meanRise: 0.03,
  meanGrainCount: 6,
  meanDelaySec: 0.0007,
  rangeDb: 20,
};
/** The finest bubbles of salt water, rupturing across a sheet of foam. */
export const FOAM_BUBBLES: BubblePopulation = {
  ...SMALL_BUBBLES,
  spreadOctaves: 1.3,
  meanGrainCount: 3,
  meanDelaySec: 0.005,
  rangeDb: 10,
};
/** A mass of water hits the surface, and its air cavity fragments into all sizes at once. */
export const IMPACT_BUBBLES: BubblePopulation = {
  radiusMm: 1.1,
  spreadOctaves: 2.6,
  meanRise: 0.04,
  meanGrainCount: 30,
  meanDelaySec: 0.008,
  rangeDb: 14,
};

/** A bubble's frequency rises by at most a factor of √2, reached at the surface. */
const MAX_RISE = Math.SQRT2 - 1;
const DAMPING: Range = [0.8, 1.8];
/** Turbulence deforms large bubbles. At this radius it doubles their damping. */
const DOUBLE_DAMPING_RADIUS_MM = 4;

/** A population of individually resolved bubbles. */
export function createBubbleSource(options: BubbleOptions): FlowSource {
  return createBurstSource(options, (target, random, { startSec, gain, sizeScale }) => {
    const offsetOctaves = options.spreadOctaves * (random.unit() - random.unit());
    const radiusMm = options.radiusMm * sizeScale * 2 ** offsetOctaves;
    const bubble = {
      radiusMm,
      gain: random.chance(0.5) ? gain : -gain,
      rise: Math.min(MAX_RISE, random.exponential(options.meanRise)),
      damping: random.logBetween(...DAMPING) * (1 + radiusMm / DOUBLE_DAMPING_RADIUS_MM),
    };
    addBubble(target, bubble, startSec);
  });
}
