import type { Seconds } from '@/types/units';

import { modulate, swell } from '../kit/curves';
import { loudness } from '../kit/loudness';
import { diffuseNoise, spectrumThrough } from '../kit/noise';
import { addPlaced, type Position } from '../kit/place';
import type { Random, Range } from '../kit/random';
import {
  atLevel,
  durationOf,
  eachChannel,
  fromDb,
  scaleStereo,
  stereoSilence,
  toDb,
  type Decibels,
  type Meters,
  type Mono,
  type Stereo,
} from '../kit/signal';
import { inSpace, type Space } from '../kit/space';

/** The distance at which a space's `wetDb` applies. */
const REFERENCE_DISTANCE_M = 20;
const GROUND_DELAY_SEC: Range = [0.0008, 0.004];
const GROUND_REFLECTION_GAIN = 0.3;

const NOISE_FLOOR_SPECTRUM = spectrumThrough([
  [30, -6],
  [70, 0],
  [250, -12],
  [1000, -22],
  [4000, -36],
  [12_000, -50],
]);

/** The outdoor noise floor of distant wind, at an RMS level of `levelDb`. */
export function renderNoiseFloor(random: Random, seconds: Seconds, levelDb: Decibels): Stereo {
  const getGain = swell(random, seconds, 0.3, 0.6);
  const noise = diffuseNoise(random, seconds, NOISE_FLOOR_SPECTRUM);
  const modulated = eachChannel(noise, (channel) => modulate(channel, getGain));
  return atLevel(modulated, levelDb);
}

/** Scattered sound decays more slowly with distance than direct sound, so the wet ratio rises. */
export function applyReverbAtDistance(
  random: Random,
  dry: Stereo,
  space: Space,
  distanceM: Meters,
): Stereo {
  const wetDb = space.wetDb + 10 * Math.log10(distanceM / REFERENCE_DISTANCE_M);
  return inSpace(random, dry, { ...space, wetDb });
}

/** Mixes in a source and its ground reflection, which comb-filters it. */
export function addWithGroundReflection(
  random: Random,
  target: Stereo,
  source: Mono,
  position: Position,
): void {
  addPlaced(target, source, position);
  addPlaced(target, source, position, random.between(...GROUND_DELAY_SEC), GROUND_REFLECTION_GAIN);
}

/** Spherical spreading from 0 LUFS at one meter, for every species. */
export const getCallLoudness = (distanceM: Meters): Decibels => -toDb(distanceM);

/** Positions a call in a space, at the loudness that `position.distanceM` implies. */
export function spatializeCall(
  random: Random,
  call: Mono,
  position: Position,
  space: Space,
): Stereo {
  const dry = stereoSilence(durationOf(call) + GROUND_DELAY_SEC[1]);
  addWithGroundReflection(random, dry, call, position);
  // Normalized first, because the raw level may be under the loudness meter's absolute gate.
  const wet = atLevel(applyReverbAtDistance(random, dry, space, position.distanceM), 0);
  return scaleStereo(wet, fromDb(getCallLoudness(position.distanceM) - loudness(wet)));
}
