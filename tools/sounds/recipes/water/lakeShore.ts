import { inSpace } from '../../kit/space';
import {
  createBubbleSource,
  IMPACT_BUBBLES,
  MEDIUM_BUBBLES,
  SMALL_BUBBLES,
} from '../../models/water/bubbles';
import { renderSteadyFlow } from '../../models/water/flow';
import { createGurgleSource } from '../../models/water/gurgles';
import { NEARBY_ROCKS } from '../../models/water/spaces';
import { createSplashSource } from '../../models/water/splashes';
import type { WaveStages } from '../../models/water/wave';
import { createWaveTakes, type WaveSet } from '../../models/water/waveSets';
import { createWhitewaterSource } from '../../models/water/whitewater';
import type { Recipe } from '../../recipe';

const WATERLINE = {
  openWater: {
    levelDb: -1,
    source: createWhitewaterSource({ lowHz: 110, highHz: 1500, turbulenceDb: 3 }),
  },
  gurgles: { levelDb: -5, source: createGurgleSource({ radiusMm: 6, gurglesPerSec: 7 }) },
  ripples: {
    levelDb: -2,
    source: createBubbleSource({
      ...MEDIUM_BUBBLES,
      meanGrainCount: 14,
      meanDelaySec: 0.06,
      rangeDb: 10,
      burstsPerSec: 22,
    }),
  },
  smallBubbles: {
    levelDb: -13,
    source: createBubbleSource({ ...SMALL_BUBBLES, rangeDb: 16, burstsPerSec: 90 }),
  },
};

/** A ripple runs up a sloping rock and drains off it. */
const LAPPING: WaveStages = {
  runUp: {
    timesSec: [0, 0.4, 1.3],
    levelDb: -4,
    endSizeRatio: 0.5,
    source: createWhitewaterSource({ lowHz: 220, highHz: 2500, turbulenceDb: 4 }),
  },
  bubbles: {
    timesSec: [0.1, 0.45, 1.3],
    levelDb: -3,
    endSizeRatio: 0.6,
    source: createBubbleSource({
      ...MEDIUM_BUBBLES,
      radiusMm: 2.8,
      rangeDb: 14,
      burstsPerSec: 170,
    }),
  },
  runoff: {
    timesSec: [0.4, 0.7, 1.45],
    levelDb: -14,
    source: createSplashSource({
      radiusMm: 1.3,
      burstsPerSec: 25,
      meanGrainCount: 2,
      meanDelaySec: 0.03,
      rangeDb: 8,
    }),
  },
};

/** A ripple seals a gap between rocks, and the trapped air escapes as large bubbles. */
const GULPING: WaveStages = {
  ...LAPPING,
  cavity: {
    timesSec: [0.25, 0.4, 1.2],
    levelDb: -2,
    source: createGurgleSource({ radiusMm: 9, gurglesPerSec: 14 }),
  },
};

/** A ripple hits a steep rock face. */
const SLAPPING: WaveStages = {
  ...LAPPING,
  impact: {
    timesSec: [0.3, 0.33, 0.55],
    levelDb: 1,
    source: createBubbleSource({ ...IMPACT_BUBBLES, radiusMm: 1.6, rangeDb: 6, burstsPerSec: 90 }),
  },
  cavity: {
    timesSec: [0.3, 0.4, 1],
    levelDb: -5,
    source: createGurgleSource({ radiusMm: 6.5, gurglesPerSec: 18 }),
  },
};

const RIPPLES: WaveSet = {
  variants: [GULPING, SLAPPING, LAPPING],
  height: [0.6, 1.3],
  peelSec: [0.03, 0.2],
};

export const lakeShore: Recipe = {
  id: 'lake-shore',
  bed: {
    seconds: 33.8,
    render: (random, seconds) =>
      inSpace(random, renderSteadyFlow(random, seconds, WATERLINE), NEARBY_ROCKS),
  },
  takes: {
    ...createWaveTakes(RIPPLES, 16, NEARBY_ROCKS),
    gap: { minSec: -0.7, maxSec: 1.5 },
    overBedDb: 8,
  },
  peakCeilingDb: -5,
};
