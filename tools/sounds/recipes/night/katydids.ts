import { WOODLAND, type Space } from '../../kit/space';
import { createBeatSchedule, createSteadySchedule } from '../../models/animals/callSchedule';
import { TREE_CRICKET, TRILLING_CRICKET } from '../../models/animals/crickets';
import { KATYDID } from '../../models/animals/katydid';
import type { Recipe } from '../../recipe';
import { createHabitatBed } from '../habitat';
import { createTakesOverBed } from '../soloTakes';

const CANOPY: Space = { ...WOODLAND, decaySec: 1.1, wetDb: -6 };
const BEAT = { periodSec: 1.25, jitterSec: 0.025 };

export const katydids: Recipe = {
  id: 'katydids',
  bed: createHabitatBed(34.9, {
    space: CANOPY,
    noiseFloorDb: -9,
    populations: [
      {
        species: [KATYDID],
        count: 2,
        schedule: createBeatSchedule({ ...BEAT, phase: 0 }),
        distanceM: [9, 35],
        directions: [-0.9, -0.2],
        levelDb: -2.5,
      },
      {
        species: [KATYDID],
        count: 2,
        schedule: createBeatSchedule({ ...BEAT, phase: 0.48 }),
        distanceM: [11, 40],
        directions: [0.2, 0.9],
        levelDb: -3.5,
      },
      {
        species: [KATYDID],
        count: 14,
        schedule: createSteadySchedule([0.95, 1.3], 0.05),
        distanceM: [40, 90],
        levelDb: -10,
      },
      {
        species: [TREE_CRICKET],
        count: 4,
        schedule: createSteadySchedule([0.4, 0.5], 0.03),
        distanceM: [20, 50],
        levelDb: -13,
      },
      {
        species: [TRILLING_CRICKET],
        count: 6,
        schedule: createSteadySchedule([2.5, 3], 0.05),
        distanceM: [20, 50],
        levelDb: -15,
      },
    ],
  }),
  takes: createTakesOverBed({
    space: CANOPY,
    gap: { minSec: 1, maxSec: 9 },
    overBedDb: -4,
    solos: [
      { species: KATYDID, direction: 0.05, distanceM: 11, bout: { callCount: 4, periodSec: 1.1 } },
      { species: KATYDID, direction: -0.9, distanceM: 14, bout: { callCount: 5, periodSec: 1.02 } },
      { species: KATYDID, direction: 0.9, distanceM: 12, bout: { callCount: 3, periodSec: 1.35 } },
      { species: KATYDID, direction: -0.2, distanceM: 17, bout: { callCount: 4, periodSec: 1.18 } },
    ],
  }),
};
