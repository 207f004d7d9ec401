import fc from 'fast-check';

import { CATALOGUE } from '@/data/catalogue';
import { planTakes } from '@/rules/takePlan';
import { createTestChance } from '@/test/standIns/chance';
import { SAMPLE_RATE } from '@/types/units';

function tenMinutesOf(pool, fraction) {
  const cues = [];
  for (const cue of planTakes({ first: 0, ...pool }, fraction)) {
    if (cue.at > 600 || cues.length > 2000) return cues;
    cues.push({ ...cue, end: cue.at + pool.durations[cue.take] });
  }
}

/** The largest share of takes that come again after one and the same time, to within 0.1 s. */
function periodicShare(cues) {
  const firstHalf = cues.filter(({ at }) => at < 300);
  const counts = new Map();
  for (const cue of firstHalf) {
    for (const later of cues.filter(({ take, at }) => take === cue.take && at > cue.at)) {
      const lag = Math.round((later.at - cue.at) * 10);
      counts.set(lag, (counts.get(lag) ?? 0) + 1);
    }
  }
  return Math.max(...counts.values()) / firstHalf.length;
}

const findRepeatedCues = (cues) => cues.filter(({ take }, index) => take === cues[index - 1]?.take);

const EVENTFUL = CATALOGUE.filter(({ takes }) => takes);

test.each(EVENTFUL)(
  'over ten minutes, $id repeats no take and keeps no period',
  ({ id, takes }) => {
    const durations = takes.clips.map(({ frames }) => frames / SAMPLE_RATE);
    const cues = tenMinutesOf({ durations, gap: takes.gap }, createTestChance(id).fraction);
    expect(findRepeatedCues(cues)).toEqual([]);
    expect(periodicShare(cues)).toBeLessThan(0.35);
  },
);

test('the repeat check detects a pool of one take', () => {
  const pool = { durations: [3], gap: { minSec: 1, maxSec: 4 } };
  expect(findRepeatedCues(tenMinutesOf(pool, createTestChance().fraction))).not.toEqual([]);
});

test('a plan with no chance in it is found to be periodic', () => {
  const pool = { durations: [3, 4, 5], gap: { minSec: 1, maxSec: 4 } };
  expect(periodicShare(tenMinutesOf(pool, () => 0))).toBe(1);
});

test('cues come in order, in at most two lanes, and never overlap within one', () => {
  const seconds = (min, max) => fc.double({ min, max, noNaN: true });
  const property = fc.property(
    fc.array(seconds(0.5, 30), { minLength: 1, maxLength: 12 }),
    seconds(-10, 10),
    seconds(0, 20),
    fc.string(),
    (durations, minSec, spread, seed) => {
      const gap = { minSec, maxSec: minSec + spread };
      const laneEnds = [0, 0];
      return tenMinutesOf({ durations, gap }, createTestChance(seed).fraction).every(
        (cue, index, cues) => {
          const isClear = cue.at >= laneEnds[cue.lane] && cue.at >= (cues[index - 1]?.at ?? 0);
          laneEnds[cue.lane] = cue.end;
          return isClear;
        },
      );
    },
  );
  fc.assert(property, { seed: 48 });
});
