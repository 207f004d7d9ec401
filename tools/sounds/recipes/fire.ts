import type { Gap } from '@/types/sound';
import type { Seconds } from '@/types/units';

import { bell, highShelf } from '../kit/filters';
import { mix } from '../kit/signal';
import { OPEN_GROUND, SMALL_ROOM } from '../kit/space';
import { renderDraught, type Draught } from '../models/draught';
import { renderFire, type Fire } from '../models/fire';
import {
  renderIronTicks,
  renderLogSettling,
  renderPop,
  renderSplit,
  renderSteamJet,
  type FireEvent,
} from '../models/fireEvents';
import type { Recipe } from '../recipe';

interface FireScene extends Fire {
  loopSec: Seconds;
  draught?: Draught;
  /** The takes cycle through these, each with its own random stream. */
  events: FireEvent[];
  gap: Gap;
}

const TAKE_COUNT = 12;

function createFireRecipe(
  id: string,
  { loopSec, draught, events, gap, ...fire }: FireScene,
): Recipe {
  return {
    id,
    peakCeilingDb: -6,
    bed: {
      seconds: loopSec,
      render: (random, seconds) => {
        const sound = renderFire(random, seconds, fire);
        return draught
          ? mix(sound, renderDraught(random.fork('draught'), seconds, draught))
          : sound;
      },
    },
    takes: {
      count: TAKE_COUNT,
      gap,
      render: (random, index) => events[index % events.length](random, fire),
    },
  };
}

export const fireRecipes: Recipe[] = [
  createFireRecipe('campfire', {
    loopSec: 42.2,
    flame: { diameterM: 0.5, roar: { kneeHz: 150, riseDb: 8, fallDb: 13 }, lapDb: 3 },
    snaps: {
      clustersPerSec: 4,
      chainProbability: 0.5,
      minSize: 0.06,
      centerHz: 2600,
      tearSec: 0.016,
      bodyDb: 4,
      levelDb: 23,
    },
    sizzle: {
      clustersPerSec: 30,
      chainProbability: 0.5,
      minSize: 0.08,
      centerHz: 5000,
      tearSec: 0.004,
      levelDb: 2,
    },
    hiss: { kneeHz: 8000, levelDb: -13 },
    width: 0.6,
    enclosure: [],
    space: OPEN_GROUND,
    events: [renderPop, renderSplit, renderPop, renderSteamJet, renderPop, renderLogSettling],
    gap: { minSec: 0.5, maxSec: 7 },
  }),
  createFireRecipe('fireplace', {
    loopSec: 40.2,
    flame: { diameterM: 0.4, roar: { kneeHz: 80, riseDb: 8, fallDb: 14 }, lapDb: 2.2 },
    snaps: {
      clustersPerSec: 3,
      chainProbability: 0.55,
      minSize: 0.08,
      centerHz: 2200,
      tearSec: 0.016,
      bodyDb: -6,
      levelDb: 11,
    },
    sizzle: {
      clustersPerSec: 90,
      chainProbability: 0.5,
      minSize: 0.15,
      centerHz: 5000,
      tearSec: 0.004,
      levelDb: -1,
    },
    hiss: { kneeHz: 9000, levelDb: -9 },
    width: 0.4,
    enclosure: [bell(215, 3, 3), bell(380, 4, 3), bell(640, 4, 2)],
    space: { ...SMALL_ROOM, wetDb: -12 },
    events: [renderPop, renderSteamJet, renderSplit, renderPop, renderLogSettling],
    gap: { minSec: 1, maxSec: 9 },
  }),
  createFireRecipe('wood-stove', {
    loopSec: 38.2,
    flame: { diameterM: 0.25, roar: { kneeHz: 140, riseDb: 8, fallDb: 14 }, lapDb: 2 },
    snaps: {
      clustersPerSec: 3,
      chainProbability: 0.5,
      minSize: 0.06,
      centerHz: 1800,
      tearSec: 0.016,
      bodyDb: 4,
      levelDb: 23,
    },
    sizzle: {
      clustersPerSec: 30,
      chainProbability: 0.5,
      minSize: 0.1,
      centerHz: 3500,
      tearSec: 0.004,
      levelDb: 7,
    },
    hiss: { kneeHz: 7000, levelDb: -9 },
    draught: { sheddingHz: 420, levelDb: -12 },
    width: 0.3,
    enclosure: [bell(290, 5, 5), bell(470, 6, 5), bell(830, 8, 5), highShelf(1800, -7)],
    space: { ...SMALL_ROOM, wetDb: -13 },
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
    flame: { diameterM: 0.6, roar: { kneeHz: 170, riseDb: 5, fallDb: 13 }, lapDb: 1 },
    snaps: {
      clustersPerSec: 2,
      chainProbability: 0.45,
      minSize: 0.15,
      centerHz: 3600,
      tearSec: 0.01,
      bodyDb: 4,
      levelDb: 21,
    },
    sizzle: {
      clustersPerSec: 8,
      chainProbability: 0.5,
      minSize: 0.1,
      centerHz: 6500,
      tearSec: 0.004,
      levelDb: 12,
    },
    hiss: { kneeHz: 10000, levelDb: -15 },
    width: 0.5,
    enclosure: [],
    space: OPEN_GROUND,
    events: [renderPop, renderSplit],
    gap: { minSec: 2, maxSec: 12 },
  }),
  createFireRecipe('bonfire', {
    loopSec: 36.2,
    flame: { diameterM: 2, roar: { kneeHz: 120, riseDb: 4, fallDb: 9 }, lapDb: 2.5 },
    snaps: {
      clustersPerSec: 32,
      chainProbability: 0.55,
      minSize: 0.06,
      centerHz: 1900,
      tearSec: 0.016,
      bodyDb: -6,
      levelDb: 10,
    },
    sizzle: {
      clustersPerSec: 120,
      chainProbability: 0.5,
      minSize: 0.15,
      centerHz: 4000,
      tearSec: 0.004,
      levelDb: -4,
    },
    hiss: { kneeHz: 8000, levelDb: -12 },
    width: 0.95,
    enclosure: [],
    space: { ...OPEN_GROUND, wetDb: -12 },
    events: [renderPop, renderSplit, renderLogSettling],
    gap: { minSec: 0.3, maxSec: 5 },
  }),
];
