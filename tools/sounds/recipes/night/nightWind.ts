import { createRush, createWhistle } from '../../models/wind';
import { createWindRecipe } from '../windRecipe';

export const nightWind = createWindRecipe({
  id: 'night-wind',
  terrain: {
    // Shrubs, stalks and grass, then the wires of a fence.
    obstacles: [
      createRush({ diameterMm: 13, power: 2.8, levelDb: 1 }),
      createRush({ diameterMm: 4.6, q: 2, power: 1.8, levelDb: -1 }),
      createRush({ diameterMm: 0.5, q: 0.5, power: 2.2, levelDb: -21 }),
      createWhistle({ diameterMm: 4.4, onset: 0.6, levelDb: -5 }),
      createWhistle({ diameterMm: 3.4, onset: 0.7, levelDb: -8 }),
      createWhistle({ diameterMm: 1.7, onset: 0.78, levelDb: -9 }),
      createWhistle({ diameterMm: 1.15, onset: 1, levelDb: -16 }),
    ],
    turbulence: { eddySec: 8, intensity: 0.05 },
    crossingSec: 0.7,
  },
  distantObstacles: [
    createRush({ diameterMm: 1.2, q: 0.5, power: 2, levelDb: -16 }),
    createRush({ diameterMm: 0.2, q: 0.5, power: 2, levelDb: -33 }),
  ],
  bedSec: 31.9,
  gusts: [
    { seconds: 7.4, peakSpeed: 1.4 },
    { seconds: 8.7, peakSpeed: 1.25 },
    { seconds: 9.9, peakSpeed: 1.33 },
  ],
  gap: { minSec: -2.5, maxSec: 8 },
  overBedDb: 2,
});
