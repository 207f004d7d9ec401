export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

/** The value that lies `share` of the way from `from` to `to`. */
export function between(from: number, to: number, share: number): number {
  return from + (to - from) * share;
}
