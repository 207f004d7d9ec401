import { SAMPLE_RATE } from '@/types/units';

import { lerp, modulate, type Curve } from '../../kit/curves';
import { filter, lowPass } from '../../kit/filters';
import { SPEED_OF_SOUND_M_PER_SEC } from '../../kit/place';
import type { Mono } from '../../kit/signal';

const FRAMES_PER_METER = SAMPLE_RATE / SPEED_OF_SOUND_M_PER_SEC;
const REFLECTION_GAIN = 0.35;
/** Ripples scatter higher frequencies instead of reflecting them specularly. */
const SCATTERING_CUTOFF_HZ = 3000;

/** Adds the reflection from flat water or wet sand: a comb filter that follows the path difference. */
export function applySurfaceReflection(direct: Mono, getPathDifferenceM: Curve): Mono {
  const delayFrames = modulate(direct.slice().fill(FRAMES_PER_METER), getPathDifferenceM);
  const reflected = filter(direct, lowPass(SCATTERING_CUTOFF_HZ));
  const output = direct.slice();
  for (let frame = 0; frame < output.length; frame++) {
    const position = Math.max(0, frame - delayFrames[frame]);
    const index = Math.floor(position);
    output[frame] +=
      REFLECTION_GAIN * lerp(reflected[index], reflected[index + 1], position - index);
  }
  return output;
}
