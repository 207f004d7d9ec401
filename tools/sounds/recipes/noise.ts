import type { Hertz, Seconds } from '@/types/units';

import { diffuseNoise, type Spectrum } from '../kit/noise';
import type { Decibels } from '../kit/signal';
import type { Recipe } from '../recipe';

/** Below this the slopes level off: such notes would use up headroom and never be heard. */
const LOWEST_HZ: Hertz = 30;

/** Power density that goes as frequency to the power of `-exponent`. */
function falling(exponent: number): Spectrum {
  return (hz) => -10 * exponent * Math.log10(Math.max(hz, LOWEST_HZ));
}

/** Pink noise with a rounded top at `centerHz`, and skirts that fall by `skirt` an octave. */
function hump(centerHz: Hertz, skirt: Decibels): Spectrum {
  return (hz) => falling(1)(hz) - skirt * Math.hypot(1, Math.log2(hz / centerHz));
}

function noise(id: string, loopSec: Seconds, spectrum: Spectrum): Recipe {
  return {
    id,
    // Keeps the channels apart up to the top octave, where bare noise has nothing to hide behind.
    quality: 5,
    bed: { seconds: loopSec, render: (random, seconds) => diffuseNoise(random, seconds, spectrum) },
  };
}

export const noiseRecipes: Recipe[] = [
  noise('white-noise', 32, falling(0)),
  noise('pink-noise', 33, falling(1)),
  noise('brown-noise', 31, falling(2)),
  noise('green-noise', 34, hump(500, 7)),
];
