import { WOODLAND } from '../../kit/space';
import { BLACKBIRD } from '../../models/animals/blackbird';
import { CUCKOO } from '../../models/animals/cuckoo';
import { CALLING_WOODPECKER, DRUMMING_WOODPECKER } from '../../models/animals/woodpecker';
import type { Recipe } from '../../recipe';
import { createStandaloneTakes, type Solo } from '../soloTakes';

const BLACKBIRD_PHRASE_COUNT = 17;

export const songbird: Recipe = {
  id: 'songbird',
  takes: createStandaloneTakes({
    space: { ...WOODLAND, decaySec: 1.4, trebleDecaySec: 0.9, wetDb: -3 },
    noiseFloorDb: -26,
    gap: { minSec: -0.4, maxSec: 1.4 },
    solos: Array.from({ length: BLACKBIRD_PHRASE_COUNT }, (_, index) => ({
      species: BLACKBIRD,
      direction: -0.15,
      distanceM: 14 + index / 3,
    })),
  }),
};

const NEAR_DRUMMER: Solo = {
  species: DRUMMING_WOODPECKER,
  traitSeed: 'near trunk',
  direction: -0.3,
  distanceM: 26,
};
const MIDDLE_DRUMMER: Solo = {
  species: DRUMMING_WOODPECKER,
  traitSeed: 'middle trunk',
  direction: 0.45,
  distanceM: 34,
};
const FAR_DRUMMER: Solo = {
  species: DRUMMING_WOODPECKER,
  traitSeed: 'far trunk',
  direction: 0.8,
  distanceM: 90,
};
const MATE: Solo = { species: CALLING_WOODPECKER, direction: -0.7, distanceM: 130 };

export const woodpecker: Recipe = {
  id: 'woodpecker',
  peakCeilingDb: -5,
  takes: createStandaloneTakes({
    space: { ...WOODLAND, wetDb: -6 },
    noiseFloorDb: -26,
    gap: { minSec: 0.5, maxSec: 3.5 },
    solos: [NEAR_DRUMMER, MIDDLE_DRUMMER].flatMap((drummer) => [
      drummer,
      drummer,
      { ...drummer, reply: { ...FAR_DRUMMER, delaySec: 1.4 } },
      { ...drummer, reply: { ...FAR_DRUMMER, delaySec: 2.1 } },
      { ...drummer, reply: { ...MATE, delaySec: 1.2, bout: { callCount: 2, periodSec: 0.9 } } },
      { ...drummer, reply: { ...MATE, delaySec: 1.5, bout: { callCount: 3, periodSec: 0.75 } } },
    ]),
  }),
};

const NEAR_CUCKOO: Solo = {
  species: CUCKOO,
  traitSeed: 'near cuckoo',
  direction: 0.3,
  distanceM: 42,
};
const FAR_CUCKOO: Solo = {
  species: CUCKOO,
  traitSeed: 'far cuckoo',
  direction: -0.65,
  distanceM: 64,
};

export const cuckoo: Recipe = {
  id: 'cuckoo',
  takes: createStandaloneTakes({
    space: { ...WOODLAND, wetDb: -10 },
    noiseFloorDb: -32,
    gap: { minSec: 1, maxSec: 6 },
    solos: [...new Array<Solo>(6).fill(NEAR_CUCKOO), ...new Array<Solo>(3).fill(FAR_CUCKOO)],
  }),
};
