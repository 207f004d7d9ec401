import fc from 'fast-check';

import { clampToCircle } from '@/rules/placement';

/** Takes the arguments of `fc.property`, and runs it with a fixed seed. */
export const assertProperty = (...args) =>
  fc.assert(fc.property(...args), { seed: 48, numRuns: 200 });

/** Uniform, since `fc.double` clusters around zero. */
const coordinateArbitrary = fc.integer({ min: -1500, max: 1500 }).map((value) => value / 1000);

/** A pointer position, inside or outside the unit circle. */
export const pointerArbitrary = fc.record({ x: coordinateArbitrary, y: coordinateArbitrary });
export const positionArbitrary = pointerArbitrary.map(clampToCircle);

export function expectInUnitCircle({ x, y }) {
  expect(Math.hypot(x, y)).toBeLessThan(1 + 1e-12);
  expect(Math.max(Math.abs(x), Math.abs(y))).toBeLessThanOrEqual(1);
}
