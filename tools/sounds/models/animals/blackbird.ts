import {
  createNote,
  createTrill,
  improvisePhrase,
  transformNotes,
  type Motif,
  type Vibrato,
} from './notes';
import type { Species } from './species';
import { renderNotes, type Voice } from './voice';

const VOICE: Voice = {
  harmonicsDb: [0, -31, -35, -48],
  jitter: 0.007,
  breathDb: -32,
  attack: 0.25,
  release: 0.28,
  pitchSag: 0.04,
};

const BURR: Vibrato = { hz: 75, pitchDepth: 0.06, gainDepth: 0.6 };
const ROLL: Vibrato = { hz: 27, pitchDepth: 0.07, gainDepth: 0.4 };
const RASP: Vibrato = { hz: 140, pitchDepth: 0.11, gainDepth: 0.7 };

/** The loud, low whistles that open a phrase. */
const FLUTED_MOTIFS: Motif[] = [
  [createNote(0.22, [0.86, 0.98, 1, 1.01, 1], 0.05)],
  [createNote(0.17, [0.82, 0.86, 1.05, 1.24], 0.05)],
  [createNote(0.16, [1.26, 1.18, 0.92, 0.86, 0.85], 0.06)],
  [createNote(0.24, [0.9, 1.16, 1.12, 0.88, 0.92, 1.1], 0.04)],
  [
    createNote(0.1, [0.85, 0.9, 0.88], 0.02, { levelDb: -3 }),
    createNote(0.15, [1.1, 1.2, 1.19, 1.14], 0.06),
  ],
  [
    createNote(0.06, [1.4, 1.15, 1.1], 0.03, { levelDb: -4 }),
    createNote(0.18, [0.95, 0.86, 0.88, 1], 0.05),
  ],
  [createNote(0.2, [0.92, 1, 0.97], 0.05, { vibrato: BURR })],
  [createNote(0.24, [1, 1.08, 1.15], 0.05, { vibrato: ROLL })],
  createTrill([createNote(0.08, [0.85, 1.12, 1.05, 0.9], 0.045)], 2, { endPitchScale: 1.05 }),
  [createNote(0.26, [0.84, 0.85, 0.86, 1.18, 1.2, 1.17, 0.98, 0.97], 0.06)],
  [createNote(0.2, [1.22, 1.24, 1.2, 0.9, 0.88, 0.95, 1.02], 0.07)],
  [
    createNote(0.09, [0.84, 0.9], -0.02, { vibrato: BURR }),
    createNote(0.16, [0.92, 1.1, 1.14, 1.12], 0.05),
  ],
  [
    createNote(0.13, [1.02, 1.06, 1.04], -0.02),
    createNote(0.12, [1, 0.84], 0.07, { vibrato: BURR }),
  ],
  createTrill([createNote(0.05, [1.25, 0.95, 0.88], 0.035)], 3, { startDb: -5 }),
];

/** The quiet twitter that ends a phrase, often from both sides of the syrinx at once. */
const TWITTER_MOTIFS: Motif[] = [
  [createNote(0.13, [1.1, 1.05, 0.9], 0.03, { vibrato: RASP })],
  [
    createNote(0.11, [1.3, 1.15, 1.2], -0.1, { vibrato: RASP }),
    createNote(0.1, [0.5, 0.62, 0.66], 0.04),
  ],
  [
    createNote(0.07, [0.7, 1.25, 1.35], -0.05),
    createNote(0.07, [0.75, 0.55, 0.5], 0.03, { vibrato: BURR }),
  ],
  [createNote(0.09, [1.35, 1.3, 0.95, 0.7], 0.04)],
  createTrill([createNote(0.022, [1.35, 1, 0.7], 0.016)], 4, { endPitchScale: 0.92 }),
  createTrill([createNote(0.04, [0.85, 1.25, 1], 0.025)], 2),
  [createNote(0.16, [1.2, 1.28, 1.22], 0.03, { vibrato: BURR, levelDb: -4 })],
  createTrill([createNote(0.012, [0.6, 1.2], 0.012)], 6, { endPitchScale: 1.1 }),
  createTrill([createNote(0.03, [1.3, 1.1], -0.02), createNote(0.04, [0.55, 0.7], 0.02)], 2),
];

/** Turdus merula. Every phrase is improvised: fluted motifs, then a twitter. */
export const BLACKBIRD: Species = {
  createIndividual: () => (random) => {
    const fluted = improvisePhrase(random, FLUTED_MOTIFS, [1750, 2600], random.between(1, 1.7));
    const twitter = improvisePhrase(random, TWITTER_MOTIFS, [4600, 6300], random.between(0.3, 0.7));
    return renderNotes(random, VOICE, [...fluted, ...transformNotes(twitter, { gainDb: -10 })]);
  },
};
