import type { Random } from '../../kit/random';
import {
  createNote,
  createTrill,
  improvisePhrase,
  transformNotes,
  type Motif,
  type Note,
  type Vibrato,
} from './notes';
import type { Species } from './species';
import { renderNotes, type Voice } from './voice';

const VOICE: Voice = {
  harmonicsDb: [0, -32, -42],
  jitter: 0.01,
  breathDb: -26,
  attack: 0.3,
  release: 0.35,
  pitchSag: 0.03,
};

const BUZZ: Vibrato = { hz: 120, pitchDepth: 0.1, gainDepth: 0.6 };
const QUAVER: Vibrato = { hz: 45, pitchDepth: 0.07, gainDepth: 0.4 };

/** Each individual sings the species' song at its own pitch and tempo. */
function createPasserine(composeSong: (random: Random) => Note[][]): Species {
  return {
    createIndividual: (traits) => {
      const variation = {
        pitchScale: traits.between(0.93, 1.06),
        timeScale: traits.between(0.92, 1.08),
      };
      return (random) =>
        renderNotes(random, VOICE, transformNotes(composeSong(random).flat(), variation));
    },
  };
}

/** Fringilla coelebs: three trills, each lower and louder, then a terminal flourish. */
export const CHAFFINCH = createPasserine((random) => [
  createTrill([createNote(0.065, [4600, 6700, 5600, 4500, 4300], 0.05)], random.integer(4, 6), {
    startDb: -15,
  }),
  createTrill(
    [
      createNote(0.035, [5800, 4300, 3300], 0.008),
      createNote(0.025, [3400, 4300], 0.025, { levelDb: -3 }),
    ],
    random.integer(5, 7),
    { endPitchScale: 0.95 },
  ),
  createTrill(
    [createNote(0.06, [4400, 3300, 2600, 2200], 0.04, { levelDb: 1 })],
    random.integer(3, 4),
  ),
  [
    createNote(0.06, [2600, 3300, 4300], 0.025),
    createNote(0.09, [3600, 5900, 5500], 0.015),
    createNote(0.17, [4600, 3800, 3000, 2400], 0, { vibrato: BUZZ, levelDb: 2 }),
  ],
]);

/** Phylloscopus trochilus: a descending series of whistles, loudest in the middle. */
export const WILLOW_WARBLER = createPasserine((random) => [
  createTrill([createNote(0.08, [5900, 5000, 4800, 4600], 0.07)], random.integer(2, 4), {
    startDb: -16,
  }),
  createTrill(
    [createNote(0.11, [4700, 4900, 4000, 3750, 3650], 0.055, { levelDb: 2 })],
    random.integer(4, 5),
    {
      endPitchScale: 0.83,
    },
  ),
  createTrill([createNote(0.045, [4200, 3000, 2100], 0.04, { levelDb: -2 })], random.integer(2, 4)),
  createTrill([createNote(0.17, [3700, 2800, 2650, 2900, 3400], 0.05)], 2, { endPitchScale: 0.95 }),
  [createNote(0.14, [2500, 3600, 2900, 2200], 0, { levelDb: -5 })],
]);

/** Parus major: a repeated pair of pure notes, high then low. */
export const GREAT_TIT = createPasserine((random) => [
  createTrill(
    [
      createNote(0.025, [6600, 5600], 0.005, { levelDb: -10 }),
      createNote(0.085, [5100, 5000, 4950], 0.045, { levelDb: -3 }),
      createNote(0.13, [3800, 3500, 3480, 3450], 0.09, { levelDb: -1 }),
    ],
    random.integer(4, 5),
    { startDb: -5 },
  ),
]);

const CHIFFCHAFF_NOTES = [
  createNote(0.11, [7000, 5400, 4500, 4400, 4600], 0.22),
  createNote(0.12, [6200, 4400, 3700, 3500, 3400], 0.23),
  createNote(0.11, [6600, 4700, 4000, 4300, 3900], 0.21),
];

/** Phylloscopus collybita: three downsweeps a second, at three pitches in random order. */
export const CHIFFCHAFF = createPasserine((random) => [
  random.shuffle(CHIFFCHAFF_NOTES),
  random.shuffle(CHIFFCHAFF_NOTES),
]);

/** Troglodytes troglodytes: fast, high trills around a rattle. */
export const WREN = createPasserine((random) => [
  [
    createNote(0.07, [6800, 7400, 6500], 0.04, { levelDb: -8 }),
    createNote(0.06, [4200, 5600, 5200], 0.04),
  ],
  ...random.shuffle([
    createTrill(
      [createNote(0.03, [7400, 5600], 0.01), createNote(0.035, [3900, 4700, 4400], 0.02)],
      5,
    ),
    createTrill([createNote(0.016, [6200, 4600, 3500], 0.014)], random.integer(12, 18)),
    createTrill([createNote(0.05, [5600, 4000, 3700, 3900], 0.022)], random.integer(5, 7)),
    [createNote(0.12, [6400, 6700], 0.03, { vibrato: BUZZ, levelDb: -4 })],
  ]),
  createTrill([createNote(0.05, [4800, 7000, 6400], 0.035, { levelDb: -3 })], 3),
]);

const WHISTLE_MOTIFS: Motif[] = [
  [createNote(0.32, [1.08, 1.02, 1, 0.99], 0.07)],
  [createNote(0.2, [1.1, 0.95, 0.88, 0.86], 0.05), createNote(0.08, [0.9, 1.1], 0.06)],
  [createNote(0.25, [0.95, 1.03, 1], 0.06, { vibrato: QUAVER })],
];
const WARBLE_MOTIFS: Motif[] = [
  createTrill([createNote(0.035, [1.4, 1, 0.85], 0.02)], 5, { endPitchScale: 0.85 }),
  createTrill([createNote(0.05, [0.8, 1.2, 1.1], 0.01), createNote(0.04, [1.5, 1.3], 0.025)], 2),
  [createNote(0.16, [1.3, 0.9, 1.2, 0.8, 1, 0.75], 0.04)],
  [createNote(0.09, [0.8, 0.85, 1.3], 0.03), createNote(0.12, [1.05, 1, 0.98], 0.04)],
  [createNote(0.2, [1.2, 1.05, 0.85], 0.04, { vibrato: QUAVER })],
];

/** Erithacus rubecula: long, high whistles, then an improvised warble an octave lower. */
export const ROBIN = createPasserine((random) => [
  transformNotes(improvisePhrase(random, WHISTLE_MOTIFS, [6000, 7400], 0.4), { gainDb: -6 }),
  improvisePhrase(random, WARBLE_MOTIFS, [2900, 4700], random.between(0.8, 1.2)),
]);

/** Turdus philomelos: one improvised motif, repeated three or four times. */
export const SONG_THRUSH = createPasserine((random) => {
  const motif = improvisePhrase(random, WARBLE_MOTIFS, [2300, 3400], 0.1);
  const ending = transformNotes([createNote(0.12, [0.8, 1, 1.04], 0.17)], {
    pitchScale: random.between(2000, 3800),
  });
  return [createTrill([...motif, ...ending], random.integer(3, 4), { startDb: -3 })];
});
