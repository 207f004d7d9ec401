import fc from 'fast-check';

import { changeLayer, changeSpacing } from '@/rules/layers';
import { assertProperty, pointerArbitrary } from '@/test/support/mixProperties';
import { aLayer } from '@/test/support/records';
import { layersSchema } from '@/types/mix';

const DEFAULT_SPACING = { spacingMinSec: 5, spacingMaxSec: 20 };
const outOfRangeArbitrary = fc.integer({ min: -500, max: 2000 }).map((tenths) => tenths / 10);
const changeArbitrary = fc.oneof(
  pointerArbitrary,
  fc.record(
    {
      volume: outOfRangeArbitrary,
      spacingMinSec: outOfRangeArbitrary,
      spacingMaxSec: outOfRangeArbitrary,
    },
    { requiredKeys: [] },
  ),
);

test('a layer satisfies its schema after any sequence of changes', () => {
  assertProperty(fc.array(changeArbitrary), (changes) => {
    const layer = changes.reduce(changeLayer, aLayer('owl'));
    expect(layersSchema.parse([layer])).toEqual([layer]);
  });
});

test('raising the minimum spacing past the maximum raises the maximum', () => {
  assertProperty(fc.integer({ min: 0, max: 120 }), (seconds) => {
    expect(changeSpacing(DEFAULT_SPACING, { spacingMinSec: seconds })).toEqual({
      spacingMinSec: seconds,
      spacingMaxSec: Math.max(seconds, 20),
    });
  });
});

test('lowering the maximum spacing past the minimum lowers the minimum', () => {
  assertProperty(fc.integer({ min: 0, max: 120 }), (seconds) => {
    expect(changeSpacing(DEFAULT_SPACING, { spacingMaxSec: seconds })).toEqual({
      spacingMinSec: Math.min(seconds, 5),
      spacingMaxSec: seconds,
    });
  });
});

test('spacing is clamped to 0–120 s', () => {
  expect(changeSpacing(DEFAULT_SPACING, { spacingMinSec: -1, spacingMaxSec: 121 })).toEqual({
    spacingMinSec: 0,
    spacingMaxSec: 120,
  });
});
