import { createHash } from 'node:crypto';

import { xoroshiro128plus, type RandomGenerator } from 'pure-rand';

import { TAU } from './signal';

/** The least and the most of a quantity. Spread it into a draw: `random.between(...range)`. */
export type Range = readonly [min: number, max: number];

/** A stream of random draws that is the same every time for one name. */
export class Random {
  private readonly generator: RandomGenerator;

  constructor(private readonly name: string) {
    this.generator = xoroshiro128plus(createHash('sha256').update(name).digest().readInt32LE());
    // The first draws from a 32-bit seed are poorly mixed.
    this.generator.unsafeJump?.();
  }

  /** A separate stream, so that tuning one part of a model leaves the others as they were. */
  fork(part: string | number): Random {
    return new Random(`${this.name}/${part}`);
  }

  /** Between 0 and 1, and never either. */
  unit(): number {
    return ((this.generator.unsafeNext() >>> 0) + 0.5) / 2 ** 32;
  }

  between(min: number, max: number): number {
    return min + (max - min) * this.unit();
  }

  /** Every octave between the bounds is as likely as the next. */
  logBetween(min: number, max: number): number {
    return min * (max / min) ** this.unit();
  }

  /** Includes both bounds. */
  integer(min: number, max: number): number {
    return Math.floor(this.between(min, max + 1));
  }

  chance(probability: number): boolean {
    return this.unit() < probability;
  }

  normal(mean = 0, deviation = 1): number {
    return mean + deviation * Math.sqrt(2 * this.exponential()) * Math.cos(TAU * this.unit());
  }

  /** `spread` is the deviation of the natural logarithm. */
  logNormal(median: number, spread: number): number {
    return median * Math.exp(this.normal(0, spread));
  }

  exponential(mean = 1): number {
    return -mean * Math.log(this.unit());
  }

  /** Many small values and a few large ones: the density falls as `value ** -exponent`. */
  powerLaw(min: number, max: number, exponent: number): number {
    if (exponent === 1) return this.logBetween(min, max);
    const rise = 1 - exponent;
    return this.between(min ** rise, max ** rise) ** (1 / rise);
  }

  pick<Item>(items: readonly Item[]): Item {
    return items[this.integer(0, items.length - 1)];
  }

  shuffle<Item>(items: readonly Item[]): Item[] {
    return items
      .map((item) => ({ item, rank: this.unit() }))
      .sort((a, b) => a.rank - b.rank)
      .map(({ item }) => item);
  }
}
