import type { Millimeters } from '../../kit/bubble';
import type { Range } from '../../kit/random';
import { addDrip } from '../drip';
import { createBurstSource, type BurstOptions } from './bursts';
import type { FlowSource } from './flow';

interface SplashOptions extends BurstOptions {
  /** The median radius of the bubbles that the drops entrain. */
  radiusMm: Millimeters;
}

const RADIUS_RATIO: Range = [0.45, 2.2];

/** Drops falling into a pool. Its surface is agitated, so most entrain only a weak bubble. */
export function createSplashSource(options: SplashOptions): FlowSource {
  return createBurstSource(options, (target, random, { startSec, gain, sizeScale }) => {
    const drip = {
      bubbleMm: options.radiusMm * sizeScale * random.logBetween(...RADIUS_RATIO),
      plink: gain * random.unit() ** 2,
      slap: gain,
    };
    addDrip(target, random, drip, startSec);
  });
}
