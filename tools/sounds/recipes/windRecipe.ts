import type { Gap } from '@/types/sound';
import type { Seconds } from '@/types/units';

import { mix, type Decibels } from '../kit/signal';
import type { Turbulence } from '../models/gusts';
import { renderBreeze, renderGust, type Obstacle, type Terrain } from '../models/wind';
import type { Recipe } from '../recipe';

interface WindScene {
  id: string;
  terrain: Terrain;
  /** Obstacles too distant to be driven by the local gusts. */
  distantObstacles: Obstacle[];
  bedSec: Seconds;
  gusts: { seconds: Seconds; peakSpeed: number }[];
  gap: Gap;
  overBedDb: Decibels;
}

/** Over a wide area, many gusts average to a nearly constant speed. */
const DISTANT_TURBULENCE: Turbulence = { eddySec: 8, intensity: 0.03 };

/** A breeze as the bed, and gusts over the same terrain as the takes. */
export function createWindRecipe(scene: WindScene): Recipe {
  const { id, terrain, distantObstacles, bedSec, gusts, gap, overBedDb } = scene;
  const distantTerrain = {
    ...terrain,
    obstacles: distantObstacles,
    turbulence: DISTANT_TURBULENCE,
  };
  return {
    id,
    bed: {
      seconds: bedSec,
      render: (random, seconds) =>
        mix(
          renderBreeze(random.fork('local'), seconds, terrain, bedSec),
          renderBreeze(random.fork('distant'), seconds, distantTerrain, bedSec),
        ),
    },
    takes: {
      count: gusts.length,
      gap,
      overBedDb,
      render: (random, index) =>
        renderGust(random, gusts[index].seconds, terrain, gusts[index].peakSpeed),
    },
  };
}
