import type { Gain, Hertz, Seconds } from '@/types/units';

import type { Random, Range } from '../../kit/random';
import type { Decibels } from '../../kit/signal';

/** Periodic modulation of a note: a quaver at a low rate, a buzz at a high one. */
export interface Vibrato {
  hz: Hertz;
  /** Peak frequency deviation, as a fraction of the pitch. */
  pitchDepth: number;
  /** Amplitude modulation depth, from 0 to 1. */
  gainDepth: number;
}

/** One continuous tone from one side of a syrinx, or from a larynx. */
export interface Note {
  seconds: Seconds;
  /** The fundamental frequency at evenly spaced times. */
  contour: Hertz[];
  /** The gap before the next note. A negative gap overlaps the two sides of the syrinx. */
  gapSec: Seconds;
  levelDb: Decibels;
  vibrato?: Vibrato;
  /** The gain at evenly spaced times. Default: constant. */
  envelope?: Gain[];
}

/** Notes whose contours are ratios of a base pitch that is chosen later. */
export type Motif = Note[];

export function createNote(
  seconds: Seconds,
  contour: Hertz[],
  gapSec: Seconds,
  options: Partial<Pick<Note, 'levelDb' | 'vibrato' | 'envelope'>> = {},
): Note {
  return { seconds, contour, gapSec, levelDb: 0, ...options };
}

export function transformNotes(
  notes: Note[],
  { pitchScale = 1, timeScale = 1, gainDb = 0 },
): Note[] {
  return notes.map((note) => ({
    ...note,
    seconds: note.seconds * timeScale,
    contour: note.contour.map((hz) => hz * pitchScale),
    gapSec: note.gapSec * timeScale,
    levelDb: note.levelDb + gainDb,
  }));
}

/** Repeats a syllable. Gain ramps from `startDb` to 0, and pitch from 1 to `endPitchScale`. */
export function createTrill(
  syllable: Note[],
  count: number,
  { endPitchScale = 1, startDb = 0 } = {},
): Note[] {
  return Array.from({ length: count }, (_, index) => {
    const progress = index / Math.max(1, count - 1);
    return transformNotes(syllable, {
      pitchScale: endPitchScale ** progress,
      gainDb: startDb * (1 - progress) ** 2,
    });
  }).flat();
}

const getTotalSec = (notes: Note[]): Seconds =>
  notes.reduce((sum, { seconds, gapSec }) => sum + seconds + gapSec, 0);

/** Concatenates distinct motifs, each at a random pitch and tempo, until they last `minSec`. */
export function improvisePhrase(
  random: Random,
  motifs: Motif[],
  baseHz: Range,
  minSec: Seconds,
): Note[] {
  const notes: Note[] = [];
  for (const motif of random.shuffle(motifs)) {
    if (getTotalSec(notes) >= minSec) break;
    const variation = {
      pitchScale: random.logBetween(...baseHz),
      timeScale: random.logBetween(0.8, 1.25),
      gainDb: random.between(-4, 0),
    };
    notes.push(...transformNotes(motif, variation));
  }
  return notes;
}
