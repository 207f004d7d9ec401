import { createRustle } from '../../models/rustle';
import { createRush } from '../../models/wind';
import { createWindRecipe } from '../windRecipe';

export const windInPines = createWindRecipe({
  id: 'wind-in-pines',
  terrain: {
    obstacles: [
      createRush({ diameterMm: 1.7, q: 3, power: 2, levelDb: -3.5 }),
      createRush({ diameterMm: 3.8, q: 2.2, power: 2.2, levelDb: 0 }),
      createRush({ diameterMm: 11, power: 3, levelDb: -7 }),
      createRush({ diameterMm: 0.7, power: 2.6, levelDb: -18 }),
    ],
    turbulence: { eddySec: 8, intensity: 0.08 },
    crossingSec: 1.2,
  },
  distantObstacles: [
    createRush({ diameterMm: 2.2, power: 2, levelDb: -6 }),
    createRush({ diameterMm: 0.11, q: 0.5, power: 2, levelDb: -25 }),
  ],
  bedSec: 32.4,
  gusts: [
    { seconds: 7.4, peakSpeed: 1.2 },
    { seconds: 8.5, peakSpeed: 1.42 },
    { seconds: 9.6, peakSpeed: 1.28 },
  ],
  gap: { minSec: -3, maxSec: 9 },
  overBedDb: 2,
});

export const aspenLeaves = createWindRecipe({
  id: 'aspen-leaves',
  terrain: {
    obstacles: [
      createRustle({ fluttersPerSec: 260, flutterHz: [6, 12], bladeHz: [1200, 7000], levelDb: -3 }),
      createRush({ diameterMm: 0.8, power: 1.6, levelDb: -6 }),
      createRush({ diameterMm: 3.2, q: 1.5, power: 1.6, levelDb: -10 }),
    ],
    turbulence: { eddySec: 8, intensity: 0.05 },
    crossingSec: 1.5,
  },
  distantObstacles: [
    createRush({ diameterMm: 0.6, power: 2, levelDb: -1.5 }),
    createRush({ diameterMm: 0.09, q: 0.5, power: 2, levelDb: -4 }),
    createRush({ diameterMm: 13, power: 2, levelDb: -5 }),
  ],
  bedSec: 33.4,
  gusts: [
    { seconds: 6.9, peakSpeed: 1.35 },
    { seconds: 8.2, peakSpeed: 1.25 },
    { seconds: 9.4, peakSpeed: 1.3 },
  ],
  gap: { minSec: -3, maxSec: 7 },
  overBedDb: -3,
});
