import { WOODLAND } from '../../kit/space';
import { BLACKBIRD } from '../../models/animals/blackbird';
import { createSteadySchedule } from '../../models/animals/callSchedule';
import { CUCKOO } from '../../models/animals/cuckoo';
import { CHAFFINCH, CHIFFCHAFF, ROBIN } from '../../models/animals/passerines';
import { CALLING_WOODPECKER, DRUMMING_WOODPECKER } from '../../models/animals/woodpecker';
import type { Recipe } from '../../recipe';
import { QUIET_WOOD, type Habitat } from '../habitat';
import { createStandaloneTakes, CROSSFADE_GAP, type Solo } from '../soloTakes';

const SPRING_WOOD: Habitat = {
  space: WOODLAND,
  noiseFloorDb: 7,
  populations: [
    {
      species: [ROBIN, CHIFFCHAFF, CHAFFINCH],
      count: 3,
      schedule: createSteadySchedule([5, 8], 0.1),
      distanceM: [80, 120],
      levelDb: 0,
    },
  ],
};

const BLACKBIRD_PHRASE_COUNT = 11;

export const songbird: Recipe = {
  id: 'songbird',
  takes: createStandaloneTakes({
    space: { ...WOODLAND, decaySec: 1.4, trebleDecaySec: 0.9, wetDb: -3 },
    ambience: SPRING_WOOD,
    ambienceDb: -22,
    tailSec: [2.6, 3.6],
    gap: CROSSFADE_GAP,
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
    space: { ...WOODLAND, decaySec: 1.3, wetDb: -8 },
    ambience: SPRING_WOOD,
    ambienceDb: -24,
    tailSec: [3.4, 4.8],
    gap: CROSSFADE_GAP,
    solos: [NEAR_DRUMMER, MIDDLE_DRUMMER].flatMap((drummer) => [
      drummer,
      drummer,
      { ...drummer, reply: { ...FAR_DRUMMER, delaySec: 1.4 } },
      { ...drummer, reply: { ...FAR_DRUMMER, delaySec: 2.1 } },
      { ...drummer, reply: { ...MATE, delaySec: 1.2, bout: { callCount: 2, periodSec: 0.9 } } },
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
    ambience: QUIET_WOOD,
    ambienceDb: -31,
    tailSec: [1.4, 1.6],
    gap: { minSec: 1, maxSec: 5 },
    solos: [...new Array<Solo>(5).fill(NEAR_CUCKOO), ...new Array<Solo>(2).fill(FAR_CUCKOO)],
  }),
};
