import type { Frames } from '@/types/units';

import { type Channels, countFrames } from './samples';

const CROSSFADE_FRAMES = countFrames(0.08);
/** One period of 50 Hz, so that any higher frequency can be aligned in phase. */
const SEARCH_FRAMES = countFrames(0.02);
/** The search reads every 31st frame. A prime stride rarely divides a tone's period. */
const SEARCH_STRIDE = 31;

/** A loop of `length` frames. The next `overlap` frames are crossfaded into its start. */
interface LoopPoint {
  length: Frames;
  overlap: Frames;
}

/** Returns the normalized correlation, from -1 to 1, of the two crossfaded regions. */
function computeCorrelation(
  channels: Channels,
  { length, overlap }: LoopPoint,
  stride = 1,
): number {
  let product = 0;
  let headEnergy = 0;
  let tailEnergy = 0;
  for (const channel of channels) {
    for (let frame = 0; frame < overlap; frame += stride) {
      const head = channel[frame];
      const tail = channel[length + frame];
      product += head * tail;
      headEnergy += head * head;
      tailEnergy += tail * tail;
    }
  }
  return product === 0 ? 0 : product / Math.sqrt(headEnergy * tailEnergy);
}

/** Finds the point near the end that correlates best with the start, so that tones do not cancel. */
export function findLoopPoint(channels: Channels): LoopPoint {
  const quarterLength = Math.floor(channels[0].length / 4);
  const overlap = Math.min(CROSSFADE_FRAMES, quarterLength);
  const maxLength = channels[0].length - overlap;
  const minLength = maxLength - Math.min(SEARCH_FRAMES, quarterLength);
  let best = { length: maxLength, correlation: -Infinity };
  for (let length = maxLength; length > minLength; length--) {
    const correlation = computeCorrelation(channels, { length, overlap }, SEARCH_STRIDE);
    if (correlation > best.correlation) best = { length, correlation };
  }
  return { length: best.length, overlap };
}

/** Crossfades the tail into the head, in place, at constant power for any correlation. */
export function crossfadeLoop(channels: Channels, loopPoint: LoopPoint): void {
  const { length, overlap } = loopPoint;
  const correlation = Math.max(0, computeCorrelation(channels, loopPoint));
  for (let frame = 0; frame < overlap; frame++) {
    const headGain = Math.sin((Math.PI / 2) * (frame / overlap)) ** 2;
    const tailGain = 1 - headGain;
    const power = headGain ** 2 + tailGain ** 2 + 2 * correlation * headGain * tailGain;
    for (const channel of channels) {
      const mixed = headGain * channel[frame] + tailGain * channel[length + frame];
      channel[frame] = mixed / Math.sqrt(power);
    }
  }
}
