import type { Seconds } from '@/types/units';

import type { Decibels } from '../../kit/signal';
import { createNote, transformNotes, type Note, type Vibrato } from './notes';
import type { Species } from './species';
import { renderNotes, type Voice } from './voice';

const VOICE: Voice = {
  harmonicsDb: [0, -22, -32],
  jitter: 0.008,
  breathDb: -20,
  attack: 0.25,
  release: 0.35,
  pitchSag: 0.12,
};
const ROUGHNESS: Vibrato = { hz: 48, pitchDepth: 0.03, gainDepth: 0.5 };

const createCoo = (seconds: Seconds, gapSec: Seconds, levelDb: Decibels): Note =>
  createNote(seconds, [0.92, 1, 1.02, 0.95], gapSec, { levelDb, vibrato: ROUGHNESS });

const PHRASE = [
  createCoo(0.22, 0.1, -5),
  createCoo(0.48, 0.1, 0),
  createCoo(0.38, 0.35, -2),
  createCoo(0.2, 0.1, -4),
  createCoo(0.28, 0, -4),
];

/** Columba palumbus: five rough coos, with the stress on the second. */
export const WOOD_PIGEON: Species = {
  createIndividual: (traits) => {
    const phrase = transformNotes(PHRASE, {
      pitchScale: traits.between(420, 500),
      timeScale: traits.between(0.9, 1.1),
    });
    return (random) => renderNotes(random, VOICE, phrase);
  },
};
