import type { Seconds } from '@/types/units';

import type { Random } from '../../kit/random';
import { addStereo, atLevel, stereoSilence, type Stereo } from '../../kit/signal';
import { renderSurge } from '../../models/rain/rainfall';
import { renderThunder, type Flash } from '../../models/thunder/thunder';
import type { Recipe } from '../../recipe';
import { THIN_RAIN } from './scenes';

interface GroundStroke extends Omit<Flash, 'seconds'> {
  /** The time from the start of the cloud flash. */
  delaySec: Seconds;
}

/** The discharge in the cloud. Its rumble starts first, so the crack never comes out of silence. */
const CLOUD_FLASH: Flash = { seconds: 2.5, distanceM: 2200, branches: [[0, 0]], levelDb: -9 };
const TAKE_SEC = 11.5;
/** A stroke this near falls within earshot of its own cloud's rain. */
const RAIN_DB = -41;

const GROUND_STROKES: GroundStroke[] = [
  {
    delaySec: 0.7,
    distanceM: 200,
    leadersDb: -1,
    branches: [
      [0.2, 1],
      [2.2, 0],
      [4.2, 2],
      [6.4, 1],
    ],
  },
  {
    delaySec: 1,
    distanceM: 320,
    leadersDb: 1,
    branches: [
      [0.4, 2],
      [2.5, 2],
      [4.5, 1],
      [6.2, 0],
    ],
  },
  {
    delaySec: 0.6,
    distanceM: 160,
    leadersDb: -2,
    branches: [
      [0.3, 1],
      [2.4, 2],
      [4, 1],
      [6.5, 1],
    ],
  },
  {
    delaySec: 1.2,
    distanceM: 400,
    leadersDb: 1,
    branches: [
      [0.2, 2],
      [1.6, 1],
      [3.6, 0],
      [6, 1],
    ],
  },
  {
    delaySec: 0.8,
    distanceM: 250,
    leadersDb: 0,
    branches: [
      [0.6, 2],
      [2.2, 0],
      [4.4, 2],
      [6.6, 0],
    ],
  },
];

function renderTake(random: Random, index: number): Stereo {
  const { delaySec, ...stroke } = GROUND_STROKES[index];
  const output = stereoSilence(TAKE_SEC);
  addStereo(output, atLevel(renderSurge(random.fork('rain'), TAKE_SEC, THIN_RAIN), RAIN_DB));
  addStereo(output, renderThunder(random.fork('cloud'), CLOUD_FLASH));
  const clap = renderThunder(random, { ...stroke, seconds: TAKE_SEC - delaySec });
  addStereo(output, clap, delaySec);
  return output;
}

export const THUNDERCLAP: Recipe = {
  id: 'thunderclap',
  takes: { count: GROUND_STROKES.length, gap: { minSec: 0, maxSec: 2.5 }, render: renderTake },
  peakCeilingDb: -5,
};
