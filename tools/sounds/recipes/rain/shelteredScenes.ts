import { SMALL_ROOM, type Space } from '../../kit/space';
import type { RainScene } from '../../models/rain/rainfall';
import { CANVAS, GRASS, PUDDLE, STEEL_ROOF, WINDOW_PANE } from './surfaces';

const PORCH: Space = {
  decaySec: 0.35,
  trebleDecaySec: 0.22,
  firstEchoSec: 0.005,
  echoesPerSec: 3000,
  wetDb: -8,
};
const TENT: Space = {
  decaySec: 0.1,
  trebleDecaySec: 0.08,
  firstEchoSec: 0.002,
  echoesPerSec: 5000,
  wetDb: -8,
};

export const TIN_ROOF_RAIN: RainScene = {
  populations: [
    {
      surface: STEEL_ROOF,
      dropsPerSec: 900,
      diameterMm: [0.8, 3.2],
      diameterScaleMm: 0.5,
      distanceM: [0.8, 4],
      levelDb: 0,
    },
    {
      surface: PUDDLE,
      dropsPerSec: 200,
      diameterMm: [1.2, 4],
      diameterScaleMm: 0.6,
      distanceM: [2, 7],
      levelDb: -10,
    },
  ],
  wash: {
    spectrum: [
      [30, -14],
      [200, 0],
      [900, 0],
      [3000, -8],
      [8000, -17],
      [16_000, -30],
    ],
    levelDb: -9,
  },
  turbulence: { eddySec: 3, intensity: 0.15 },
  space: PORCH,
};

export const WINDOW_RAIN: RainScene = {
  populations: [
    {
      surface: WINDOW_PANE,
      dropsPerSec: 260,
      diameterMm: [0.9, 2.6],
      diameterScaleMm: 0.6,
      distanceM: [0.6, 1.8],
      levelDb: -9,
    },
  ],
  wash: {
    spectrum: [
      [30, -18],
      [140, 0],
      [500, 0],
      [1300, -5],
      [3000, -15],
      [8000, -29],
      [16_000, -44],
    ],
    levelDb: 0,
  },
  turbulence: { eddySec: 3, intensity: 0.25 },
  space: SMALL_ROOM,
};

export const TENT_RAIN: RainScene = {
  populations: [
    {
      surface: CANVAS,
      dropsPerSec: 400,
      diameterMm: [1, 3.6],
      diameterScaleMm: 0.6,
      distanceM: [0.5, 2],
      levelDb: 0,
    },
    {
      surface: GRASS,
      dropsPerSec: 800,
      diameterMm: [0.9, 3],
      diameterScaleMm: 0.5,
      distanceM: [2, 8],
      levelDb: -16,
    },
  ],
  wash: {
    spectrum: [
      [30, 12],
      [70, 12],
      [160, 2],
      [900, -2],
      [3000, -9],
      [8000, -19],
      [16_000, -34],
    ],
    levelDb: -12,
  },
  turbulence: { eddySec: 2, intensity: 0.15 },
  space: TENT,
};
