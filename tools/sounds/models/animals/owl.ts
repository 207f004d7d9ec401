import type { Hertz } from '@/types/units';

import type { Random } from '../../kit/random';
import { createNote, createTrill, transformNotes, type Motif } from './notes';
import type { Species } from './species';
import { renderNotes, type Voice } from './voice';

/** With the bill closed, the inflated throat radiates mostly the fundamental. */
const HOOT_VOICE: Voice = {
  harmonicsDb: [0, -32, -37],
  jitter: 0.008,
  breathDb: -24,
  attack: 0.09,
  release: 0.22,
  pitchSag: 0.15,
};

const CONTACT_VOICE: Voice = {
  harmonicsDb: [0, -11, -19, -28],
  jitter: 0.012,
  breathDb: -20,
  attack: 0.3,
  release: 0.3,
  pitchSag: 0.1,
};

/** An arched note that falls at its end, and the long pause after it. */
function composeHoot(random: Random): Motif {
  const contour = [
    random.between(0.94, 0.98),
    0.995,
    1,
    0.99,
    0.96,
    0.9,
    random.between(0.8, 0.85),
  ];
  return [createNote(random.between(0.68, 0.9), contour, random.between(2.2, 3.2))];
}

/** A short, low note, then a long one that starts as separate pulses and ends in vibrato. */
function composeQuaver(random: Random): Motif {
  const pulse = createNote(0.065, [0.88, 0.93, 0.9], 0.02, { levelDb: -1 });
  const vibrato = { hz: random.between(11, 14), pitchDepth: 0.018, gainDepth: 0.45 };
  return [
    createNote(0.11, [0.76, 0.79], random.between(0.45, 0.65), { levelDb: -9 }),
    ...createTrill([pulse], random.integer(3, 5), { endPitchScale: 1.05, startDb: -5 }),
    createNote(random.between(0.75, 1), [0.96, 0.985, 0.965, 0.93, 0.84], 0, {
      vibrato,
      levelDb: 1,
    }),
  ];
}

/** A male Strix aluco: hoot, pause and quaver. `peakHz` is the top of the hoot. */
export function createMaleTawnyOwl(peakHz: Hertz): Species {
  return {
    createIndividual: () => (random) => {
      const song = [...composeHoot(random), ...composeQuaver(random)];
      return renderNotes(random, HOOT_VOICE, transformNotes(song, { pitchScale: peakHz }));
    },
  };
}

/** A female Strix aluco: a pair of sharp, rising contact calls. */
export const FEMALE_TAWNY_OWL: Species = {
  createIndividual: () => (random) => {
    const call = [
      createNote(0.09, [1150, 1350, 1250], 0.02, { levelDb: -6 }),
      createNote(0.22, [1200, 1500, 1950, 2000, 1500], random.between(0.7, 0.9)),
    ];
    return renderNotes(random, CONTACT_VOICE, createTrill(call, 2));
  },
};
