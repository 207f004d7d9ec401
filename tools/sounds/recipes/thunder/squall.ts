import type { Seconds } from '@/types/units';

import type { Random } from '../../kit/random';
import { atLevel, mix, type Decibels, type Stereo } from '../../kit/signal';
import { renderRain, renderSurge } from '../../models/rain/rainfall';
import { renderThunder, type Flash } from '../../models/thunder/thunder';
import { createRush, renderBreeze, renderGust, type Terrain } from '../../models/wind';
import type { Recipe } from '../../recipe';
import { DRIVEN_RAIN } from './scenes';

interface SquallGust {
  seconds: Seconds;
  /** As a multiple of the mean wind speed. */
  peakSpeed: number;
  levelDb: Decibels;
  flash?: Omit<Flash, 'seconds'>;
}

const TREES_AND_FENCES: Terrain = {
  obstacles: [
    createRush({ diameterMm: 5, levelDb: -3, power: 1.5 }),
    createRush({ diameterMm: 2, levelDb: 0, power: 2, q: 2 }),
  ],
  turbulence: { eddySec: 3, intensity: 0.1 },
  crossingSec: 0.6,
};

const GUSTS: SquallGust[] = [
  { seconds: 4.5, peakSpeed: 1.6, levelDb: 0 },
  { seconds: 3.5, peakSpeed: 1.4, levelDb: -2 },
  {
    seconds: 7.5,
    peakSpeed: 1.3,
    levelDb: -4,
    flash: {
      distanceM: 3500,
      branches: [
        [1.2, 0],
        [3.2, -1],
      ],
    },
  },
  { seconds: 5, peakSpeed: 1.8, levelDb: 1 },
  { seconds: 4, peakSpeed: 1.5, levelDb: -3 },
];
const WIND_DB = -5;
const THUNDER_DB = 6;

function renderSquallBed(random: Random, seconds: Seconds, loopSec: Seconds): Stereo {
  const rain = renderRain(random.fork('rain'), seconds, DRIVEN_RAIN);
  const wind = renderBreeze(random.fork('wind'), seconds, TREES_AND_FENCES, loopSec);
  return mix(atLevel(rain, 0), atLevel(wind, WIND_DB));
}

function renderSquallTake(random: Random, index: number): Stereo {
  const { seconds, peakSpeed, levelDb, flash } = GUSTS[index];
  const rain = renderSurge(random.fork('rain'), seconds, DRIVEN_RAIN);
  const wind = renderGust(random.fork('wind'), seconds, TREES_AND_FENCES, peakSpeed);
  const gust = mix(atLevel(rain, levelDb), atLevel(wind, levelDb + WIND_DB));
  if (!flash) return gust;
  const thunder = renderThunder(random.fork('thunder'), { ...flash, seconds });
  return mix(gust, atLevel(thunder, levelDb + THUNDER_DB));
}

export const SQUALL: Recipe = {
  id: 'squall',
  bed: { seconds: 33.35, render: renderSquallBed },
  takes: {
    count: GUSTS.length,
    render: renderSquallTake,
    gap: { minSec: 1, maxSec: 14 },
    overBedDb: 1,
  },
  peakCeilingDb: -6,
};
