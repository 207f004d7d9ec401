import type { Millimeters } from '../../kit/bubble';
import { modulate } from '../../kit/curves';
import { measureTruePeak } from '../../kit/loudness';
import { decayed } from '../../kit/modes';
import { shapedNoise, spectrumThrough } from '../../kit/noise';
import { place, type Position } from '../../kit/place';
import type { Random, Range } from '../../kit/random';
import { add, fromDb, scaleStereo, silence, type Stereo } from '../../kit/signal';
import { inSpace } from '../../kit/space';
import { addDrip } from '../drip';
import { NEARBY_ROCKS } from './spaces';

/** A pool under a stalactite. Drop size and fall height are fixed, so its pitch varies little. */
export interface DripPool extends Position {
  /** The median radius of the bubble that each drop entrains. */
  radiusMm: Millimeters;
}

const DRIP_SEC = 0.4;
const RADIUS_SPREAD = 0.08;
const IMPACT_GAIN: Range = [0.7, 1.4];
const STILL_WATER_RISE: Range = [0.12, 0.4];
/** The crown of a drop that falls several meters breaks up into a burst of broadband noise. */
const CROWN_SPECTRUM = spectrumThrough([
  [50, -10],
  [250, 0],
  [6000, -14],
  [16_000, -26],
]);
const CROWN_DECAY_SEC: Range = [0.05, 0.11];
const CROWN_GAIN: Range = [0.12, 0.25];

export function renderPoolDrip(random: Random, pool: DripPool): Stereo {
  const drip = silence(DRIP_SEC);
  addDrip(drip, random, {
    bubbleMm: random.logNormal(pool.radiusMm, RADIUS_SPREAD),
    plink: 1,
    slap: random.between(...IMPACT_GAIN),
    riseRange: STILL_WATER_RISE,
  });
  const crownDecaySec = random.between(...CROWN_DECAY_SEC);
  const noise = shapedNoise(random, crownDecaySec, CROWN_SPECTRUM);
  const crown = modulate(noise, (time) => decayed(time, crownDecaySec));
  add(drip, crown, 0, random.between(...CROWN_GAIN));

  const reflected = inSpace(random, place(drip, pool), NEARBY_ROCKS);
  // The impact's gain is Gaussian. Normalizing the peak to 1 / distanceM removes its outliers.
  return scaleStereo(reflected, fromDb(-measureTruePeak(reflected)) / pool.distanceM);
}
