import { inSpace, WOODLAND } from '../../kit/space';
import {
  createBubbleSource,
  IMPACT_BUBBLES,
  MEDIUM_BUBBLES,
  SMALL_BUBBLES,
} from '../../models/water/bubbles';
import { renderSteadyFlow } from '../../models/water/flow';
import { createWhitewaterSource } from '../../models/water/whitewater';
import type { Recipe } from '../../recipe';

const PLUNGE_POOL = {
  bubblePlume: {
    levelDb: -7,
    source: createWhitewaterSource({ lowHz: 160, highHz: 350, turbulenceDb: 2.5 }),
  },
  whitewater: {
    levelDb: 0,
    source: createWhitewaterSource({ lowHz: 600, highHz: 2500, turbulenceDb: 1.5 }),
  },
  impacts: {
    levelDb: -11,
    source: createBubbleSource({ ...IMPACT_BUBBLES, radiusMm: 1.6, rangeDb: 10, burstsPerSec: 70 }),
  },
  upwelling: {
    levelDb: -1,
    source: createBubbleSource({
      ...MEDIUM_BUBBLES,
      radiusMm: 2.3,
      spreadOctaves: 1.3,
      rangeDb: 16,
      burstsPerSec: 1600,
    }),
  },
  spray: {
    levelDb: -14,
    source: createBubbleSource({ ...SMALL_BUBBLES, rangeDb: 16, burstsPerSec: 900 }),
  },
};

export const waterfall: Recipe = {
  id: 'waterfall',
  bed: {
    seconds: 34.3,
    render: (random, seconds) =>
      inSpace(random, renderSteadyFlow(random, seconds, PLUNGE_POOL), WOODLAND),
  },
};
