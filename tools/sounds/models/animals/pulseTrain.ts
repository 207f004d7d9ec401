import type { Hertz, Seconds } from '@/types/units';

import { bandPass, sweep } from '../../kit/filters';
import type { Random } from '../../kit/random';
import {
  add,
  durationOf,
  fromDb,
  silence,
  toFrames,
  type Decibels,
  type Mono,
} from '../../kit/signal';

/** A value over the course of a call. `progress` runs from 0 to 1. */
export type ProgressCurve = (progress: number) => number;

/** One resonance of a wing, an abdomen or a vocal sac. */
export interface Resonance {
  hz: Hertz;
  q: number;
  levelDb: Decibels;
}

interface PulseTrain {
  seconds: Seconds;
  getRateHz: ProgressCurve;
  getGain: ProgressCurve;
  /** Standard deviation of each interval, as a fraction of it. */
  jitter: number;
}

const TAIL_SEC = 0.03;
const GAIN_SPREAD = 0.15;
/** A wide band-pass for the pulse's finite duration and a small radiator's bass roll-off. */
const RADIATION_Q = 1.5;

/** Single-sample impulses, padded by `TAIL_SEC` so that a resonance can decay. */
export function renderPulseTrain(
  random: Random,
  { seconds, getRateHz, getGain, jitter }: PulseTrain,
): Mono {
  const output = silence(seconds + TAIL_SEC);
  let time = 0;
  while (time < seconds) {
    output[toFrames(time)] += random.logNormal(getGain(time / seconds), GAIN_SPREAD);
    time += random.logNormal(1 / getRateHz(time / seconds), jitter);
  }
  return output;
}

/** Filters `pulses` through parallel resonances, whose frequencies `getPitchScale` multiplies. */
export function applyResonances(
  pulses: Mono,
  resonances: readonly Resonance[],
  getPitchScale: ProgressCurve,
): Mono {
  const seconds = durationOf(pulses);
  const output = silence(seconds);
  for (const { hz, q, levelDb } of resonances) {
    const applyBandPass = (signal: Mono, bandQ: number): Mono =>
      sweep(signal, (time) => bandPass(hz * getPitchScale(time / seconds), bandQ));
    const band = applyBandPass(applyBandPass(pulses, RADIATION_Q), q);
    add(output, band, 0, fromDb(levelDb) * Math.sqrt(q / hz));
  }
  return output;
}
