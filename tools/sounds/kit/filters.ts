import { SAMPLE_RATE, type Frames, type Hertz, type Seconds } from '@/types/units';

import { CONTROL_FRAMES } from './curves';
import { fromDb, TAU, type Decibels, type Mono } from './signal';

/** A two-pole filter: where it turns, how sharply, and how much it passes of each region. */
export interface Biquad {
  hz: Hertz;
  q: number;
  low: number;
  band: number;
  high: number;
}

const FLAT_Q = Math.SQRT1_2;
const HIGHEST_HZ = 0.49 * SAMPLE_RATE;
/** Keeps a decaying state out of the subnormal numbers, which are slow. */
const INAUDIBLE = 1e-20;

export const lowPass = (hz: Hertz, q = FLAT_Q): Biquad => ({ hz, q, low: 1, band: 0, high: 0 });
export const highPass = (hz: Hertz, q = FLAT_Q): Biquad => ({ hz, q, low: 0, band: 0, high: 1 });
/** Passes its center at full level. */
export const bandPass = (hz: Hertz, q: number): Biquad => ({ hz, q, low: 0, band: 1, high: 0 });

/** Lifts or lowers one band and leaves the rest. */
export function bell(hz: Hertz, q: number, lift: Decibels): Biquad {
  return { hz, q, low: 1, band: fromDb(lift), high: 1 };
}

/** Lifts or lowers everything above `hz`. */
export function highShelf(hz: Hertz, lift: Decibels): Biquad {
  const half = fromDb(lift / 2);
  return { hz: hz * Math.sqrt(half), q: FLAT_Q, low: 1, band: half, high: half * half };
}

/** The trapezoidal state-variable form, which stays stable however fast its setting changes. */
function filterInPlace(signal: Mono, settingAt: (time: Seconds) => Biquad, block: Frames): Mono {
  let bandState = 0;
  let lowState = 0;
  for (let start = 0; start < signal.length; start += block) {
    const { hz, q, low, band, high } = settingAt(start / SAMPLE_RATE);
    const warp = Math.tan((TAU * Math.min(hz, HIGHEST_HZ)) / (2 * SAMPLE_RATE));
    const feedback = 1 / (1 + warp * (warp + 1 / q));
    const bandShare = (band - high) / q;
    const end = Math.min(signal.length, start + block);
    for (let i = start; i < end; i++) {
      const bandOut = feedback * (bandState + warp * (signal[i] - lowState)) + INAUDIBLE;
      const lowOut = lowState + warp * bandOut + INAUDIBLE;
      bandState = 2 * bandOut - bandState;
      lowState = 2 * lowOut - lowState;
      signal[i] = high * signal[i] + bandShare * bandOut + (low - high) * lowOut;
    }
  }
  return signal;
}

/** Passes a signal through each filter in turn. */
export function filter(signal: Mono, ...stages: Biquad[]): Mono {
  return stages.reduce<Mono>(
    (input, stage) => filterInPlace(input, () => stage, input.length),
    signal.slice(),
  );
}

/** Passes a signal through a filter whose setting changes with time. */
export function sweep(signal: Mono, settingAt: (time: Seconds) => Biquad): Mono {
  return filterInPlace(signal.slice(), settingAt, CONTROL_FRAMES);
}
