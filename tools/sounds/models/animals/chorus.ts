import type { Seconds } from '@/types/units';

import { lerp, swell } from '../../kit/curves';
import type { Random, Range } from '../../kit/random';
import { atLevel, stereoSilence, type Decibels, type Mono, type Stereo } from '../../kit/signal';
import type { Space } from '../../kit/space';
import { addWithGroundReflection, applyReverbAtDistance } from '../outdoors';
import type { CallSchedule } from './callSchedule';
import { mixSequence } from './sequence';
import type { CallRenderer, Species } from './species';

/** Individuals spread evenly over a range of distances and directions. */
export interface Population {
  species: Species[];
  count: number;
  schedule: CallSchedule;
  distanceM: Range;
  /** Default: the whole stereo field. */
  directions?: Range;
  /** The RMS level of the whole population. */
  levelDb: Decibels;
}

const MAX_CALL_SEC = 7;
/** Level fluctuation from the caller's movement and from air turbulence. */
const FADING_HZ = 0.5;
const FADING_DB = 1.3;

/** Renders the calls that start within `loopSec`. The output is longer, by their tails. */
export function renderChorus(
  random: Random,
  loopSec: Seconds,
  space: Space,
  { species, count, schedule, distanceM, directions = [-1, 1], levelDb }: Population,
): Stereo {
  const paddedSec = loopSec + MAX_CALL_SEC;
  const dry = stereoSilence(paddedSec);
  const callTimes = schedule(random.fork('schedule'), loopSec, count);
  const distanceRanks = random.shuffle(Array.from({ length: count }, (_, index) => index));
  distanceRanks.forEach((rank, directionIndex) => {
    const stream = random.fork(rank);
    const renderCall = species[rank % species.length].createIndividual(stream);
    const getFading = swell(stream, loopSec, FADING_HZ, FADING_DB);
    const calls = callTimes[rank].map((startSec) => ({
      signal: renderCall(stream),
      startSec,
      gain: getFading(startSec),
    }));
    addWithGroundReflection(stream, dry, mixSequence(calls), {
      direction: lerp(...directions, (directionIndex + 0.5) / count),
      distanceM: lerp(...distanceM, rank / count),
    });
  });
  const wet = applyReverbAtDistance(random, dry, space, Math.sqrt(distanceM[0] * distanceM[1]));
  // The padding is later wrapped into the loop, which raises the RMS level by this much.
  const paddingDb = 10 * Math.log10(paddedSec / loopSec);
  return atLevel(wet, levelDb - paddingDb);
}

/** A series of one individual's calls. */
export interface Bout {
  callCount: number;
  periodSec: Seconds;
}

/** Renders a bout whose level peaks at its middle call. */
export function renderBout(
  random: Random,
  renderCall: CallRenderer,
  { callCount, periodSec }: Bout,
): Mono {
  return mixSequence(
    Array.from({ length: callCount }, (_, index) => ({
      signal: renderCall(random),
      startSec: index === 0 ? 0 : periodSec * random.normal(index, 0.04),
      gain: Math.sqrt(Math.sin((Math.PI * (index + 0.5)) / callCount)),
    })),
  );
}
