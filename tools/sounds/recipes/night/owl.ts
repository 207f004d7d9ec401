import { WOODLAND } from '../../kit/space';
import { createMaleTawnyOwl, FEMALE_TAWNY_OWL } from '../../models/animals/owl';
import type { Recipe } from '../../recipe';
import { QUIET_WOOD } from '../habitat';
import { createStandaloneTakes, type Solo } from '../soloTakes';

const NEAR_MALE: Solo = { species: createMaleTawnyOwl(870), direction: -0.3, distanceM: 24 };
const RIVAL_MALE: Solo = { species: createMaleTawnyOwl(790), direction: 0.6, distanceM: 36 };
const FEMALE: Solo = { species: FEMALE_TAWNY_OWL, direction: 0.75, distanceM: 160 };

export const owl: Recipe = {
  id: 'owl',
  takes: createStandaloneTakes({
    space: { ...WOODLAND, decaySec: 1.1, wetDb: -6 },
    ambience: QUIET_WOOD,
    ambienceDb: -32,
    tailSec: [1.2, 1.4],
    gap: { minSec: 0.5, maxSec: 3.5 },
    solos: [
      ...new Array<Solo>(4).fill(NEAR_MALE),
      ...new Array<Solo>(2).fill(RIVAL_MALE),
      { ...RIVAL_MALE, reply: { ...FEMALE, delaySec: 1.5 } },
      { ...NEAR_MALE, reply: { ...FEMALE, delaySec: 1.3 } },
    ],
  }),
};
