import type { AudioGraph, Param } from '@/ports/audioGraph';
import type { Seconds } from '@/types/units';

import { soonest } from './soonest';

const GLIDE_SEC: Seconds = 0.04;

/** Moves a parameter to a value without a click, and returns when it will be there. */
export type Glide = (value: number, duration?: Seconds) => Seconds;

/**
 * A ramp that has begun is never cancelled, which would jump. The next waits behind it, and a
 * later value replaces that one, so no drag can fill the phone library's queue of 64 events.
 */
export function createGlide(graph: AudioGraph, param: Param, initial: number): Glide {
  let last = { value: initial, start: 0, end: 0 };
  param.value = initial;

  return (value, duration = GLIDE_SEC) => {
    if (value === last.value) return last.end;
    const from = soonest(graph);
    const isWaiting = from <= last.start;
    const start = isWaiting ? last.start : Math.max(from, last.end);

    if (isWaiting) param.cancelScheduledValues(last.end);
    else if (start > last.end) param.setValueAtTime(last.value, start);
    last = { value, start, end: start + duration };
    param.linearRampToValueAtTime(value, last.end);
    return last.end;
  };
}
