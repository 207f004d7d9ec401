import type { Range } from '../../kit/random';
import { atLevel, mix } from '../../kit/signal';
import {
  createBubbleSource,
  FOAM_BUBBLES,
  IMPACT_BUBBLES,
  LARGE_BUBBLES,
  MEDIUM_BUBBLES,
} from '../../models/water/bubbles';
import { renderSteadyFlow } from '../../models/water/flow';
import { renderWave, type Wave, type WaveStages } from '../../models/water/wave';
import { renderWaveTrain, type WaveSet } from '../../models/water/waveSets';
import { createWhitewaterSource } from '../../models/water/whitewater';
import type { Recipe } from '../../recipe';

const SHOALING = createWhitewaterSource({ lowHz: 280, highHz: 1300, turbulenceDb: 2 });
const BUBBLE_PLUME = createWhitewaterSource({ lowHz: 85, highHz: 600, turbulenceDb: 3.5 });
const WHITEWATER = createWhitewaterSource({ lowHz: 300, highHz: 2600, turbulenceDb: 2.5 });
const SWASH = createWhitewaterSource({ lowHz: 400, highHz: 4000, turbulenceDb: 2 });
const IMPACTS = createBubbleSource({ ...IMPACT_BUBBLES, burstsPerSec: 140 });
const ROLLER = createBubbleSource({
  ...LARGE_BUBBLES,
  radiusMm: 3.2,
  spreadOctaves: 1.8,
  burstsPerSec: 700,
});
const FOAM = createBubbleSource({ ...FOAM_BUBBLES, burstsPerSec: 2500 });
const SHALLOWS = createBubbleSource({ ...MEDIUM_BUBBLES, rangeDb: 16, burstsPerSec: 400 });

/** After the break, a sheet of foam runs up the sand and drains back. */
const RUN_UP: WaveStages = {
  swash: { timesSec: [1.5, 2.9, 5.6], levelDb: -6, endSizeRatio: 0.4, source: SWASH },
  foam: { timesSec: [1.6, 3.6, 5.6], levelDb: -15, endSizeRatio: 0.7, source: FOAM },
  backwash: { timesSec: [3.2, 4.5, 5.6], levelDb: -12, endSizeRatio: 1.4, source: SWASH },
  drainage: { timesSec: [3, 4.5, 5.6], levelDb: -18, source: SHALLOWS },
};

/** The crest overturns and lands at once, trapping a large volume of air. */
const PLUNGING: WaveStages = {
  shoaling: { timesSec: [0, 1.1, 1.9], levelDb: -8, source: SHOALING },
  impacts: { timesSec: [0.7, 1.2, 2.6], levelDb: -7, source: IMPACTS },
  plume: { timesSec: [0.9, 1.3, 4], levelDb: -2, endSizeRatio: 0.5, source: BUBBLE_PLUME },
  whitewater: { timesSec: [0.7, 1.5, 4.2], levelDb: 0, endSizeRatio: 0.6, source: WHITEWATER },
  roller: { timesSec: [0.9, 1.5, 4], levelDb: -9, endSizeRatio: 0.6, source: ROLLER },
  ...RUN_UP,
};

/** Foam slides down the wave's face, so the level rises gradually. */
const SPILLING: WaveStages = {
  shoaling: { timesSec: [0, 0.9, 2], levelDb: -9, source: SHOALING },
  impacts: { timesSec: [0.2, 1.6, 3], levelDb: -11, source: IMPACTS },
  plume: { timesSec: [0.4, 1.8, 4.2], levelDb: -5, endSizeRatio: 0.6, source: BUBBLE_PLUME },
  whitewater: { timesSec: [0.2, 1.8, 4.4], levelDb: -1, endSizeRatio: 0.6, source: WHITEWATER },
  roller: { timesSec: [0.3, 1.8, 4.2], levelDb: -11, endSizeRatio: 0.6, source: ROLLER },
  ...RUN_UP,
};

const BREAKERS: Wave[] = [
  { stages: PLUNGING, height: 1.2, directions: [-0.9, 0.9], peelSec: 1 },
  { stages: SPILLING, height: 1.05, directions: [0.9, -0.9], peelSec: 1.2 },
  { stages: PLUNGING, height: 0.95, directions: [0.9, -0.7], peelSec: 0.5 },
  { stages: SPILLING, height: 0.75, directions: [-1, 0.6], peelSec: 0.7 },
  { stages: PLUNGING, height: 0.62, directions: [-0.6, 1], peelSec: 0.9 },
];

const DISTANT_BREAKER: WaveStages = {
  plume: { timesSec: [0.2, 0.9, 3], levelDb: -5, endSizeRatio: 0.6, source: BUBBLE_PLUME },
  whitewater: { timesSec: [0, 1, 4.5], levelDb: 0, endSizeRatio: 0.6, source: SHOALING },
  swash: { timesSec: [0.8, 2, 4.5], levelDb: -5, endSizeRatio: 0.5, source: SWASH },
};
const DISTANT_BREAKERS: WaveSet = {
  variants: [DISTANT_BREAKER],
  height: [0.85, 1.1],
  peelSec: [0.4, 1.2],
};
const BREAKER_INTERVAL_SEC: Range = [1.8, 3];

const SURF_ZONE = {
  outerBar: {
    levelDb: -3,
    source: createWhitewaterSource({ lowHz: 55, highHz: 250, turbulenceDb: 2 }),
  },
  shallows: { levelDb: -14, source: SHALLOWS },
  foam: { levelDb: -20, source: FOAM },
};

export const oceanSurf: Recipe = {
  id: 'ocean-surf',
  bed: {
    seconds: 31.3,
    render: (random, seconds) =>
      mix(
        atLevel(renderWaveTrain(random, seconds, DISTANT_BREAKERS, BREAKER_INTERVAL_SEC), 0),
        renderSteadyFlow(random, seconds, SURF_ZONE),
      ),
  },
  takes: {
    count: BREAKERS.length,
    gap: { minSec: -1.2, maxSec: 3.8 },
    overBedDb: 9,
    render: (random, index) => renderWave(random, BREAKERS[index]),
  },
};
