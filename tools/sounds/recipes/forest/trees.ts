import { createRustle } from '../../models/rustle';
import { createRush } from '../../models/wind';
import { createWindRecipe } from '../windRecipe';

export const windInPines = createWindRecipe({
  id: 'wind-in-pines',
  terrain: {
    // Needle tips, needles, twigs and branches.
    obstacles: [
      createRush({ diameterMm: 0.6, q: 1.3, power: 2.4, levelDb: -19 }),
      createRush({ diameterMm: 1.4, q: 2.2, power: 2.1, levelDb: -3 }),
      createRush({ diameterMm: 3.8, q: 1.6, power: 2.4, levelDb: 0 }),
      createRush({ diameterMm: 11, power: 3.2, levelDb: -6 }),
    ],
    turbulence: { eddySec: 8, intensity: 0.08 },
    crossingSec: 1.2,
  },
  distantObstacles: [
    createRush({ diameterMm: 2.2, power: 2, levelDb: -7 }),
    createRush({ diameterMm: 0.09, q: 0.5, power: 2, levelDb: -25 }),
  ],
  bedSec: 32.4,
  gusts: [
    { seconds: 7.5, peakSpeed: 1.2 },
    { seconds: 8.5, peakSpeed: 1.38 },
    { seconds: 9.5, peakSpeed: 1.28 },
  ],
  gap: { minSec: -5, maxSec: 8 },
  overBedDb: 2,
});

export const aspenLeaves = createWindRecipe({
  id: 'aspen-leaves',
  terrain: {
    // Leaves, petioles and twigs.
    obstacles: [
      createRustle({ fluttersPerSec: 170, flutterHz: [6, 12], bladeHz: [1200, 7000], levelDb: -3 }),
      createRush({ diameterMm: 0.8, power: 1.6, levelDb: -7 }),
      createRush({ diameterMm: 3.2, q: 1.5, power: 1.8, levelDb: -10 }),
    ],
    turbulence: { eddySec: 8, intensity: 0.05 },
    crossingSec: 2,
  },
  distantObstacles: [
    createRush({ diameterMm: 0.6, power: 2, levelDb: -1 }),
    createRush({ diameterMm: 0.09, q: 0.5, power: 2, levelDb: -5 }),
    createRush({ diameterMm: 13, power: 2, levelDb: -3 }),
  ],
  bedSec: 33.4,
  gusts: [
    { seconds: 7.2, peakSpeed: 1.3 },
    { seconds: 8.1, peakSpeed: 1.35 },
    { seconds: 9.2, peakSpeed: 1.45 },
  ],
  gap: { minSec: -4, maxSec: 6 },
  overBedDb: -2.7,
});
