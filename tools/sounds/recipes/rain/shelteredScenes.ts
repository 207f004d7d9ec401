import { SMALL_ROOM, type Space } from '../../kit/space';
import type { RainScene } from '../../models/rain/rainfall';
import {
  CANVAS,
  PUDDLE,
  RUNOFF,
  STEEL_OVERHANG,
  STEEL_ROOF,
  WINDOW_PANE,
  WINDOW_SILL,
} from './surfaces';

const PORCH: Space = {
  decaySec: 0.5,
  trebleDecaySec: 0.3,
  firstEchoSec: 0.005,
  echoesPerSec: 3000,
  wetDb: -15,
};
const TENT: Space = {
  decaySec: 0.1,
  trebleDecaySec: 0.08,
  firstEchoSec: 0.002,
  echoesPerSec: 5000,
  wetDb: -10,
};

export const TIN_ROOF_RAIN: RainScene = {
  populations: [
    {
      surface: STEEL_ROOF,
      dropsPerSec: 1000,
      diameterMm: [0.8, 3.4],
      diameterScaleMm: 0.5,
      distanceM: [0.5, 4],
      levelDb: 0,
    },
    {
      surface: PUDDLE,
      dropsPerSec: 300,
      diameterMm: [1.3, 4],
      diameterScaleMm: 0.6,
      distanceM: [1.5, 6],
      levelDb: -13,
    },
    {
      surface: RUNOFF,
      dropsPerSec: 25,
      diameterMm: [4, 5.5],
      diameterScaleMm: 2,
      distanceM: [2, 3],
      levelDb: -19,
    },
  ],
  wash: {
    spectrum: [
      [30, -6],
      [150, 3],
      [900, 0],
      [3000, -8],
      [8000, -17],
      [16_000, -30],
    ],
    levelDb: -11,
  },
  turbulence: { eddySec: 3, intensity: 0.24 },
  space: PORCH,
};

/** Large drops that a tree sheds onto the edge of the roof. */
export const TIN_ROOF_DRIPS: RainScene = {
  populations: [
    {
      surface: STEEL_OVERHANG,
      dropsPerSec: 7,
      diameterMm: [3.5, 5],
      diameterScaleMm: 2,
      distanceM: [1.5, 3],
      levelDb: 0,
    },
  ],
  turbulence: { eddySec: 0.5, intensity: 0.3 },
  space: PORCH,
};

export const WINDOW_RAIN: RainScene = {
  populations: [
    {
      surface: WINDOW_PANE,
      dropsPerSec: 300,
      diameterMm: [1, 2.2],
      diameterScaleMm: 0.5,
      distanceM: [0.6, 1.8],
      levelDb: -7,
    },
    {
      surface: WINDOW_SILL,
      dropsPerSec: 180,
      diameterMm: [1, 2.4],
      diameterScaleMm: 0.5,
      distanceM: [0.7, 1.8],
      levelDb: -9,
    },
    {
      surface: PUDDLE,
      dropsPerSec: 1200,
      diameterMm: [1.2, 3.5],
      diameterScaleMm: 0.6,
      distanceM: [3, 9],
      levelDb: -7,
      barrierCutoffHz: 2500,
    },
  ],
  wash: {
    spectrum: [
      [30, -20],
      [140, -2],
      [500, 0],
      [1300, -5],
      [3000, -15],
      [8000, -28],
      [16_000, -44],
    ],
    levelDb: 0,
  },
  turbulence: { eddySec: 3, intensity: 0.3 },
  space: { ...SMALL_ROOM, wetDb: -13 },
};

export const TENT_RAIN: RainScene = {
  populations: [
    {
      surface: CANVAS,
      dropsPerSec: 450,
      diameterMm: [1.1, 3.6],
      diameterScaleMm: 0.55,
      distanceM: [0.4, 2],
      levelDb: 0,
    },
    {
      surface: PUDDLE,
      dropsPerSec: 400,
      diameterMm: [1.2, 3.5],
      diameterScaleMm: 0.5,
      distanceM: [1.5, 7],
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
