import { WOODLAND } from '../../kit/space';
import { createMaleTawnyOwl, FEMALE_TAWNY_OWL } from '../../models/animals/owl';
import type { Recipe } from '../../recipe';
import { createStandaloneTakes, type Solo } from '../soloTakes';

const NEAR_MALE: Solo = { species: createMaleTawnyOwl(840), direction: -0.3, distanceM: 24 };
const RIVAL_MALE: Solo = { species: createMaleTawnyOwl(760), direction: 0.6, distanceM: 36 };
const FEMALE: Solo = { species: FEMALE_TAWNY_OWL, direction: 0.75, distanceM: 160 };

export const owl: Recipe = {
  id: 'owl',
  takes: createStandaloneTakes({
    space: { ...WOODLAND, decaySec: 1.5, wetDb: -7 },
    noiseFloorDb: -36,
    gap: { minSec: 1, maxSec: 5 },
    solos: [
      ...new Array<Solo>(4).fill(NEAR_MALE),
      ...new Array<Solo>(3).fill(RIVAL_MALE),
      { ...NEAR_MALE, reply: { ...FEMALE, delaySec: 1.3 } },
    ],
  }),
};
