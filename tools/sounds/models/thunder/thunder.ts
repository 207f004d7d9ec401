import type { Gain, Seconds } from '@/types/units';

import { curveThrough, fadeEnds, modulate, swell, type Curve, type Points } from '../../kit/curves';
import { filter, highPass } from '../../kit/filters';
import { limitCrest } from '../../kit/limiter';
import { loudness } from '../../kit/loudness';
import { panGains, SPEED_OF_SOUND_M_PER_SEC } from '../../kit/place';
import type { Random } from '../../kit/random';
import {
  atLevel,
  eachChannel,
  fromDb,
  stereoSilence,
  toFrames,
  type Decibels,
  type Meters,
  type Mono,
  type Stereo,
} from '../../kit/signal';
import { applyAirAbsorption } from './absorption';
import { generateShocks, type LightningChannel } from './lightning';
import { applyTerrainEchoes } from './terrain';

/** One lightning flash: a main channel that recedes through the cloud, and its branches. */
export interface Flash {
  seconds: Seconds;
  /** The distance to its nearest point. */
  distanceM: Meters;
  /** One swell per branch: its arrival time in seconds, and its level in decibels. */
  branches: Points;
  /** The level of the thin leaders nearest the listener, which make the tearing sound. */
  leadersDb?: Decibels;
  /** Its loudness relative to the other flashes of the same sound. */
  levelDb?: Decibels;
}

const MAIN_CHANNEL = { tiltRad: 0.8, gain: 0.5, shockSec: 0.0013, roughnessDb: 2 };
/** The main channel's length over the distance by which it recedes. */
const MAIN_CHANNEL_TORTUOSITY = 1.65;
/** The main channel tapers to silence, so this much of it arrives before the take starts. */
const MAIN_CHANNEL_OFFSET_M = 90;
const BRANCH = { tiltRad: 0.45, lengthM: 1400, shockSec: 0.0013, roughnessDb: 2 };
const LEADER = { tiltRad: 0.9, lengthM: 600, shockSec: 0.0004, roughnessDb: 4 };
const STEREO_WIDTH = 0.45;

/** Absorption relative to clear air, by arrival time: late sound crosses cloud or grazes ground. */
const getAbsorptionFactor = curveThrough([
  [1.5, 1],
  [6, 1.8],
]);
/** Each part of the channel is heard through a different depth of cloud and rain. */
const ABSORPTION_VARIATION = { rateHz: 1.5, depthDb: 2 };
const HIGH_PASS_HZ = 38;
const FADE_OUT_FRACTION = 0.3;
// An instant onset, or a clap far above the mean level, would startle.
const FADE_IN_SEC = 0.5;
const CREST_WINDOW_SEC = 0.04;
const MAX_CREST_DB = 9;

const getTravelDistance = (seconds: Seconds): Meters => seconds * SPEED_OF_SOUND_M_PER_SEC;

function createChannels(random: Random, flash: Flash): LightningChannel[] {
  const { seconds, distanceM, branches, leadersDb } = flash;
  // Successive branches cross the sky from one side to the other.
  const startDirection = STEREO_WIDTH * random.pick([-1, 1]);
  const channels = [
    {
      ...MAIN_CHANNEL,
      distanceM: distanceM - MAIN_CHANNEL_OFFSET_M,
      direction: 0,
      lengthM: MAIN_CHANNEL_TORTUOSITY * getTravelDistance(seconds),
    },
    ...branches.map(([arrivalSec, levelDb], index) => ({
      ...BRANCH,
      distanceM: distanceM + getTravelDistance(arrivalSec),
      direction: startDirection * Math.cos((Math.PI * (index + 0.5)) / branches.length),
      gain: fromDb(levelDb),
    })),
  ];
  if (leadersDb === undefined) return channels;
  return [
    ...channels,
    { ...LEADER, distanceM, direction: -startDirection, gain: fromDb(leadersDb) },
  ];
}

/** Mixes in an N-wave: the pressure steps up, falls linearly, and steps back to zero. */
function addNWave(target: Mono, startSec: Seconds, durationSec: Seconds, gain: Gain): void {
  const start = toFrames(startSec);
  const frameCount = toFrames(durationSec);
  const end = Math.min(frameCount, target.length - start);
  for (let i = Math.max(0, -start); i < end; i++) {
    target[start + i] += gain * (1 - (2 * i + 1) / frameCount);
  }
}

function renderDirectSound(random: Random, flash: Flash): Stereo {
  const output = stereoSilence(flash.seconds);
  const shocks = createChannels(random, flash).flatMap((channel, index) => [
    ...generateShocks(random.fork(index), channel),
  ]);
  for (const shock of shocks) {
    const arrivalSec = (shock.distanceM - flash.distanceM) / SPEED_OF_SOUND_M_PER_SEC;
    // A line source spreads cylindrically.
    const gain = shock.gain / Math.sqrt(shock.distanceM);
    panGains(shock.direction).forEach((pan, side) =>
      addNWave(output[side], arrivalSec, shock.durationSec, pan * gain),
    );
  }
  return output;
}

/** The length of clear air that would absorb as much as the real path, by arrival time. */
function createPathLengthCurve(random: Random, { seconds, distanceM }: Flash): Curve {
  const { rateHz, depthDb } = ABSORPTION_VARIATION;
  const getVariation = swell(random, seconds, rateHz, depthDb);
  return (time) =>
    distanceM + getAbsorptionFactor(time) * getVariation(time) * getTravelDistance(time);
}

function applyEnvelope(signal: Mono, seconds: Seconds): Mono {
  const fadedIn = modulate(signal, (time) => Math.sqrt(Math.min(1, time / FADE_IN_SEC)));
  return fadeEnds(fadedIn, 0, FADE_OUT_FRACTION * seconds);
}

/** Renders the thunder of one flash. All of it is emitted at once, and arrives by distance. */
export function renderThunder(random: Random, flash: Flash): Stereo {
  const { seconds, levelDb = 0 } = flash;
  const getPathLengthM = createPathLengthCurve(random.fork('absorption'), flash);
  const echoed = applyTerrainEchoes(random.fork('terrain'), renderDirectSound(random, flash));
  const output = eachChannel(echoed, (signal) => {
    const absorbed = applyAirAbsorption(signal.subarray(0, toFrames(seconds)), getPathLengthM);
    return applyEnvelope(filter(absorbed, highPass(HIGH_PASS_HZ)), seconds);
  });
  const normalized = atLevel(limitCrest(output, CREST_WINDOW_SEC, MAX_CREST_DB), 0);
  return atLevel(normalized, levelDb - loudness(normalized));
}
