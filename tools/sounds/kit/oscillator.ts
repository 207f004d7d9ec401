import { SAMPLE_RATE, type Seconds } from '@/types/units';

import { modulate, type Curve } from './curves';
import { fromDb, silence, TAU, type Decibels, type Mono } from './signal';

/** A tone that follows a pitch in hertz, with its harmonics at these levels from the first up. */
export function oscillate(seconds: Seconds, pitch: Curve, harmonicsDb: readonly Decibels[]): Mono {
  const gains = harmonicsDb.map(fromDb);
  const tone = silence(seconds);
  const hz = modulate(silence(seconds).fill(1), pitch);
  let phase = 0;
  for (let i = 0; i < tone.length; i++) {
    const audible = Math.min(gains.length, SAMPLE_RATE / 2 / hz[i]);
    for (let order = 1; order <= audible; order++) {
      tone[i] += gains[order - 1] * Math.sin(order * phase);
    }
    phase += (TAU * hz[i]) / SAMPLE_RATE;
  }
  return tone;
}
