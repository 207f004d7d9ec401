import type { AudioGraph } from '@/ports/audioGraph';
import type { Seconds } from '@/types/units';

/** The audio thread runs ahead of `currentTime`, and would meet anything sooner than this late. */
const LEAD_SEC: Seconds = 0.007;
/**
 * A whole number of frames that a float holds exactly. A loop that starts between two frames is
 * interpolated, and loses treble all night.
 */
const STEP_SEC: Seconds = 1 / 128;

/** The first time, after a further `wait`, for which something can be scheduled exactly. */
export function soonest(graph: AudioGraph, wait: Seconds = 0): Seconds {
  return Math.ceil((graph.currentTime + LEAD_SEC + wait) / STEP_SEC) * STEP_SEC;
}
