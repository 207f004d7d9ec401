import { SAMPLE_RATE } from '@/types/units';

export const during = (samples, fromSec, toSec = Infinity) =>
  samples.subarray(Math.round(fromSec * SAMPLE_RATE), Math.round(toSec * SAMPLE_RATE));

export const rms = (samples) =>
  Math.sqrt(samples.reduce((sum, x) => sum + x * x, 0) / samples.length);

export const peak = (samples) => samples.reduce((most, x) => Math.max(most, Math.abs(x)), 0);

export const decibels = (ratio) => 20 * Math.log10(ratio);

/** The largest move from one sample to the next. A click shows here. */
export const largestStep = (samples) =>
  peak(samples.subarray(1).map((x, index) => x - samples[index]));

export const sine = (hertz, seconds, amplitude = 0.25) =>
  Float32Array.from(
    { length: Math.round(seconds * SAMPLE_RATE) },
    (_, frame) => amplitude * Math.sin((2 * Math.PI * hertz * frame) / SAMPLE_RATE),
  );
