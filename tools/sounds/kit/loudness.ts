import type { Seconds } from '@/types/units';

import { filter, highPass, highShelf } from './filters';
import {
  eachChannel,
  fromDb,
  rms,
  toDb,
  toFrames,
  type Decibels,
  type Mono,
  type Stereo,
} from './signal';

// The figures of ITU-R BS.1770.
const K_WEIGHTING = [highShelf(1500, 4), highPass(38, 0.5)];
const OFFSET_DB = -0.65;
const STEP_SEC = 0.1;
const STEPS_A_BLOCK = 4;
const ABSOLUTE_GATE_LUFS = -70;
const RELATIVE_GATE_LU = -10;
const BETWEEN_SAMPLES = [-0.5, -0.25, 0.25, 0.5];
const SINC_REACH = 12;

export const mean = (values: readonly number[]): number =>
  values.reduce((sum, value) => sum + value, 0) / values.length;

const toLufs = (power: number): Decibels => OFFSET_DB + 10 * Math.log10(power);

/** The power of both channels together in each whole stretch of `stepSec`. */
export function powerSteps([left, right]: Stereo, stepSec: Seconds): number[] {
  const step = toFrames(stepSec);
  const powerOf = (channel: Mono, i: number): number =>
    rms(channel.subarray(i * step, (i + 1) * step)) ** 2;
  return Array.from(
    { length: Math.floor(left.length / step) },
    (_, i) => powerOf(left, i) + powerOf(right, i),
  );
}

/** Weights a sound's frequencies as the ear does. */
export const kWeighted = (sound: Stereo): Stereo =>
  eachChannel(sound, (channel) => filter(channel, ...K_WEIGHTING));

/** The gated loudness in LUFS of `weighted`, a sound that is already K-weighted. */
export function measureGatedLoudness(weighted: Stereo): Decibels {
  const steps = powerSteps(weighted, STEP_SEC);
  const blocks = steps
    .slice(STEPS_A_BLOCK - 1)
    .map((_, i) => mean(steps.slice(i, i + STEPS_A_BLOCK)));
  const over = (gate: Decibels): Decibels =>
    toLufs(mean(blocks.filter((power) => toLufs(power) > gate)));
  return over(over(ABSOLUTE_GATE_LUFS) + RELATIVE_GATE_LU);
}

/** Gated loudness in LUFS, of a sound that lasts 0.4 s or more. */
export const loudness = (sound: Stereo): Decibels => measureGatedLoudness(kWeighted(sound));

function valueBetween(signal: Mono, position: number): number {
  const last = Math.min(signal.length - 1, position + SINC_REACH);
  let value = 0;
  for (let i = Math.max(0, Math.ceil(position - SINC_REACH)); i <= last; i++) {
    const x = Math.PI * (position - i);
    value += ((signal[i] * Math.sin(x)) / x) * (0.5 + 0.5 * Math.cos(x / SINC_REACH));
  }
  return value;
}

/** The inter-sample peak in dBTP, or `floorDb` if that is higher. A high floor saves time. */
export function measureTruePeak(sound: Stereo, floorDb: Decibels = -Infinity): Decibels {
  let peak = fromDb(floorDb);
  for (const channel of sound) {
    for (let i = 0; i < channel.length; i++) peak = Math.max(peak, Math.abs(channel[i]));
    for (let i = 0; i < channel.length; i++) {
      if (Math.abs(channel[i]) <= peak / 2) continue;
      for (const offset of BETWEEN_SAMPLES)
        peak = Math.max(peak, Math.abs(valueBetween(channel, i + offset)));
    }
  }
  return toDb(peak);
}
