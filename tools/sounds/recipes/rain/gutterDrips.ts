import { fadeEnds } from '../../kit/curves';
import type { Random, Range } from '../../kit/random';
import { atLevel, eachChannel, mix, toFrames, type Stereo } from '../../kit/signal';
import { inSpace, type Space } from '../../kit/space';
import { renderLeak, type Leak } from '../../models/rain/gutter';
import { renderRain, type RainScene } from '../../models/rain/rainfall';
import type { Recipe } from '../../recipe';
import { RUNOFF } from './surfaces';

const LEAKS: Leak[] = [
  {
    firstDripSec: [0.01, 0.02],
    meanIntervalSec: 0.38,
    bubbleRadiusMm: 2.6,
    direction: -0.4,
    distanceM: 1.5,
  },
  {
    firstDripSec: [0.2, 0.9],
    meanIntervalSec: 0.6,
    bubbleRadiusMm: 1.9,
    direction: 0.6,
    distanceM: 1.6,
  },
  {
    firstDripSec: [0.3, 1.4],
    meanIntervalSec: 1,
    bubbleRadiusMm: 3.7,
    direction: 0.55,
    distanceM: 3,
  },
];

const HOUSE_WALL: Space = {
  decaySec: 0.22,
  trebleDecaySec: 0.16,
  firstEchoSec: 0.002,
  echoesPerSec: 6000,
  wetDb: -7,
};

/** Far eaves and trees that still drip after the rain. */
const WET_YARD: RainScene = {
  populations: [
    {
      surface: RUNOFF,
      dropsPerSec: 10,
      diameterMm: [3, 5.5],
      diameterScaleMm: 1.5,
      distanceM: [3, 12],
      levelDb: -2,
    },
  ],
  wash: {
    spectrum: [
      [30, 8],
      [200, 2],
      [1000, -5],
      [8000, -20],
      [16_000, -30],
    ],
    levelDb: 0,
  },
  turbulence: { eddySec: 2, intensity: 0.2 },
  space: { ...HOUSE_WALL, wetDb: -5 },
};

const TAKE_SEC: Range = [4.5, 7.5];
const YARD_DB = -19;
const YARD_FADE_SEC = 0.4;

function renderTake(random: Random): Stereo {
  const seconds = random.between(...TAKE_SEC);
  const leaks = LEAKS.map((leak, index) => renderLeak(random.fork(index), seconds, leak));
  const drips = inSpace(random.fork('wall'), mix(...leaks), HOUSE_WALL);
  const yard = eachChannel(renderRain(random.fork('yard'), seconds, WET_YARD), (channel) =>
    fadeEnds(channel.subarray(0, toFrames(seconds)), YARD_FADE_SEC, YARD_FADE_SEC),
  );
  return mix(atLevel(drips, 0), atLevel(yard, YARD_DB));
}

export const GUTTER_DRIPS: Recipe = {
  id: 'gutter-drips',
  // Consecutive takes overlap, so that the yard crossfades from one to the next.
  takes: { count: 7, gap: { minSec: -1.1, maxSec: -0.5 }, render: renderTake },
  peakCeilingDb: -5,
};
