import { SAMPLE_RATE, type Hertz, type Seconds } from '@/types/units';

import { curveThrough, type Points } from './curves';
import { fromBins } from './fourier';
import type { Random } from './random';
import { add, fromDb, rms, scale, silence, type Decibels, type Mono, type Stereo } from './signal';

/** Power density by frequency: level is white noise, and pink falls 3 dB an octave. */
export type Spectrum = (hz: Hertz) => Decibels;

const GRAIN_FRAMES = 16_384;
const GRAIN_WINDOW = Float32Array.from({ length: GRAIN_FRAMES }, (_, i) =>
  Math.sin((Math.PI * (i + 0.5)) / GRAIN_FRAMES),
);

/** Straight lines through `[hertz, decibels]` points on an octave scale, level beyond the ends. */
export function spectrumThrough(points: Points): Spectrum {
  const byOctave = curveThrough(points.map(([hz, level]) => [Math.log2(hz), level]));
  return (hz) => byOctave(Math.log2(hz));
}

/** Flat noise with an RMS of 1. Cheap at any length, so it suits short bursts. */
export function whiteNoise(random: Random, seconds: Seconds): Mono {
  const noise = silence(seconds);
  const limit = Math.sqrt(3);
  for (let i = 0; i < noise.length; i++) noise[i] = random.between(-limit, limit);
  return noise;
}

/** Long noise of any spectrum, with an RMS of 1, from overlapping grains of random bins. */
export function shapedNoise(random: Random, seconds: Seconds, spectrum: Spectrum): Mono {
  const gains = Float64Array.from({ length: GRAIN_FRAMES / 2 }, (_, bin) =>
    bin === 0 ? 0 : fromDb(spectrum((bin * SAMPLE_RATE) / GRAIN_FRAMES)),
  );
  const noise = silence(seconds);
  const bins = new Float64Array(2 * GRAIN_FRAMES);
  for (let start = -GRAIN_FRAMES / 2; start < noise.length; start += GRAIN_FRAMES / 2) {
    for (let i = 0; i < GRAIN_FRAMES; i++) bins[i] = gains[i >> 1] * random.between(-1, 1);
    const grain = fromBins(bins);
    for (let i = 0; i < GRAIN_FRAMES; i++) grain[i] *= GRAIN_WINDOW[i];
    add(noise, grain, start / SAMPLE_RATE);
  }
  return scale(noise, 1 / rms(noise));
}

/** Shaped noise from all around. `correlation` is 0 for unrelated channels and 1 for mono. */
export function diffuseNoise(
  random: Random,
  seconds: Seconds,
  spectrum: Spectrum,
  correlation = 0.3,
): Stereo {
  const left = shapedNoise(random, seconds, spectrum);
  const right = scale(shapedNoise(random, seconds, spectrum), Math.sqrt(1 - correlation ** 2));
  add(right, left, 0, correlation);
  return [left, right];
}
