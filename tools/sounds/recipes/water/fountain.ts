import { inSpace, type Space } from '../../kit/space';
import {
  createBubbleSource,
  IMPACT_BUBBLES,
  MEDIUM_BUBBLES,
  SMALL_BUBBLES,
} from '../../models/water/bubbles';
import { renderSteadyFlow } from '../../models/water/flow';
import { createSplashSource } from '../../models/water/splashes';
import { createWhitewaterSource } from '../../models/water/whitewater';
import type { Recipe } from '../../recipe';

const FALLING_JET = {
  impacts: {
    levelDb: -2,
    source: createBubbleSource({
      ...IMPACT_BUBBLES,
      radiusMm: 0.8,
      meanGrainCount: 70,
      meanDelaySec: 0.007,
      rangeDb: 8,
      burstsPerSec: 16,
    }),
  },
  drops: {
    levelDb: -6,
    source: createSplashSource({
      radiusMm: 1.2,
      burstsPerSec: 45,
      meanGrainCount: 4,
      meanDelaySec: 0.02,
      rangeDb: 12,
    }),
  },
  bubbles: {
    levelDb: 0,
    source: createBubbleSource({ ...MEDIUM_BUBBLES, radiusMm: 1.7, burstsPerSec: 600 }),
  },
  spray: {
    levelDb: -6,
    source: createBubbleSource({ ...SMALL_BUBBLES, rangeDb: 18, burstsPerSec: 300 }),
  },
  foam: {
    levelDb: 0,
    source: createWhitewaterSource({ lowHz: 550, highHz: 4500, turbulenceDb: 2 }),
  },
};

const STONE_BASIN: Space = {
  decaySec: 0.6,
  trebleDecaySec: 0.4,
  firstEchoSec: 0.005,
  echoesPerSec: 3000,
  wetDb: -10,
};

export const fountain: Recipe = {
  id: 'fountain',
  bed: {
    seconds: 32.8,
    render: (random, seconds) =>
      inSpace(random, renderSteadyFlow(random, seconds, FALLING_JET), STONE_BASIN),
  },
};
