import type { Random } from '../../kit/random';
import { addStereo, durationOf, stereoSilence, type Stereo } from '../../kit/signal';
import { inSpace, type Space } from '../../kit/space';

const WALLS_AND_TREES: Space = {
  decaySec: 0.22,
  trebleDecaySec: 0.18,
  firstEchoSec: 0.006,
  echoesPerSec: 400,
  wetDb: 4,
};
const HILLS: Space = {
  decaySec: 5,
  trebleDecaySec: 3,
  firstEchoSec: 0.08,
  echoesPerSec: 200,
  wetDb: -5,
};
const SEGMENT_SEC = 0.25;

/**
 * The angle of incidence changes along the channel, so each segment gets its own impulse response.
 * A fixed response would give the whole roll one pitch, like a drum.
 */
function applyNearReflections(random: Random, direct: Stereo): Stereo {
  const seconds = durationOf(direct[0]);
  const output = stereoSilence(seconds);
  for (let startSec = 0; startSec < seconds; startSec += SEGMENT_SEC) {
    const segment = stereoSilence(SEGMENT_SEC);
    addStereo(segment, direct, -startSec);
    addStereo(output, inSpace(random, segment, WALLS_AND_TREES), startSec);
  }
  return output;
}

export function applyTerrainEchoes(random: Random, direct: Stereo): Stereo {
  return inSpace(random.fork('hills'), applyNearReflections(random, direct), HILLS);
}
