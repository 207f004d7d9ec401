import { OPEN_GROUND } from '../../kit/space';
import type { RainScene } from '../../models/rain/rainfall';
import { GRASS, LEAVES, PAVEMENT, PUDDLE } from '../rain/surfaces';

export const THIN_RAIN: RainScene = {
  populations: [
    {
      surface: LEAVES,
      dropsPerSec: 800,
      diameterMm: [0.7, 2.2],
      diameterScaleMm: 0.4,
      distanceM: [1.1, 7],
      levelDb: 0,
    },
    {
      surface: PUDDLE,
      dropsPerSec: 50,
      diameterMm: [1.2, 3],
      diameterScaleMm: 0.5,
      distanceM: [1, 5],
      levelDb: -9,
    },
  ],
  wash: {
    spectrum: [
      [30, 8],
      [80, 12],
      [300, 2],
      [1000, 0],
      [3000, -4],
      [8000, -9],
      [16_000, -22],
    ],
    levelDb: 3,
  },
  turbulence: { eddySec: 3, intensity: 0.15 },
  space: OPEN_GROUND,
};

export const HEAVY_RAIN: RainScene = {
  populations: [
    {
      surface: PAVEMENT,
      dropsPerSec: 2500,
      diameterMm: [1.2, 4.5],
      diameterScaleMm: 0.7,
      distanceM: [1.2, 10],
      levelDb: 0,
    },
    {
      surface: LEAVES,
      dropsPerSec: 900,
      diameterMm: [1.5, 5],
      diameterScaleMm: 0.7,
      distanceM: [2, 9],
      levelDb: -2,
    },
    {
      surface: PUDDLE,
      dropsPerSec: 300,
      diameterMm: [1.5, 5],
      diameterScaleMm: 0.7,
      distanceM: [1, 6],
      levelDb: -3,
    },
  ],
  wash: {
    spectrum: [
      [30, 0],
      [100, 5],
      [300, 2],
      [1000, 0],
      [3000, -7],
      [8000, -16],
      [16_000, -30],
    ],
    levelDb: 2,
  },
  turbulence: { eddySec: 4, intensity: 0.2 },
  space: OPEN_GROUND,
};

export const DRIVEN_RAIN: RainScene = {
  populations: [
    {
      surface: PAVEMENT,
      dropsPerSec: 2200,
      diameterMm: [1, 4],
      diameterScaleMm: 0.6,
      distanceM: [1, 8],
      levelDb: 0,
    },
    {
      surface: GRASS,
      dropsPerSec: 1200,
      diameterMm: [0.8, 3],
      diameterScaleMm: 0.5,
      distanceM: [1, 6],
      levelDb: -4,
    },
  ],
  wash: {
    spectrum: [
      [30, -10],
      [400, -2],
      [1000, 0],
      [3000, -3],
      [8000, -9],
      [16_000, -24],
    ],
    levelDb: -2,
  },
  turbulence: { eddySec: 2.5, intensity: 0.3 },
  space: OPEN_GROUND,
};
