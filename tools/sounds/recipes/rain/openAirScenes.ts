import { OPEN_GROUND, type Space } from '../../kit/space';
import type { RainScene } from '../../models/rain/rainfall';
import { GRASS, LEAVES, PAVEMENT, PUDDLE, RUNOFF, SOIL } from './surfaces';

const STREET: Space = {
  decaySec: 0.8,
  trebleDecaySec: 0.45,
  firstEchoSec: 0.008,
  echoesPerSec: 2000,
  wetDb: -8,
};
const UNDER_TREES: Space = {
  decaySec: 0.9,
  trebleDecaySec: 0.45,
  firstEchoSec: 0.006,
  echoesPerSec: 1800,
  wetDb: -10,
};

export const DRIZZLE: RainScene = {
  populations: [
    {
      surface: GRASS,
      dropsPerSec: 1800,
      diameterMm: [0.5, 1.3],
      diameterScaleMm: 0.25,
      distanceM: [1.2, 7],
      levelDb: 0,
    },
    {
      surface: SOIL,
      dropsPerSec: 30,
      diameterMm: [0.9, 2],
      diameterScaleMm: 0.4,
      distanceM: [0.6, 3],
      levelDb: -6,
    },
  ],
  wash: {
    spectrum: [
      [40, -12],
      [250, -6],
      [1000, 0],
      [3000, -1],
      [8000, -6],
      [16_000, -20],
    ],
    levelDb: 0,
  },
  turbulence: { eddySec: 3, intensity: 0.1 },
  space: OPEN_GROUND,
};

export const STREET_RAIN: RainScene = {
  populations: [
    {
      surface: PAVEMENT,
      dropsPerSec: 1800,
      diameterMm: [0.9, 3.2],
      diameterScaleMm: 0.5,
      distanceM: [1, 9],
      levelDb: 0,
    },
    {
      surface: PUDDLE,
      dropsPerSec: 220,
      diameterMm: [1.2, 3.4],
      diameterScaleMm: 0.6,
      distanceM: [1.2, 6],
      levelDb: -3,
    },
    {
      surface: LEAVES,
      dropsPerSec: 250,
      diameterMm: [1.5, 4],
      diameterScaleMm: 0.7,
      distanceM: [1.5, 8],
      levelDb: -4,
    },
  ],
  wash: {
    spectrum: [
      [30, 3],
      [80, 9],
      [250, 4],
      [700, 1],
      [2000, -4],
      [8000, -10],
      [16_000, -22],
    ],
    levelDb: 4,
  },
  turbulence: { eddySec: 3, intensity: 0.12 },
  space: STREET,
};

export const DOWNPOUR: RainScene = {
  populations: [
    {
      surface: SOIL,
      dropsPerSec: 3000,
      diameterMm: [1.5, 5],
      diameterScaleMm: 0.8,
      distanceM: [1, 9],
      levelDb: 0,
    },
    {
      surface: PUDDLE,
      dropsPerSec: 400,
      diameterMm: [1.5, 5],
      diameterScaleMm: 0.8,
      distanceM: [1, 7],
      levelDb: -4,
    },
    {
      surface: RUNOFF,
      dropsPerSec: 120,
      diameterMm: [3, 6],
      diameterScaleMm: 1.5,
      distanceM: [2, 4],
      levelDb: -8,
    },
  ],
  wash: {
    spectrum: [
      [30, -12],
      [140, 0],
      [1100, 0],
      [3000, -9],
      [8000, -19],
      [16_000, -34],
    ],
    levelDb: 6,
  },
  turbulence: { eddySec: 4, intensity: 0.12 },
  space: STREET,
};

export const FOLIAGE_RAIN: RainScene = {
  populations: [
    {
      surface: LEAVES,
      dropsPerSec: 700,
      diameterMm: [0.9, 3],
      diameterScaleMm: 0.5,
      distanceM: [1, 7],
      levelDb: 0,
    },
    {
      surface: LEAVES,
      dropsPerSec: 16,
      diameterMm: [3, 5.5],
      diameterScaleMm: 1.5,
      distanceM: [0.8, 5],
      levelDb: 0,
    },
  ],
  wash: {
    spectrum: [
      [30, 6],
      [80, 8],
      [250, 0],
      [900, 0],
      [3000, -7],
      [8000, -16],
      [16_000, -32],
    ],
    levelDb: -2,
  },
  turbulence: { eddySec: 2, intensity: 0.18 },
  space: UNDER_TREES,
};

/** The water that a branch sheds when it sways. */
export const BRANCH_DRIPS: RainScene = {
  populations: [
    {
      surface: LEAVES,
      dropsPerSec: 22,
      diameterMm: [4, 6],
      diameterScaleMm: 2,
      distanceM: [0.8, 3],
      levelDb: 0,
    },
    {
      surface: RUNOFF,
      dropsPerSec: 6,
      diameterMm: [4, 6],
      diameterScaleMm: 2,
      distanceM: [1, 3],
      levelDb: -7,
    },
  ],
  turbulence: { eddySec: 0.5, intensity: 0.5 },
  space: UNDER_TREES,
};
