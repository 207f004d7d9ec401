import { inSpace, type Space } from '../../kit/space';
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

const RIFFLE = {
  gurgles: { levelDb: -7, source: createGurgleSource({ radiusMm: 3.2, gurglesPerSec: 6 }) },
  largeBubbles: {
    levelDb: -15,
    source: createBubbleSource({ ...LARGE_BUBBLES, burstsPerSec: 60 }),
  },
  mediumBubbles: {
    levelDb: 0,
    source: createBubbleSource({ ...MEDIUM_BUBBLES, burstsPerSec: 300 }),
  },
  smallBubbles: {
    levelDb: -6,
    source: createBubbleSource({ ...SMALL_BUBBLES, burstsPerSec: 400 }),
  },
  upstream: {
    levelDb: -3,
    source: createWhitewaterSource({ lowHz: 550, highHz: 4000, turbulenceDb: 2 }),
  },
};

const SPILL_OVER_STONE: WaveStages = {
  gurgles: {
    timesSec: [0, 0.15, 0.9],
    levelDb: 0,
    source: createGurgleSource({ radiusMm: 4.2, gurglesPerSec: 14 }),
  },
  bubbles: {
    timesSec: [0, 0.25, 0.9],
    levelDb: -2,
    source: createBubbleSource({ ...MEDIUM_BUBBLES, meanRise: 0.15, rangeDb: 8, burstsPerSec: 50 }),
  },
};

const TRICKLE: WaveStages = {
  gurgles: {
    timesSec: [0, 0.3, 0.9],
    levelDb: -1,
    source: createGurgleSource({ radiusMm: 2.2, gurglesPerSec: 20 }),
  },
  spray: {
    timesSec: [0, 0.3, 0.9],
    levelDb: -9,
    source: createBubbleSource({ ...SMALL_BUBBLES, rangeDb: 8, burstsPerSec: 50 }),
  },
};

const SURGES: WaveSet = {
  variants: [SPILL_OVER_STONE, TRICKLE],
  height: [0.7, 1.3],
  peelSec: [0, 0.1],
};

const OPEN_BANKS: Space = { ...NEARBY_ROCKS, wetDb: -13 };

export const brook: Recipe = {
  id: 'brook',
  bed: {
    seconds: 33.3,
    render: (random, seconds) =>
      inSpace(random, renderSteadyFlow(random, seconds, RIFFLE), OPEN_BANKS),
  },
  takes: {
    ...createWaveTakes(SURGES, 14, OPEN_BANKS),
    gap: { minSec: 0.2, maxSec: 3.4 },
    overBedDb: -7,
  },
};
