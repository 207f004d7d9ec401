import type { Hertz } from '@/types/units';

import { curveThrough } from '../../kit/curves';
import type { Random } from '../../kit/random';
import { createNote, createTrill, transformNotes, type Note } from './notes';
import type { Species } from './species';
import { renderNotes, type Voice } from './voice';

/** With the bill closed, the inflated throat radiates mostly the fundamental. */
const HOOT_VOICE: Voice = {
  harmonicsDb: [0, -33, -38, -54],
  jitter: 0.005,
  breathDb: -28,
  attack: 0.05,
  release: 0.2,
  pitchSag: 0.2,
};

const CONTACT_VOICE: Voice = {
  harmonicsDb: [0, -11, -19, -28],
  jitter: 0.012,
  breathDb: -20,
  attack: 0.3,
  release: 0.3,
  pitchSag: 0.1,
};

/** The quaver's pitch, as a ratio of the hoot's, from its start (0) to its end (1). */
const getQuaverPitch = curveThrough([
  [0, 0.92],
  [0.3, 0.99],
  [0.55, 0.97],
  [0.8, 0.94],
  [1, 0.88],
]);
/** The pulses are nearly separate at the start, merge in the middle, and separate again. */
const getPulseDepth = curveThrough([
  [0, 1],
  [0.25, 0.95],
  [0.45, 0.2],
  [0.65, 0.25],
  [1, 0.8],
]);
/** The drop in pitch between fully separate pulses, as a fraction of the pitch. */
const PULSE_PITCH_DROP = 0.14;
/** One pulse's drop in air pressure, at evenly spaced times. */
const PULSE_SHAPE = [0.1, 0, 0.15, 0.85, 1];

/** An arched note that swells and then falls, and the long pause after it. */
function composeHoot(random: Random): Note {
  const contour = [random.between(0.96, 0.99), 0.995, 1, 0.995, 0.975, 0.94, 0.89, 0.83];
  const envelope = [0.55, 0.7, random.between(0.7, 1), 1, 0.85, 0.7];
  return createNote(random.between(0.7, 0.92), contour, random.between(2.2, 3.2), { envelope });
}

/** The short, low note that precedes the quaver. */
function composeGraceNote(random: Random): Note {
  const envelope = [0, 0.8, 1, 0.8];
  return createNote(0.15, [0.74, 0.77], random.between(0.45, 0.62), { levelDb: -12, envelope });
}

/** One long note of pressure pulses, each of which modulates pitch and gain together. */
function composeQuaver(random: Random): Note {
  const pulseCount = random.integer(10, 14);
  const drops = Array.from({ length: pulseCount }, (_, index) => {
    const depth = getPulseDepth(index / (pulseCount - 1)) * random.between(0.7, 1);
    return PULSE_SHAPE.map((drop) => drop * depth);
  }).flat();
  const contour = drops.map(
    (drop, index) => getQuaverPitch(index / (drops.length - 1)) * (1 - PULSE_PITCH_DROP * drop),
  );
  const envelope = drops.map((drop) => 1 - drop);
  return createNote(pulseCount / random.between(11, 12.5), contour, 0, { envelope });
}

/** A male Strix aluco: hoot, pause and quaver. `peakHz` is the top of the hoot. */
export function createMaleTawnyOwl(peakHz: Hertz): Species {
  return {
    createIndividual: () => (random) => {
      const song = [composeHoot(random), composeGraceNote(random), composeQuaver(random)];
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
