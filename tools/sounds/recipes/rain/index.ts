import type { Seconds } from '@/types/units';

import { renderSurge, type RainScene } from '../../models/rain/rainfall';
import type { Recipe, TakesRecipe } from '../../recipe';
import { createRainBed } from './bed';
import { GUTTER_DRIPS } from './gutterDrips';
import { BRANCH_DRIPS, DOWNPOUR, DRIZZLE, FOLIAGE_RAIN, STREET_RAIN } from './openAirScenes';
import { TENT_RAIN, TIN_ROOF_DRIPS, TIN_ROOF_RAIN, WINDOW_RAIN } from './shelteredScenes';

function createSurgeTakes(
  scene: RainScene,
  durationsSec: Seconds[],
): Pick<TakesRecipe, 'count' | 'render'> {
  return {
    count: durationsSec.length,
    render: (random, index) => renderSurge(random, durationsSec[index], scene),
  };
}

export const rainRecipes: Recipe[] = [
  { id: 'drizzle', peakCeilingDb: -6, bed: createRainBed(32.1, DRIZZLE) },
  { id: 'steady-rain', peakCeilingDb: -6, bed: createRainBed(32.6, STREET_RAIN) },
  {
    id: 'rain-on-tin',
    peakCeilingDb: -6,
    bed: createRainBed(34.6, TIN_ROOF_RAIN),
    takes: {
      ...createSurgeTakes(TIN_ROOF_DRIPS, [1.2, 1.6, 2, 2.4, 2.8]),
      gap: { minSec: 1, maxSec: 9 },
      overBedDb: -4,
    },
  },
  {
    id: 'downpour',
    peakCeilingDb: -6,
    bed: createRainBed(31.6, DOWNPOUR),
    takes: {
      ...createSurgeTakes(DOWNPOUR, [6.5, 7.5, 9]),
      gap: { minSec: -2, maxSec: 7 },
      overBedDb: -2,
    },
  },
  { id: 'rain-on-glass', peakCeilingDb: -6, bed: createRainBed(33.6, WINDOW_RAIN) },
  {
    id: 'rain-on-leaves',
    peakCeilingDb: -6,
    bed: createRainBed(35.1, FOLIAGE_RAIN),
    takes: {
      ...createSurgeTakes(BRANCH_DRIPS, [1.6, 2, 2.6, 3.2]),
      gap: { minSec: 3, maxSec: 14 },
      overBedDb: -5,
    },
  },
  { id: 'rain-on-canvas', peakCeilingDb: -6, bed: createRainBed(34.1, TENT_RAIN) },
  GUTTER_DRIPS,
];
