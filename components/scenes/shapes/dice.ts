import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

export type Span = readonly [min: number, max: number];
export type Roll = (min: number, max: number) => number;

const FACES = 10_000;

/** Rolls numbers that look random but are the same for a seed on every launch. */
export function dice(seed: number): Roll {
  const generator = xoroshiro128plus(seed);
  return (min, max) =>
    min + ((max - min) * unsafeUniformIntDistribution(0, FACES, generator)) / FACES;
}
