import type { Seconds } from '@/types/units';

import { durationOf, eachChannel, toFrames, type Mono, type Stereo } from '../kit/signal';

/** Rendered before the loop, so that filters and echoes have settled by its start. */
export const LEAD_IN_SEC: Seconds = 3;
const CROSSFADE_SEC: Seconds = 1;
const AROUND_SEAM_SEC: Seconds = 0.1;

/** The stretch of a render that follows its lead-in. */
export function cutLoop(render: Mono, loopSec: Seconds): Mono {
  const start = toFrames(LEAD_IN_SEC);
  const end = start + toFrames(loopSec);
  if (render.length < end) {
    throw new Error(
      `The bed lasts ${durationOf(render)} s, and ${LEAD_IN_SEC + loopSec} s were asked for.`,
    );
  }
  return render.slice(start, end);
}

/** Fades the loop's end, at equal power, into the part of the lead-in that runs into its start. */
export function closeLoop(render: Mono, loopSec: Seconds): Mono {
  const loop = cutLoop(render, loopSec);
  const approach = render.subarray(toFrames(LEAD_IN_SEC - CROSSFADE_SEC), toFrames(LEAD_IN_SEC));
  const ending = loop.subarray(-approach.length);
  for (let i = 0; i < ending.length; i++) {
    const angle = ((Math.PI / 2) * (i + 1)) / ending.length;
    ending[i] = ending[i] * Math.cos(angle) + approach[i] * Math.sin(angle);
  }
  return loop;
}

/** The same loop, begun `seconds` later, or earlier if that is negative. */
export function turnLoop(loop: Stereo, seconds: Seconds): Stereo {
  return eachChannel(loop, (channel) => {
    const head = channel.subarray(toFrames(seconds));
    const turned = new Float32Array(channel.length);
    turned.set(head);
    turned.set(channel.subarray(0, toFrames(seconds)), head.length);
    return turned;
  });
}

function sharpestBend(signal: Mono): number {
  let sharpest = 0;
  for (let i = 2; i < signal.length; i++) {
    sharpest = Math.max(sharpest, Math.abs(signal[i] - 2 * signal[i - 1] + signal[i - 2]));
  }
  return sharpest;
}

/** Whether the waveform bends more sharply where its end meets its start than anywhere nearby. */
export function jumpsAtSeam(loop: Stereo): boolean {
  const reach = toFrames(AROUND_SEAM_SEC);
  return loop.some((channel) => {
    const seam = Float32Array.of(...channel.subarray(-2), ...channel.subarray(0, 2));
    const nearby = [channel.subarray(-reach), channel.subarray(0, reach)];
    return sharpestBend(seam) > Math.max(...nearby.map(sharpestBend));
  });
}
