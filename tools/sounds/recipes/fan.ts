import type { Hertz } from '@/types/units';

import { bell, lowPass, type Biquad } from '../kit/filters';
import { SPEED_OF_SOUND_M_PER_SEC } from '../kit/place';
import type { Decibels, Meters } from '../kit/signal';
import { createFanBed } from '../models/fan/fan';
import type { Recipe } from '../recipe';

/** Magnetic force on a motor's core peaks twice in each cycle of 60 Hz mains. */
const MAINS_HUM_HZ: Hertz = 120;

/** The standing waves of a pipe that is open at both ends. */
function createDuctModes(lengthM: Meters, gainsDb: Decibels[]): Biquad[] {
  const fundamentalHz = SPEED_OF_SOUND_M_PER_SEC / (2 * lengthM);
  return gainsDb.map((gainDb, index) => bell((index + 1) * fundamentalHz, 7 + 3 * index, gainDb));
}

export const fanRecipes: Recipe[] = [
  {
    id: 'box-fan',
    bed: createFanBed(34.7, {
      rotor: { rpm: 1010, bladeCount: 5, diameterM: 0.5 },
      airflow: { kneeHz: 220, riseDb: 6, fallDb: 8 },
      shaftOrdersDb: -7,
      swish: { peakHz: 1300, levelDb: -10, perBladeDb: 3, perRotationDb: 1 },
      bladePass: { harmonicsDb: [0, -1, -5, -10, -12, -17, -20], levelDb: -1 },
      motors: [{ hz: MAINS_HUM_HZ, harmonicsDb: [0, -7, -12, -20], levelDb: -7 }],
      rattle: { hz: 1010 / 60, modeRangeHz: [2000, 11_000], levelDb: -28 },
      housing: [bell(230, 4, 4), bell(345, 6, 3), bell(690, 6, 3), bell(4800, 2, 3)],
    }),
  },
  {
    id: 'ceiling-fan',
    bed: createFanBed(33.7, {
      rotor: { rpm: 78, bladeCount: 3, diameterM: 1.4 },
      airflow: { kneeHz: 240, riseDb: 8, fallDb: 8 },
      shaftOrdersDb: -20,
      swish: { peakHz: 750, levelDb: -4, perBladeDb: 3.5, perRotationDb: 0.8 },
      motors: [{ hz: MAINS_HUM_HZ, harmonicsDb: [0, -6, -3, -12, -18], levelDb: -10 }],
      housing: [bell(430, 9, 7), bell(1050, 25, 6)],
    }),
  },
  {
    id: 'desk-fan',
    bed: createFanBed(33.5, {
      rotor: { rpm: 2350, bladeCount: 3, diameterM: 0.23 },
      airflow: { kneeHz: 450, riseDb: 8, fallDb: 8 },
      shaftOrdersDb: -7,
      swish: { peakHz: 2200, levelDb: -6, perBladeDb: 2.5, perRotationDb: 1 },
      bladePass: { harmonicsDb: [-4, 0, -1, -7, -11, -13, -19, -22], levelDb: -4 },
      motors: [{ hz: MAINS_HUM_HZ, harmonicsDb: [0, -14, -18], levelDb: -22 }],
      housing: [bell(520, 5, 4), bell(1450, 8, 3), bell(6200, 3, 3)],
      oscillationSec: 14,
    }),
  },
  {
    id: 'window-unit',
    bed: createFanBed(32.5, {
      rotor: { rpm: 1080, bladeCount: 31, diameterM: 0.18 },
      airflow: { kneeHz: 180, riseDb: 7, fallDb: 9 },
      shaftOrdersDb: -10,
      swish: { peakHz: 1000, levelDb: -15, perBladeDb: 0, perRotationDb: 1.5 },
      bladePass: { harmonicsDb: [0, -10], levelDb: -27 },
      motors: [
        // The compressor's slip detunes its second harmonic from the mains hum, so the two beat.
        { hz: 58.7, harmonicsDb: [-5, 0, -5, -2, -11, -10, -17, -15, -22, -21], levelDb: 1 },
        { hz: MAINS_HUM_HZ, harmonicsDb: [0, -10, -12], levelDb: -17 },
      ],
      rattle: { hz: 58.7, modeRangeHz: [1200, 9000], levelDb: -24 },
      housing: [bell(280, 4, 4), bell(470, 6, 4), bell(1600, 5, 3)],
    }),
  },
  {
    id: 'extractor-hood',
    bed: createFanBed(32.7, {
      rotor: { rpm: 2760, bladeCount: 9, diameterM: 0.15 },
      airflow: { kneeHz: 480, riseDb: 6, fallDb: 9 },
      shaftOrdersDb: -7,
      swish: { peakHz: 2600, levelDb: -6, perBladeDb: 1, perRotationDb: 1.5 },
      bladePass: { harmonicsDb: [0, -9, -15, -21], levelDb: -7 },
      motors: [{ hz: MAINS_HUM_HZ, harmonicsDb: [0, -4, -12], levelDb: -9 }],
      housing: createDuctModes(0.9, [9, 9, 6, 6, 4, 3]),
    }),
  },
  {
    id: 'air-purifier',
    bed: createFanBed(31.7, {
      rotor: { rpm: 840, bladeCount: 41, diameterM: 0.22 },
      airflow: { kneeHz: 150, riseDb: 4, fallDb: 10 },
      shaftOrdersDb: -14,
      swish: { peakHz: 1700, levelDb: -24, perBladeDb: 0, perRotationDb: 0.6 },
      bladePass: { harmonicsDb: [0], levelDb: -28 },
      motors: [{ hz: 168, harmonicsDb: [0, -8], levelDb: -16 }],
      housing: [bell(310, 3, 3), lowPass(7000, 0.5)],
    }),
  },
];
