import type { Seconds } from '@/types/units';

import { drift, modulate, type Curve } from '../../kit/curves';
import { highShelf, sweep } from '../../kit/filters';
import { diffuseNoise } from '../../kit/noise';
import type { Random } from '../../kit/random';
import {
  atLevel,
  eachChannel,
  fromDb,
  type Decibels,
  type Meters,
  type Stereo,
} from '../../kit/signal';
import { createFlowSpectrum, type FlowNoise } from '../flowNoise';

/** Combustion noise, which comes from unsteady heat release. */
export interface Flame {
  diameterM: Meters;
  roar: FlowNoise;
  /** The modulation depth of the flame's lapping. */
  lapDb: Decibels;
}

/** A buoyant flame puffs at this coefficient over the square root of its diameter, in hertz. */
const PUFF_COEFFICIENT = 1.5;
/** Each puff breaks into tongues. Their rate and depth are relative to the puff's. */
const FLUTTER = { rateRatio: 6, depthRatio: 1.6 };
/** The treble gain of a lap, as a fraction of its level in decibels. */
const TREBLE_RATIO = 0.5;
const CHANNEL_CORRELATION = 0.6;

/** Renders a flame at an RMS level of 0 dB. */
export function renderFlame(random: Random, seconds: Seconds, flame: Flame): Stereo {
  const { diameterM, roar, lapDb } = flame;
  const puffHz = PUFF_COEFFICIENT / Math.sqrt(diameterM);
  const getPuff = drift(random, seconds, 2 * puffHz);
  const noise = diffuseNoise(random, seconds, createFlowSpectrum(roar), CHANNEL_CORRELATION);
  const sound = eachChannel(noise, (channel) => {
    const getFlutter = drift(random, seconds, 2 * puffHz * FLUTTER.rateRatio);
    // The oxygen supply limits the burn rate, so the largest laps saturate.
    const getLapDb: Curve = (time) =>
      2 * lapDb * Math.tanh((getPuff(time) / FLUTTER.depthRatio + getFlutter(time)) / 2);
    const shelved = sweep(channel, (time) =>
      highShelf(2 * roar.kneeHz, TREBLE_RATIO * getLapDb(time)),
    );
    return modulate(shelved, (time) => fromDb(getLapDb(time)));
  });
  return atLevel(sound, 0);
}
