import { WOODLAND } from '../../kit/space';
import { BLACKBIRD } from '../../models/animals/blackbird';
import { createTurnSchedule } from '../../models/animals/callSchedule';
import {
  CHAFFINCH,
  CHIFFCHAFF,
  GREAT_TIT,
  ROBIN,
  SONG_THRUSH,
  WILLOW_WARBLER,
  WREN,
} from '../../models/animals/passerines';
import { WOOD_PIGEON } from '../../models/animals/pigeon';
import type { Recipe } from '../../recipe';
import { createHabitatBed } from '../habitat';
import { createTakesOverBed } from '../soloTakes';

export const dawnBirds: Recipe = {
  id: 'dawn-birds',
  bed: createHabitatBed(31.4, {
    space: { ...WOODLAND, trebleDecaySec: 0.9, wetDb: -4 },
    noiseFloorDb: -20,
    populations: [
      // An improvised phrase would mark the loop, so these are dense enough to mask each other.
      {
        species: [BLACKBIRD, ROBIN, BLACKBIRD, SONG_THRUSH],
        count: 12,
        schedule: createTurnSchedule(5.2),
        distanceM: [110, 140],
        levelDb: -9,
      },
      // These repeat one song several times per loop, so no single song marks it.
      {
        species: [WILLOW_WARBLER, CHAFFINCH, WREN, CHIFFCHAFF, GREAT_TIT],
        count: 12,
        schedule: createTurnSchedule(7.8),
        distanceM: [65, 115],
        levelDb: 0,
      },
      {
        species: [WOOD_PIGEON],
        count: 4,
        schedule: createTurnSchedule(4.5),
        distanceM: [150, 200],
        levelDb: -22,
      },
    ],
  }),
  takes: createTakesOverBed({
    space: { ...WOODLAND, decaySec: 1.05, wetDb: -3 },
    gap: { minSec: -1.2, maxSec: 6.5 },
    overBedDb: 7,
    solos: [
      { species: BLACKBIRD, direction: -0.35, distanceM: 25 },
      { species: BLACKBIRD, direction: -0.35, distanceM: 27 },
      { species: BLACKBIRD, direction: 0.65, distanceM: 40 },
      { species: ROBIN, traitSeed: 'robin', direction: 0.15, distanceM: 25 },
      { species: ROBIN, traitSeed: 'robin', direction: 0.15, distanceM: 28 },
      { species: SONG_THRUSH, direction: 0.75, distanceM: 30 },
      { species: WILLOW_WARBLER, direction: 0.5, distanceM: 23 },
      { species: CHAFFINCH, direction: -0.7, distanceM: 25 },
      { species: GREAT_TIT, direction: -0.85, distanceM: 38 },
      { species: WREN, direction: 0.35, distanceM: 34 },
      { species: CHIFFCHAFF, direction: -0.1, distanceM: 34 },
    ],
  }),
};
