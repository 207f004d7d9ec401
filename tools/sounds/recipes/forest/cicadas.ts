import { WOODLAND, type Space } from '../../kit/space';
import { createSteadySchedule } from '../../models/animals/callSchedule';
import { ASH_CICADA, COMMON_CICADA } from '../../models/animals/cicadas';
import type { Recipe } from '../../recipe';
import { createHabitatBed } from '../habitat';
import { createTakesOverBed } from '../soloTakes';

const GROVE: Space = { ...WOODLAND, decaySec: 0.8, trebleDecaySec: 0.5 };

export const cicadas: Recipe = {
  id: 'cicadas',
  bed: createHabitatBed(34.4, {
    space: GROVE,
    noiseFloorDb: -7,
    populations: [
      {
        species: [ASH_CICADA],
        count: 2,
        schedule: createSteadySchedule([0.17, 0.23], 0.04),
        distanceM: [8, 24],
        directions: [-0.8, 0.8],
        levelDb: 0,
      },
      {
        species: [ASH_CICADA],
        count: 8,
        schedule: createSteadySchedule([0.16, 0.24], 0.03),
        distanceM: [30, 60],
        levelDb: -11,
      },
      {
        species: [COMMON_CICADA],
        count: 10,
        schedule: createSteadySchedule([6.5, 8], 0.05),
        distanceM: [40, 60],
        levelDb: -9,
      },
    ],
  }),
  takes: createTakesOverBed({
    space: GROVE,
    gap: { minSec: -3.5, maxSec: 5 },
    overBedDb: 3,
    // One cicada's buzz triggers its neighbor's, so each swell moves across the stereo field.
    solos: [
      {
        species: COMMON_CICADA,
        direction: -0.7,
        distanceM: 11,
        reply: { species: COMMON_CICADA, direction: 0.1, distanceM: 14, delaySec: 1.2 },
      },
      {
        species: COMMON_CICADA,
        direction: 0.25,
        distanceM: 10,
        reply: { species: COMMON_CICADA, direction: -0.5, distanceM: 16, delaySec: 1.9 },
      },
      {
        species: COMMON_CICADA,
        direction: -0.1,
        distanceM: 18,
        reply: { species: COMMON_CICADA, direction: 0.7, distanceM: 13, delaySec: 1.6 },
      },
    ],
  }),
};
