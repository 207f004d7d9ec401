import { inSpace, OPEN_GROUND } from '../../kit/space';
import {
  createBubbleSource,
  LARGE_BUBBLES,
  MEDIUM_BUBBLES,
  SMALL_BUBBLES,
} from '../../models/water/bubbles';
import { renderSteadyFlow } from '../../models/water/flow';
import { createGurgleSource } from '../../models/water/gurgles';
import { NEARBY_ROCKS } from '../../models/water/spaces';
import type { WaveStages } from '../../models/water/wave';
import { createWaveTakes, type WaveSet } from '../../models/water/waveSets';
import { createWhitewaterSource } from '../../models/water/whitewater';
import type { Recipe } from '../../recipe';

const CURRENT = {
  midstream: {
    levelDb: 0,
    source: createWhitewaterSource({ lowHz: 400, highHz: 2500, turbulenceDb: 2 }),
  },
  gurgles: { levelDb: -12, source: createGurgleSource({ radiusMm: 6, gurglesPerSec: 10 }) },
  largeBubbles: {
    levelDb: -11,
    source: createBubbleSource({ ...LARGE_BUBBLES, burstsPerSec: 120 }),
  },
  mediumBubbles: {
    levelDb: -1,
    source: createBubbleSource({ ...MEDIUM_BUBBLES, radiusMm: 2.3, burstsPerSec: 550 }),
  },
  smallBubbles: {
    levelDb: -7,
    source: createBubbleSource({ ...SMALL_BUBBLES, burstsPerSec: 300 }),
  },
};

const BANK_EDDY: WaveStages = {
  gurgles: {
    timesSec: [0, 0.3, 1.1],
    levelDb: 0,
    source: createGurgleSource({ radiusMm: 8, gurglesPerSec: 14 }),
  },
  upwelling: {
    timesSec: [0.1, 0.5, 1.1],
    levelDb: -3,
    source: createBubbleSource({ ...MEDIUM_BUBBLES, radiusMm: 2.8, rangeDb: 10, burstsPerSec: 80 }),
  },
};

const EDDIES: WaveSet = { variants: [BANK_EDDY], height: [0.7, 1.3], peelSec: [0, 0.2] };

export const river: Recipe = {
  id: 'river',
  bed: {
    seconds: 31.8,
    render: (random, seconds) =>
      inSpace(random, renderSteadyFlow(random, seconds, CURRENT), OPEN_GROUND),
  },
  takes: {
    ...createWaveTakes(EDDIES, 10, NEARBY_ROCKS),
    gap: { minSec: 0.4, maxSec: 4.5 },
    overBedDb: -7,
  },
};
