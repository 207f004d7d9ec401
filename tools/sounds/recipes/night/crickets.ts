import { OPEN_GROUND, type Space } from '../../kit/space';
import { createSteadySchedule } from '../../models/animals/callSchedule';
import { FIELD_CRICKET, TREE_CRICKET, TRILLING_CRICKET } from '../../models/animals/crickets';
import type { Recipe } from '../../recipe';
import { createHabitatBed } from '../habitat';
import { createTakesOverBed } from '../soloTakes';

const MEADOW: Space = { ...OPEN_GROUND, wetDb: -10 };

export const crickets: Recipe = {
  id: 'crickets',
  bed: createHabitatBed(32.9, {
    space: MEADOW,
    noiseFloorDb: -9,
    populations: [
      {
        species: [FIELD_CRICKET],
        count: 4,
        schedule: createSteadySchedule([0.42, 0.75], 0.06),
        distanceM: [5, 16],
        directions: [-0.8, 0.8],
        levelDb: 0,
      },
      {
        species: [FIELD_CRICKET],
        count: 24,
        schedule: createSteadySchedule([0.33, 0.6], 0.06),
        distanceM: [20, 60],
        levelDb: -7,
      },
      {
        species: [TREE_CRICKET],
        count: 5,
        schedule: createSteadySchedule([0.45, 0.6], 0.02),
        distanceM: [18, 60],
        levelDb: -10,
      },
      {
        species: [TRILLING_CRICKET],
        count: 6,
        schedule: createSteadySchedule([2.5, 3], 0.05),
        distanceM: [40, 60],
        levelDb: -19,
      },
    ],
  }),
  takes: createTakesOverBed({
    space: MEADOW,
    gap: { minSec: -1, maxSec: 9 },
    overBedDb: -4,
    solos: [
      {
        species: FIELD_CRICKET,
        direction: 0.75,
        distanceM: 6,
        bout: { callCount: 9, periodSec: 0.52 },
      },
      {
        species: FIELD_CRICKET,
        direction: -0.8,
        distanceM: 6,
        bout: { callCount: 6, periodSec: 0.66 },
      },
      {
        species: FIELD_CRICKET,
        direction: 0.2,
        distanceM: 8,
        bout: { callCount: 11, periodSec: 0.39 },
      },
      {
        species: TREE_CRICKET,
        direction: -0.5,
        distanceM: 9,
        bout: { callCount: 9, periodSec: 0.5 },
      },
      {
        species: TREE_CRICKET,
        direction: 0.55,
        distanceM: 12,
        bout: { callCount: 7, periodSec: 0.56 },
      },
    ],
  }),
};
