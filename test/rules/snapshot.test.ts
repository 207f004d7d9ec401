import fc from 'fast-check';

import { decodeSnapshot } from '@/rules/sync/decode';
import { encodeSnapshot } from '@/rules/sync/encode';
import { EMPTY_SNAPSHOT, mergeSnapshots } from '@/rules/sync/merge';
import { ACCENTS, THEMES } from '@/types/settings';

const IDS = [1, 2, 3].map((digit) => `00000000-0000-4000-8000-00000000000${digit}`);
const OPTIONS = { seed: 7, numRuns: 150 };

// Few ids and stamps, so that conflicts and ties are frequent.
const stamp = fc.integer({ min: 1, max: 3 }).map((instant) => new Date(instant).toISOString());
const name = fc.constantFrom('Evening', 'Été 🌧', '"quoted" <b>');
const tombstone = stamp.map((updatedAt) => ({ updatedAt, deletedAt: updatedAt }));
const layer = fc.record({
  soundRef: fc.constant({ kind: 'bundled', id: 'owl' }),
  volume: fc.nat(100),
  x: fc.constantFrom(-0.6, 0, 0.125),
  y: fc.constantFrom(-0.8, 0),
  mode: fc.constantFrom('continuous', 'spaced'),
  spacingMinSec: fc.nat(5),
  spacingMaxSec: fc.integer({ min: 5, max: 120 }),
});
const liveFields = { name, updatedAt: stamp, deletedAt: fc.constant(null) };
const mix = fc.record({ ...liveFields, layers: fc.array(layer, { maxLength: 1 }) });
const link = fc.record({
  ...liveFields,
  sourceUrl: fc.constantFrom('https://sounds.example/a.mp3?by=me@home', 'http://nas:8080/b'),
  durationSec: fc.constant(12.5),
  trimStartSec: fc.constantFrom(0, 1.25),
  trimEndSec: fc.constantFrom(9, 12.5),
  createdAt: stamp,
});
const favorite = fc.tuple(stamp, stamp, fc.boolean()).map(([addedAt, updatedAt, isDeleted]) => ({
  soundRef: { kind: 'bundled', id: 'owl' },
  addedAt,
  updatedAt,
  deletedAt: isDeleted ? updatedAt : null,
}));
const snapshot = fc
  .record({
    theme: fc.record({ value: fc.constantFrom(...THEMES), updatedAt: stamp }),
    accent: fc.record({ value: fc.constantFrom(...ACCENTS), updatedAt: stamp }),
    favorites: fc.dictionary(fc.constant('bundled:owl'), favorite, { maxKeys: 1 }),
    mixes: fc.dictionary(fc.constantFrom(...IDS), fc.oneof(mix, tombstone), { maxKeys: 3 }),
    links: fc.dictionary(fc.constantFrom(...IDS), fc.oneof(link, tombstone), { maxKeys: 3 }),
  })
  // fast-check also generates objects with a null prototype.
  .map((value) => JSON.parse(JSON.stringify(value)));

function assertForSnapshots(assertCase) {
  fc.assert(fc.property(snapshot, snapshot, snapshot, assertCase), OPTIONS);
}

describe('mergeSnapshots', () => {
  test('is commutative', () => {
    assertForSnapshots((a, b) => expect(mergeSnapshots(a, b)).toEqual(mergeSnapshots(b, a)));
  });

  test('is associative', () => {
    assertForSnapshots((a, b, c) =>
      expect(mergeSnapshots(mergeSnapshots(a, b), c)).toEqual(
        mergeSnapshots(a, mergeSnapshots(b, c)),
      ),
    );
  });

  test('is idempotent', () => {
    assertForSnapshots((a) => expect(mergeSnapshots(a, a)).toEqual(a));
  });

  test('never prefers an untouched default to an edit', () => {
    assertForSnapshots((a) => expect(mergeSnapshots(EMPTY_SNAPSHOT, a)).toEqual(a));
  });
});

describe('decodeSnapshot', () => {
  const LAYER_ROW = ['owl', 50, 0, 0, 0, 5, 20];
  const VALID_MIX_ROW = [IDS[0], 1, 'Evening', [LAYER_ROW]];
  const createMixRow = (...layers) => [IDS[1], 1, 'Morning', layers];
  const createLinkRow = (url, trimEndSec = 10) => [IDS[2], 1, 'Harbor', url, 10, 0, trimEndSec, 1];

  function decodeFields(fields) {
    const empty = JSON.parse(encodeSnapshot(EMPTY_SNAPSHOT, 0));
    return decodeSnapshot(JSON.stringify({ ...empty, ...fields })).snapshot;
  }

  test('inverts encodeSnapshot', () => {
    assertForSnapshots((a) => expect(decodeSnapshot(encodeSnapshot(a, 0)).snapshot).toEqual(a));
  });

  test.each(['', 'null', '[]', '{"version":1', '{"version":1}'])('reads %j as empty', (text) => {
    expect(decodeSnapshot(text)).toEqual({
      snapshot: EMPTY_SNAPSHOT,
      writtenAt: 0,
      isNewerFormat: false,
    });
  });

  test('recognizes a newer format', () => {
    expect(decodeSnapshot('{"version":2}').isNewerFormat).toBe(true);
  });

  test.each([
    ['an id that is not a UUID', ['__proto__', 1, 'Morning', []]],
    ['a blank name', [IDS[1], 1, ' ', []]],
    ['a 41-character name', [IDS[1], 1, 'x'.repeat(41), []]],
    ['a timestamp out of range', [IDS[1], 8e15, 'Morning', []]],
    ['nine layers', createMixRow(...[...'abcdefghi'].map((id) => LAYER_ROW.with(0, id)))],
    ['a repeated sound', createMixRow(LAYER_ROW, LAYER_ROW)],
    ['a volume above 100', createMixRow(LAYER_ROW.with(1, 101))],
    ['a position outside the unit circle', createMixRow(['owl', 50, 1, 1, 0, 5, 20])],
    ['inverted spacing', createMixRow(LAYER_ROW.with(5, 21))],
    ['a path as a sound id', createMixRow(LAYER_ROW.with(0, '../owl'))],
    ['an undefined link sound', createMixRow(LAYER_ROW.with(0, IDS[2]))],
  ])('drops only the mix with %s', (_defect, row) => {
    expect(Object.keys(decodeFields({ mixes: [row, VALID_MIX_ROW] }).mixes)).toEqual([IDS[0]]);
  });

  test.each([
    ['a file URL', createLinkRow('file:///audio/harbor.mp3')],
    ['credentials', createLinkRow('https://user:secret@sounds.example/a.mp3')],
    ['a trim beyond its duration', createLinkRow('https://sounds.example/a.mp3', 11)],
  ])('drops a link with %s', (_defect, row) => {
    expect(decodeFields({ links: [row] }).links).toEqual({});
  });

  test('keeps a bundled sound that a newer release added', () => {
    const { mixes } = decodeFields({ mixes: [createMixRow(LAYER_ROW.with(0, 'glacier'))] });
    expect(mixes[IDS[1]].layers[0].soundRef).toEqual({ kind: 'bundled', id: 'glacier' });
  });

  test('reads an unknown accent as the untouched default', () => {
    const { accent, mixes } = decodeFields({ accent: ['neon', 5], mixes: [VALID_MIX_ROW] });
    expect([accent, Object.keys(mixes)]).toEqual([EMPTY_SNAPSHOT.accent, [IDS[0]]]);
  });
});
