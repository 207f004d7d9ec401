import { OPEN_GROUND, type Space } from '../../kit/space';
import { createBoutSchedule, createSteadySchedule } from '../../models/animals/callSchedule';
import { LEOPARD_FROG, SPRING_PEEPER, TREE_FROG } from '../../models/animals/frogs';
import type { Recipe } from '../../recipe';
import { createHabitatBed } from '../habitat';
import { createTakesOverBed } from '../soloTakes';

const POND: Space = { ...OPEN_GROUND, decaySec: 0.9, echoesPerSec: 1500, wetDb: -8 };
const BOUT_SCHEDULE = createBoutSchedule({
  periodSec: [0.8, 1.15],
  callCount: [5, 14],
  pauseSec: [1, 4],
});

export const frogPond: Recipe = {
  id: 'frog-pond',
  peakCeilingDb: -7,
  bed: createHabitatBed(33.9, {
    space: POND,
    noiseFloorDb: -13,
    populations: [
      { species: [TREE_FROG], count: 9, schedule: BOUT_SCHEDULE, distanceM: [28, 60], levelDb: 0 },
      {
        species: [LEOPARD_FROG],
        count: 6,
        schedule: createSteadySchedule([2.5, 4], 0.15),
        distanceM: [30, 50],
        levelDb: -5,
      },
      {
        species: [SPRING_PEEPER],
        count: 7,
        schedule: BOUT_SCHEDULE,
        distanceM: [30, 80],
        levelDb: -4,
      },
    ],
  }),
  takes: createTakesOverBed({
    space: POND,
    gap: { minSec: -1.5, maxSec: 3.5 },
    overBedDb: 4,
    solos: [
      {
        species: TREE_FROG,
        direction: -0.6,
        distanceM: 10,
        bout: { callCount: 5, periodSec: 0.78 },
      },
      {
        species: TREE_FROG,
        direction: 0.55,
        distanceM: 10,
        bout: { callCount: 4, periodSec: 0.85 },
      },
      { species: TREE_FROG, direction: 0, distanceM: 13, bout: { callCount: 4, periodSec: 0.7 } },
      {
        species: LEOPARD_FROG,
        direction: 0.35,
        distanceM: 13,
        bout: { callCount: 2, periodSec: 1.2 },
      },
      {
        species: LEOPARD_FROG,
        direction: -0.2,
        distanceM: 16,
        bout: { callCount: 2, periodSec: 1.5 },
      },
      { species: LEOPARD_FROG, direction: -0.65, distanceM: 16 },
      {
        species: SPRING_PEEPER,
        direction: 0.75,
        distanceM: 13,
        bout: { callCount: 4, periodSec: 0.85 },
      },
      {
        species: SPRING_PEEPER,
        direction: -0.3,
        distanceM: 15,
        bout: { callCount: 4, periodSec: 0.72 },
      },
    ],
  }),
};
