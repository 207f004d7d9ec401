import type { Seconds } from '@/types/units';

import { durationOf, toFrames, type Mono } from '../kit/signal';

/** Rendered before the loop, so that filters and echoes have settled by its start. */
export const LEAD_IN_SEC: Seconds = 3;
const CROSSFADE_SEC: Seconds = 1;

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
