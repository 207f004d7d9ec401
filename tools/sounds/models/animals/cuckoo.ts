import { createNote, createTrill, transformNotes } from './notes';
import type { Species } from './species';
import { renderNotes, type Voice } from './voice';

const VOICE: Voice = {
  harmonicsDb: [0, -32, -40],
  jitter: 0.005,
  breathDb: -28,
  attack: 0.25,
  release: 0.25,
  pitchSag: 0.08,
};

/** Cuculus canorus: a series of calls, each an arched note and a flat one about a third lower. */
export const CUCKOO: Species = {
  createIndividual: (traits) => {
    const pitchScale = traits.between(0.96, 1.06);
    return (random) => {
      const call = [
        createNote(0.12, [610, 720, 750, 730, 640], random.between(0.17, 0.2)),
        createNote(0.25, [552, 575, 575, 564], random.between(0.7, 0.85), { levelDb: -2 }),
      ];
      const series = createTrill(call, random.integer(4, 6), { startDb: -3 });
      return renderNotes(random, VOICE, transformNotes(series, { pitchScale }));
    };
  },
};
