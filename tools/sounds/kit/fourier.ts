import FFT from 'fft.js';

import type { Mono } from './signal';

/** Real and imaginary parts in turn. Only the bins up to half the sample rate count. */
type Bins = Float64Array;

const plans = new Map<number, FFT>();

function planFor(size: number): FFT {
  const plan = plans.get(size) ?? new FFT(size);
  plans.set(size, plan);
  return plan;
}

/** The spectrum of a signal padded to `size`, a power of two. */
export function toBins(signal: Mono, size: number): Bins {
  const padded = new Float64Array(size);
  padded.set(signal);
  const bins = new Float64Array(2 * size);
  planFor(size).realTransform(bins, padded);
  return bins;
}

export function fromBins(bins: Bins): Mono {
  const signal = new Float32Array(bins.length / 2);
  const complex = new Float64Array(bins.length);
  const plan = planFor(signal.length);
  plan.completeSpectrum(bins);
  plan.inverseTransform(complex, bins);
  for (let i = 0; i < signal.length; i++) signal[i] = complex[2 * i];
  return signal;
}

/** Plays a signal through an impulse response. The result is longer by the response's tail. */
export function convolve(signal: Mono, response: Mono): Mono {
  const size = 2 ** Math.max(10, Math.ceil(Math.log2(2 * response.length)));
  const hop = size - response.length + 1;
  const transfer = toBins(response, size);
  const result = new Float32Array(signal.length + response.length - 1);
  for (let start = 0; start < signal.length; start += hop) {
    const bins = toBins(signal.subarray(start, start + hop), size);
    for (let i = 0; i <= size; i += 2) {
      const real = bins[i] * transfer[i] - bins[i + 1] * transfer[i + 1];
      bins[i + 1] = bins[i] * transfer[i + 1] + bins[i + 1] * transfer[i];
      bins[i] = real;
    }
    const block = fromBins(bins).subarray(0, result.length - start);
    for (let i = 0; i < block.length; i++) result[start + i] += block[i];
  }
  return result;
}
