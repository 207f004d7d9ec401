import type { Seconds } from '@/types/units';

import { lerp } from '../../kit/curves';
import type { Random, Range } from '../../kit/random';
import { addStereo, stereoSilence, type Stereo } from '../../kit/signal';
import { inSpace, type Space } from '../../kit/space';
import type { TakesRecipe } from '../../recipe';
import { renderWave, type Wave, type WaveStages } from './wave';

/** The distribution from which similar waves are drawn. */
export interface WaveSet {
  /** Successive waves cycle through these. */
  variants: WaveStages[];
  height: Range;
  peelSec: Range;
}

/** The magnitudes of `Wave.directions`. Their sign alternates, which balances the channels. */
const FIRST_DIRECTION: Range = [0.3, 0.9];
const LAST_DIRECTION: Range = [-0.6, 0.2];

function drawWave(random: Random, set: WaveSet, index: number, heightFraction: number): Wave {
  const sign = index % 2 === 0 ? -1 : 1;
  // Each variant is used twice in a row, so that it occurs on both sides.
  const variantIndex = Math.floor(index / 2) % set.variants.length;
  return {
    stages: set.variants[variantIndex],
    height: lerp(...set.height, heightFraction),
    directions: [
      sign * random.between(...FIRST_DIRECTION),
      sign * random.between(...LAST_DIRECTION),
    ],
    peelSec: random.between(...set.peelSec),
  };
}

/** A pool of `count` takes whose heights cover `set.height` evenly. */
export function createWaveTakes(
  set: WaveSet,
  count: number,
  space: Space,
): Pick<TakesRecipe, 'count' | 'render'> {
  return {
    count,
    render: (random, index) => {
      const wave = drawWave(random, set, index, index / (count - 1));
      return inSpace(random, renderWave(random, wave), space);
    },
  };
}

/** Overlapping waves for a bed, with `intervalSec` from each one's start to the next. */
export function renderWaveTrain(
  random: Random,
  durationSec: Seconds,
  set: WaveSet,
  intervalSec: Range,
): Stereo {
  const output = stereoSilence(durationSec);
  let startSec = 0;
  for (let index = 0; startSec < durationSec; index++) {
    const wave = drawWave(random, set, index, random.unit());
    addStereo(output, renderWave(random.fork(index), wave), startSec);
    startSec += random.between(...intervalSec);
  }
  return output;
}
