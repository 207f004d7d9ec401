import { between } from '@/rules/numbers';
import { SAMPLE_RATE, type Frames, type Hertz, type Seconds } from '@/types/units';

import type { Random } from './random';
import { fromDb, toFrames, type Decibels, type Mono } from './signal';

/** A quantity that changes with time. */
export type Curve = (time: Seconds) => number;
/** Pairs in rising order of their first value. */
export type Points = readonly (readonly [at: number, value: number])[];

/** Curves are read this often (every third of a millisecond), not at every sample. */
export const CONTROL_FRAMES: Frames = 16;

export const lerp = between;

/** An S-shaped rise from 0 to 1, level outside that range. */
export function ease(share: number): number {
  return 0.5 - 0.5 * Math.cos(Math.PI * Math.min(1, Math.max(0, share)));
}

/** Straight lines through the points, level before the first and after the last. */
export function curveThrough(points: Points): Curve {
  return (at) => {
    const next = points.findIndex((point) => point[0] > at);
    if (next === 0) return points[0][1];
    if (next === -1) return points[points.length - 1][1];
    const from = points[next - 1];
    const to = points[next];
    return lerp(from[1], to[1], (at - from[0]) / (to[0] - from[0]));
  };
}

/** A smooth random wander about 0, with a deviation of 1, that turns about `rate` times a second. */
export function drift(random: Random, seconds: Seconds, rate: Hertz): Curve {
  const knots = Array.from({ length: Math.ceil(seconds * rate) + 5 }, () => random.normal());
  const phase = random.unit();
  return (time) => {
    const position = Math.min(seconds, Math.max(0, time)) * rate + phase;
    const i = Math.floor(position);
    const t = position - i;
    // Cubic B-spline weights, rescaled so that the deviation does not pulse with the knots.
    const a = (1 - t) * (1 - t) * (1 - t);
    const b = 4 + t * t * (3 * t - 6);
    const d = t * t * t;
    const c = 6 - a - b - d;
    const sum = a * knots[i] + b * knots[i + 1] + c * knots[i + 2] + d * knots[i + 3];
    return sum / Math.sqrt(a * a + b * b + c * c + d * d);
  };
}

/** A factor that wanders about 1, with a deviation of `depth`. */
export function swell(random: Random, seconds: Seconds, rate: Hertz, depth: Decibels): Curve {
  const wander = drift(random, seconds, rate);
  return (time) => fromDb(depth * wander(time));
}

/** Multiplies a signal by a changing gain. */
export function modulate(signal: Mono, gain: Curve): Mono {
  const shaped = new Float32Array(signal.length);
  let from = gain(0);
  for (let start = 0; start < signal.length; start += CONTROL_FRAMES) {
    const end = Math.min(signal.length, start + CONTROL_FRAMES);
    const to = gain(end / SAMPLE_RATE);
    const step = (to - from) / (end - start);
    for (let i = start; i < end; i++) shaped[i] = signal[i] * (from + step * (i - start));
    from = to;
  }
  return shaped;
}

/** Eases a signal in from zero and out to zero. */
export function fadeEnds(signal: Mono, inSec: Seconds, outSec: Seconds): Mono {
  const faded = signal.slice();
  const [rise, fall] = [inSec, outSec].map((seconds) => Math.min(signal.length, toFrames(seconds)));
  for (let i = 0; i < rise; i++) faded[i] *= ease(i / rise);
  for (let i = 0; i < fall; i++) faded[signal.length - 1 - i] *= ease(i / fall);
  return faded;
}
