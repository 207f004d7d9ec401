import fc from 'fast-check';

import {
  findFreePosition,
  getPadZone,
  ICON_DIAMETER,
  snapPosition,
  stepPosition,
} from '@/rules/pad';
import { clampToCircle } from '@/rules/placement';
import {
  assertProperty,
  expectInUnitCircle,
  pointerArbitrary,
  positionArbitrary,
} from '@/test/support/mixProperties';

describe('clampToCircle', () => {
  test('returns a position in the unit circle', () => {
    assertProperty(pointerArbitrary, (pointer) => expectInUnitCircle(clampToCircle(pointer)));
  });

  test('preserves the direction', () => {
    assertProperty(pointerArbitrary, (pointer) => {
      const { x, y } = clampToCircle(pointer);
      expect(Math.atan2(x, y)).toBeCloseTo(Math.atan2(pointer.x, pointer.y), 9);
    });
  });

  test('leaves a position inside the circle unchanged', () => {
    assertProperty(pointerArbitrary, ({ x, y }) => {
      fc.pre(Math.hypot(x, y) <= 1);
      expect(clampToCircle({ x, y })).toEqual({ x, y });
    });
  });
});

describe('snapPosition', () => {
  test.each([
    ['near the left edge', { x: -0.92, y: 0.1 }, { x: -1, y: 0 }],
    ['past the right edge', { x: 1.5, y: 0.6 }, { x: 1, y: 0 }],
    ['near the center', { x: 0.04, y: -0.05 }, { x: 0, y: 0 }],
    ['short of the left edge', { x: -0.85, y: 0 }, { x: -0.85, y: 0 }],
    ['near the front edge', { x: 0.1, y: 0.95 }, { x: 0.1, y: 0.95 }],
  ])('%s, %j becomes %j', (_title, position, expected) => {
    expect(snapPosition(position)).toEqual(expected);
  });

  test('returns a position in the unit circle', () => {
    assertProperty(pointerArbitrary, (pointer) => expectInUnitCircle(snapPosition(pointer)));
  });
});

describe('stepPosition', () => {
  test('returns a position in the unit circle', () => {
    assertProperty(
      positionArbitrary,
      fc.constantFrom('x', 'y'),
      fc.constantFrom(-0.1, 0.1),
      (position, axis, delta) => expectInUnitCircle(stepPosition(position, axis, delta)),
    );
  });

  test('reaches full left from any position', () => {
    assertProperty(positionArbitrary, (start) => {
      let position = start;
      for (let step = 0; step < 20; step++) position = stepPosition(position, 'x', -0.1);
      expect(position).toEqual({ x: -1, y: 0 });
    });
  });

  test('moves along the rim from full left', () => {
    expect(stepPosition({ x: -1, y: 0 }, 'y', 0.1)).toEqual({
      x: expect.closeTo(-0.995, 3),
      y: 0.1,
    });
  });
});

describe('findFreePosition', () => {
  function expectNoOverlap(occupied) {
    const position = findFreePosition(occupied);
    const distances = occupied.map(({ x, y }) => Math.hypot(x - position.x, y - position.y));
    expect(Math.min(...distances)).toBeGreaterThanOrEqual(ICON_DIAMETER);
    expectInUnitCircle(position);
  }

  test('overlaps none of seven icons, wherever they are', () => {
    assertProperty(fc.array(positionArbitrary, { minLength: 7, maxLength: 7 }), expectNoOverlap);
  });

  test.each([0.45, 0.6, 0.866])(
    'finds room among one central icon and six at radius %d',
    (radius) => {
      const angles = [0, 1, 2, 3, 4, 5].map((index) => (index * Math.PI) / 3);
      const ring = angles.map((angle) => ({
        x: radius * Math.sin(angle),
        y: radius * Math.cos(angle),
      }));
      expectNoOverlap([{ x: 0, y: 0 }, ...ring]);
    },
  );

  test('puts the first layer straight ahead', () => {
    expect(findFreePosition([])).toEqual({ x: 0, y: 0.6 });
  });
});

test.each([
  [0.05, 'interior', 'center'],
  [0.1, 'interior', 'interior'],
  [0.1, 'center', 'center'],
  [0.97, 'interior', 'interior'],
  [1, 'interior', 'rim'],
  [0.97, 'rim', 'rim'],
  [0.9, 'rim', 'interior'],
])('the zone at distance %d, coming from the %s, is the %s', (x, previousZone, expected) => {
  expect(getPadZone({ x, y: 0 }, previousZone)).toBe(expected);
});
