export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

/** The value that lies `share` of the way from `from` to `to`. */
export function between(from: number, to: number, share: number): number {
  return from + (to - from) * share;
}

export function roundToDecimals(value: number, decimalCount: number): number {
  'worklet';
  const scale = 10 ** decimalCount;
  // Adding 0 turns -0 into 0, which is what JSON would store.
  return Math.round(value * scale) / scale + 0;
}
