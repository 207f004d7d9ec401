import { renderThunder, type Flash } from '../../models/thunder/thunder';
import type { Recipe, TakesRecipe } from '../../recipe';
import { createRainBed } from '../rain/bed';
import { DISTANT_FLASHES, PASSING_FLASHES, ROLLING_FLASHES } from './flashes';
import { HEAVY_RAIN, THIN_RAIN } from './scenes';
import { SQUALL } from './squall';
import { THUNDERCLAP } from './thunderclap';

function createThunderTakes(flashes: Flash[]): Pick<TakesRecipe, 'count' | 'render'> {
  return {
    count: flashes.length,
    render: (random, index) => renderThunder(random, flashes[index]),
  };
}

export const thunderRecipes: Recipe[] = [
  {
    id: 'distant-storm',
    bed: createRainBed(31.35, THIN_RAIN),
    takes: {
      ...createThunderTakes(DISTANT_FLASHES),
      gap: { minSec: 3, maxSec: 36 },
      overBedDb: 1,
    },
    peakCeilingDb: -6,
  },
  {
    id: 'passing-storm',
    bed: createRainBed(32.35, HEAVY_RAIN),
    takes: {
      ...createThunderTakes(PASSING_FLASHES),
      gap: { minSec: 2, maxSec: 32 },
      overBedDb: 0,
    },
    peakCeilingDb: -6,
  },
  SQUALL,
  {
    id: 'rolling-thunder',
    takes: { ...createThunderTakes(ROLLING_FLASHES), gap: { minSec: -3, maxSec: -1.5 } },
  },
  THUNDERCLAP,
];
