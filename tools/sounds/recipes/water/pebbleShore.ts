import type { Range } from '../../kit/random';
import { atLevel, mix } from '../../kit/signal';
import {
  createBubbleSource,
  FOAM_BUBBLES,
  IMPACT_BUBBLES,
  MEDIUM_BUBBLES,
} from '../../models/water/bubbles';
import { renderSteadyFlow } from '../../models/water/flow';
import { createPebbleSource } from '../../models/water/pebbles';
import { renderWave, type Wave, type WaveStages } from '../../models/water/wave';
import { renderWaveTrain, type WaveSet } from '../../models/water/waveSets';
import { createWhitewaterSource } from '../../models/water/whitewater';
import type { Recipe } from '../../recipe';

const ROLLING = { meanGrainCount: 3, meanDelaySec: 0.05, rangeDb: 14 };

/** On a steep beach the wave breaks at the waterline, and its backwash drags the stones down. */
const SHORE_BREAK: WaveStages = {
  plume: {
    timesSec: [0.4, 0.9, 2.4],
    levelDb: -8,
    endSizeRatio: 0.6,
    source: createWhitewaterSource({ lowHz: 130, highHz: 900, turbulenceDb: 3.5 }),
  },
  whitewater: {
    timesSec: [0, 1, 3.3],
    levelDb: -1,
    endSizeRatio: 0.5,
    source: createWhitewaterSource({ lowHz: 350, highHz: 4000, turbulenceDb: 3 }),
  },
  impacts: {
    timesSec: [0.3, 0.9, 2],
    levelDb: -9,
    source: createBubbleSource({ ...IMPACT_BUBBLES, burstsPerSec: 120 }),
  },
  roller: {
    timesSec: [0.2, 1.1, 2.8],
    levelDb: -13,
    endSizeRatio: 0.6,
    source: createBubbleSource({ ...MEDIUM_BUBBLES, radiusMm: 3, rangeDb: 14, burstsPerSec: 700 }),
  },
  foam: {
    timesSec: [0.6, 1.5, 3.4],
    levelDb: -16,
    source: createBubbleSource({ ...FOAM_BUBBLES, burstsPerSec: 1500 }),
  },
  backwash: {
    timesSec: [1.4, 2.8, 4.3],
    levelDb: -5,
    source: createWhitewaterSource({ lowHz: 200, highHz: 1000, turbulenceDb: 2 }),
  },
  nearPebbles: {
    timesSec: [2.1, 2.7, 4.1],
    levelDb: -7,
    source: createPebbleSource({
      ...ROLLING,
      diameterMm: 33,
      meanGrainCount: 2,
      rangeDb: 4,
      burstsPerSec: 50,
    }),
  },
  pebbles: {
    timesSec: [1.9, 3, 4.3],
    levelDb: -8,
    endSizeRatio: 0.7,
    source: createPebbleSource({ ...ROLLING, diameterMm: 24, burstsPerSec: 400 }),
  },
};

const BREAKERS: Wave[] = [
  { stages: SHORE_BREAK, height: 1.3, directions: [0.9, -0.9], peelSec: 0.6 },
  { stages: SHORE_BREAK, height: 1.15, directions: [-0.9, 0.8], peelSec: 0.3 },
  { stages: SHORE_BREAK, height: 1, directions: [-0.6, 0.9], peelSec: 0.9 },
  { stages: SHORE_BREAK, height: 0.9, directions: [0.6, -0.9], peelSec: 0.2 },
  { stages: SHORE_BREAK, height: 0.8, directions: [1, -0.5], peelSec: 0.7 },
  { stages: SHORE_BREAK, height: 0.7, directions: [-1, 0.5], peelSec: 0.4 },
];

const DISTANT_BREAKER: WaveStages = {
  whitewater: {
    timesSec: [0, 0.8, 3.5],
    levelDb: 0,
    endSizeRatio: 0.6,
    source: createWhitewaterSource({ lowHz: 250, highHz: 1800, turbulenceDb: 2 }),
  },
  pebbles: {
    timesSec: [1.4, 2.6, 4],
    levelDb: -13,
    source: createPebbleSource({ ...ROLLING, diameterMm: 35, rangeDb: 4, burstsPerSec: 900 }),
  },
};
const DISTANT_BREAKERS: WaveSet = {
  variants: [DISTANT_BREAKER],
  height: [0.85, 1.1],
  peelSec: [0.3, 0.9],
};
const BREAKER_INTERVAL_SEC: Range = [1.1, 2.2];

const WATERLINE = {
  openSea: {
    levelDb: -4,
    source: createWhitewaterSource({ lowHz: 65, highHz: 400, turbulenceDb: 2 }),
  },
  drainage: {
    levelDb: -16,
    source: createBubbleSource({ ...MEDIUM_BUBBLES, rangeDb: 14, burstsPerSec: 200 }),
  },
  foam: { levelDb: -20, source: createBubbleSource({ ...FOAM_BUBBLES, burstsPerSec: 600 }) },
};

export const pebbleShore: Recipe = {
  id: 'pebble-shore',
  bed: {
    seconds: 32.3,
    render: (random, seconds) =>
      mix(
        atLevel(renderWaveTrain(random, seconds, DISTANT_BREAKERS, BREAKER_INTERVAL_SEC), 0),
        renderSteadyFlow(random, seconds, WATERLINE),
      ),
  },
  takes: {
    count: BREAKERS.length,
    gap: { minSec: -0.6, maxSec: 4 },
    overBedDb: 6,
    render: (random, index) => renderWave(random, BREAKERS[index]),
  },
  peakCeilingDb: -7,
};
