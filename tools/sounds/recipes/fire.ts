import { bell, highShelf } from '../kit/filters';
import { OPEN_GROUND, SMALL_ROOM } from '../kit/space';
import {
  renderIronTicks,
  renderLogSettling,
  renderPop,
  renderSplit,
  renderSteamJet,
} from '../models/fire/fireEvents';
import { createFireRecipe } from '../models/fire/fireScene';
import type { Recipe } from '../recipe';

const SNAPS = { chainProbability: 0.5, tearSec: 0.016 };
const SIZZLE = { chainProbability: 0.5, tearSec: 0.004 };
const LOG_MODES = { rangeHz: [220, 1100], decayCycles: 18 } as const;
/** Charcoal is stiff, light and weakly damped, so it rings like glass. */
const CHARCOAL_MODES = { rangeHz: [2500, 10_000], decayCycles: 40 } as const;

export const fireRecipes: Recipe[] = [
  createFireRecipe('campfire', {
    loopSec: 31.2,
    flame: { diameterM: 0.5, roar: { kneeHz: 125, riseDb: 8, fallDb: 14 }, lapDb: 4 },
    snaps: {
      ...SNAPS,
      clustersPerSec: 4,
      minSize: 0.06,
      centerHz: 2600,
      body: { ...LOG_MODES, gain: 0.3 },
      levelDb: 23,
    },
    sizzle: { ...SIZZLE, clustersPerSec: 40, minSize: 0.08, centerHz: 5000, levelDb: 4 },
    hiss: { kneeHz: 8000, levelDb: -14 },
    width: 0.6,
    enclosure: [],
    space: OPEN_GROUND,
    events: [renderPop, renderSplit, renderPop, renderSteamJet, renderPop, renderLogSettling],
    gap: { minSec: 0.5, maxSec: 7 },
  }),
  createFireRecipe('fireplace', {
    loopSec: 33.2,
    flame: { diameterM: 0.4, roar: { kneeHz: 80, riseDb: 8, fallDb: 14 }, lapDb: 2.2 },
    snaps: {
      ...SNAPS,
      clustersPerSec: 3,
      chainProbability: 0.55,
      minSize: 0.08,
      centerHz: 2200,
      body: { ...LOG_MODES, gain: 0.08 },
      levelDb: 13,
    },
    sizzle: { ...SIZZLE, clustersPerSec: 75, minSize: 0.15, centerHz: 5000, levelDb: -1 },
    hiss: { kneeHz: 9000, levelDb: -10 },
    width: 0.4,
    enclosure: [bell(215, 3, 3), bell(380, 4, 3), bell(640, 4, 2)],
    space: { ...SMALL_ROOM, wetDb: -12 },
    events: [renderPop, renderSteamJet, renderSplit, renderPop, renderLogSettling],
    gap: { minSec: 1, maxSec: 9 },
  }),
  createFireRecipe('wood-stove', {
    loopSec: 34.2,
    flame: { diameterM: 0.25, roar: { kneeHz: 110, riseDb: 8, fallDb: 14 }, lapDb: 2.6 },
    snaps: {
      ...SNAPS,
      clustersPerSec: 3,
      minSize: 0.05,
      centerHz: 1800,
      tearSec: 0.02,
      body: { ...LOG_MODES, gain: 0.25 },
      levelDb: 26,
    },
    sizzle: { ...SIZZLE, clustersPerSec: 35, minSize: 0.08, centerHz: 4500, levelDb: 11 },
    hiss: { kneeHz: 7000, levelDb: -8 },
    draught: { sheddingHz: 380, levelDb: -6.5 },
    width: 0.3,
    enclosure: [bell(290, 5, 5), bell(470, 6, 5), bell(830, 8, 5), highShelf(1800, -7)],
    space: { ...SMALL_ROOM, wetDb: -11 },
    events: [
      renderIronTicks,
      renderPop,
      renderIronTicks,
      renderSplit,
      renderPop,
      renderLogSettling,
    ],
    gap: { minSec: 1, maxSec: 7 },
  }),
  createFireRecipe('embers', {
    loopSec: 44.2,
    flame: { diameterM: 0.6, roar: { kneeHz: 270, riseDb: 4, fallDb: 17 }, lapDb: 1 },
    snaps: {
      ...SNAPS,
      clustersPerSec: 2,
      chainProbability: 0.45,
      minSize: 0.15,
      centerHz: 3200,
      body: { ...LOG_MODES, gain: 0.35 },
      levelDb: 23,
    },
    sizzle: {
      ...SIZZLE,
      clustersPerSec: 11,
      minSize: 0.1,
      centerHz: 5500,
      body: { ...CHARCOAL_MODES, gain: 0.12 },
      levelDb: 14,
    },
    hiss: { kneeHz: 10_000, levelDb: -11 },
    width: 0.5,
    enclosure: [],
    space: OPEN_GROUND,
    events: [renderPop, renderSplit],
    gap: { minSec: 2, maxSec: 12 },
  }),
  createFireRecipe('bonfire', {
    loopSec: 32.2,
    flame: { diameterM: 2, roar: { kneeHz: 120, riseDb: 4, fallDb: 9 }, lapDb: 2.5 },
    snaps: {
      ...SNAPS,
      clustersPerSec: 32,
      chainProbability: 0.55,
      minSize: 0.06,
      centerHz: 1900,
      body: { ...LOG_MODES, gain: 0.08 },
      levelDb: 10,
    },
    sizzle: { ...SIZZLE, clustersPerSec: 120, minSize: 0.15, centerHz: 4000, levelDb: -4 },
    hiss: { kneeHz: 8000, levelDb: -12 },
    width: 0.95,
    enclosure: [],
    space: { ...OPEN_GROUND, wetDb: -12 },
    events: [renderPop, renderSplit, renderLogSettling],
    gap: { minSec: 0.3, maxSec: 5 },
  }),
];
