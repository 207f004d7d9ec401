import { SAMPLE_RATE, type Hertz } from '@/types/units';

import { fadeEnds } from '../kit/curves';
import { toBins } from '../kit/fourier';
import type { Decibels, Stereo } from '../kit/signal';

/** The centers of the third-octave bands from 40 Hz to 16 kHz. */
export const BAND_CENTERS: Hertz[] = Array.from(
  { length: 27 },
  (_, i) => 1000 * 2 ** ((i - 14) / 3),
);

const WINDOW_FRAMES = 32_768;
const HALF_WINDOW_SEC = WINDOW_FRAMES / SAMPLE_RATE / 2;
const HALF_BAND = 2 ** (1 / 6);

function binPowers(sound: Stereo): Float64Array {
  const powers = new Float64Array(WINDOW_FRAMES / 2);
  for (const channel of sound) {
    for (let start = 0; start + WINDOW_FRAMES <= channel.length; start += WINDOW_FRAMES / 2) {
      const stretch = channel.subarray(start, start + WINDOW_FRAMES);
      const bins = toBins(fadeEnds(stretch, HALF_WINDOW_SEC, HALF_WINDOW_SEC), WINDOW_FRAMES);
      for (let i = 0; i < powers.length; i++) powers[i] += bins[2 * i] ** 2 + bins[2 * i + 1] ** 2;
    }
  }
  return powers;
}

/** The level in each of `BAND_CENTERS`, below the loudest of them. */
export function bandLevels(sound: Stereo): Decibels[] {
  const powers = binPowers(sound);
  const bands = BAND_CENTERS.map((hz) => {
    const center = (hz * WINDOW_FRAMES) / SAMPLE_RATE;
    const shareOf = (bin: number): number =>
      Math.max(
        0,
        Math.min(bin + 0.5, center * HALF_BAND) - Math.max(bin - 0.5, center / HALF_BAND),
      );
    return powers.reduce((sum, power, bin) => sum + power * shareOf(bin), 0);
  });
  return bands.map((power) => 10 * Math.log10(power / Math.max(...bands)));
}
