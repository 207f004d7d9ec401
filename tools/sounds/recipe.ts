import type { Gap } from '@/types/sound';
import type { Seconds } from '@/types/units';

import type { Random } from './kit/random';
import type { Decibels, Stereo } from './kit/signal';

/** Renders at least `seconds`, which is the loop's length and a lead-in before it. */
type BedPart = (random: Random, seconds: Seconds, loopSec: Seconds) => Stereo;

/** The steady part of a sound. The pipeline closes it into a loop. */
export interface BedRecipe {
  seconds: Seconds;
  render: BedPart;
  /** Hums that repeat exactly every `loopSec`. They skip the crossfade, where they would beat. */
  tones?: BedPart;
}

/** The events that a listener would recognise. */
export interface TakesRecipe {
  count: number;
  gap: Gap;
  /** The takes' loudness against the bed's. Without it, both keep their rendered levels. */
  overBedDb?: Decibels;
  /** Each take has its own random stream. The pipeline trims its silent tail and fades its ends. */
  render: (random: Random, index: number) => Stereo;
}

/** How one sound is made. Its overall level does not matter: the pipeline sets it. */
export interface Recipe {
  id: string;
  bed?: BedRecipe;
  takes?: TakesRecipe;
  /** The peak limiter's ceiling in dBFS, for a sound with sharp transients. Default: no limiter. */
  peakCeilingDb?: Decibels;
  /** Vorbis quality from -1 to 10, where the usual one does not suit. */
  quality?: number;
}
