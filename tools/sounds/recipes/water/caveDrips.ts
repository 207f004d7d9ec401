import { fadeEnds } from '../../kit/curves';
import type { Random, Range } from '../../kit/random';
import { addStereo, eachChannel, mix, stereoSilence, type Stereo } from '../../kit/signal';
import { inSpace, type Space } from '../../kit/space';
import { renderSteadyFlow } from '../../models/water/flow';
import { renderPoolDrip, type DripPool } from '../../models/water/poolDrip';
import { createSplashSource } from '../../models/water/splashes';
import { createWhitewaterSource } from '../../models/water/whitewater';
import type { Recipe } from '../../recipe';

// The radii are unevenly spaced, so that the pitches form no musical scale.
const NEAR_POOLS: DripPool[] = [
  { radiusMm: 1.7, direction: 0.55, distanceM: 3 },
  { radiusMm: 2.15, direction: -0.6, distanceM: 2.7 },
  { radiusMm: 2.65, direction: 0.2, distanceM: 2.6 },
  { radiusMm: 3.1, direction: -0.25, distanceM: 2.8 },
  { radiusMm: 4, direction: 0.4, distanceM: 3 },
  { radiusMm: 4.7, direction: -0.4, distanceM: 3.3 },
];
const FAR_POOLS: DripPool[] = [
  { radiusMm: 1.2, direction: -0.4, distanceM: 6 },
  { radiusMm: 1.45, direction: 0.8, distanceM: 7 },
  { radiusMm: 1.95, direction: 0, distanceM: 12 },
  { radiusMm: 2.4, direction: -0.8, distanceM: 8 },
  { radiusMm: 3.5, direction: 0.7, distanceM: 11 },
  { radiusMm: 5.4, direction: -0.6, distanceM: 12 },
];

const SEEPAGE = {
  drops: {
    levelDb: -53,
    source: createSplashSource({
      radiusMm: 1.2,
      burstsPerSec: 14,
      meanGrainCount: 1,
      meanDelaySec: 0,
      rangeDb: 6,
    }),
  },
  stream: {
    levelDb: -54,
    source: createWhitewaterSource({ lowHz: 70, highHz: 2500, turbulenceDb: 2 }),
  },
};

/** Discrete echoes from walls 20 m away or more. */
const FAR_WALLS: Space = {
  decaySec: 1.8,
  trebleDecaySec: 1.2,
  firstEchoSec: 0.12,
  echoesPerSec: 14,
  wetDb: -14,
};
const NEAR_CHAMBER: Space = {
  decaySec: 3.2,
  trebleDecaySec: 1.4,
  firstEchoSec: 0.035,
  echoesPerSec: 1500,
  wetDb: -6,
};
const FAR_CHAMBER: Space = { ...NEAR_CHAMBER, wetDb: 2 };

const DRY_SEC = 2.6;
const SEEPAGE_FADE_SEC = 0.5;
/** The start time of each drip in a take. The first is near 0, so playback has no leading silence. */
const NEAR_STARTS_SEC: Range[] = [
  [0.005, 0.01],
  [0.5, 1.9],
];
const FAR_STARTS_SEC: Range[] = [
  [0.2, 1.1],
  [1.2, 2.1],
];

function renderDrips(random: Random, pools: DripPool[], startsSec: Range[]): Stereo {
  const output = stereoSilence(DRY_SEC);
  const shuffledPools = random.shuffle(pools);
  startsSec.forEach((range, index) =>
    addStereo(output, renderPoolDrip(random, shuffledPools[index]), random.between(...range)),
  );
  return output;
}

function renderTake(random: Random): Stereo {
  const near = inSpace(random, renderDrips(random, NEAR_POOLS, NEAR_STARTS_SEC), FAR_WALLS);
  const far = renderDrips(random, FAR_POOLS, FAR_STARTS_SEC);
  const seepage = eachChannel(renderSteadyFlow(random, DRY_SEC, SEEPAGE), (channel) =>
    fadeEnds(channel, SEEPAGE_FADE_SEC, SEEPAGE_FADE_SEC),
  );
  return mix(inSpace(random, near, NEAR_CHAMBER), inSpace(random, mix(far, seepage), FAR_CHAMBER));
}

export const caveDrips: Recipe = {
  id: 'cave-drips',
  takes: { count: 14, gap: { minSec: -2, maxSec: -0.9 }, render: renderTake },
  peakCeilingDb: -4,
};
