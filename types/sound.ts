import { z } from 'zod';

import type { Frames, Hertz, Seconds } from './units';

/** What a sound physically is, in the order that the Library shows. */
export const CATEGORIES = [
  'rain',
  'thunder',
  'fire',
  'water',
  'forest',
  'night',
  'fan',
  'noise',
] as const;
export type Category = (typeof CATEGORIES)[number];

/** A section of the Library: a category, or the listener's own audio. */
export type Kind = Category | 'own';

export const soundRefSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('bundled'), id: z.string().min(1) }),
  z.object({ kind: z.literal('user'), id: z.uuid() }),
]);
export type SoundRef = z.infer<typeof soundRefSchema>;

/** A `SoundRef` as text, for use as a key. */
export type SoundKey = `${SoundRef['kind']}:${string}`;

/** One bundled 48 kHz stereo file. */
export interface Clip {
  /** Relative to `assets/sounds/`. */
  assetPath: string;
  frames: Frames;
}

/** The wait from one take's end to the next one's start. Below zero, takes overlap. */
export interface Gap {
  minSec: Seconds;
  maxSec: Seconds;
}

/** Recognizable events, played in shuffled order. */
export interface TakeFiles {
  clips: Clip[];
  gap: Gap;
  /** The sample rate to decode `clips` at. It is lower for takes without treble, to save memory. */
  decodeRate: Hertz;
}

/** What `npm run sounds:render` records about one sound's files. */
export interface SoundFiles {
  /** The steady part. `opening` copies the first seconds of `loop`, and decodes at once. */
  bed: { loop: Clip; opening: Clip } | null;
  takes: TakeFiles | null;
  /** Third-octave levels from 40 Hz to 16 kHz, in dB below the loudest band. */
  spectrum: number[];
}

/** A bundled sound. Its name and description are texts, under `sounds.<id>`. */
export interface Sound extends SoundFiles {
  id: string;
  category: Category;
  tier: 'free' | 'premium';
  isShort: boolean;
}
