import { Random } from '@/tools/sounds/kit/random';
import {
  createBeatSchedule,
  createBoutSchedule,
  createSteadySchedule,
  createTurnSchedule,
} from '@/tools/sounds/models/animals/callSchedule';

const LOOP_SEC = 32;
const INDIVIDUAL_COUNT = 8;

const drawCallTimes = (schedule) => schedule(new Random('test'), LOOP_SEC, INDIVIDUAL_COUNT);

/** The intervals between consecutive calls, including the one across the seam. */
function getIntervals(times) {
  const sorted = [...times].sort((a, b) => a - b);
  return sorted.map((time, index) => (sorted[index + 1] ?? sorted[0] + LOOP_SEC) - time);
}

test.each([
  ['steady', createSteadySchedule([0.4, 0.7], 0.1)],
  ['bout', createBoutSchedule({ periodSec: [0.8, 1.1], callCount: [5, 9], pauseSec: [1, 4] })],
  ['beat', createBeatSchedule({ periodSec: 1.25, phase: 0, jitterSec: 0.1 })],
  ['turn', createTurnSchedule(8)],
])('a %s schedule starts every call within the loop', (_, schedule) => {
  const times = drawCallTimes(schedule).flat();
  expect(Math.min(...times)).toBeGreaterThanOrEqual(0);
  expect(Math.max(...times)).toBeLessThan(LOOP_SEC);
});

test('a steady schedule has the same interval across the seam as elsewhere', () => {
  const [times] = drawCallTimes(createSteadySchedule([0.7, 0.7], 0));
  const intervals = getIntervals(times);
  expect(Math.max(...intervals)).toBeCloseTo(Math.min(...intervals), 6);
});

test('a turn schedule has no lull longer than two turns', () => {
  const intervals = getIntervals(drawCallTimes(createTurnSchedule(8)).flat());
  expect(Math.max(...intervals)).toBeLessThan((2 * 8) / INDIVIDUAL_COUNT);
});

test("a turn schedule keeps an individual's calls over a third of a period apart", () => {
  const intervals = drawCallTimes(createTurnSchedule(8)).flatMap(getIntervals);
  expect(Math.min(...intervals)).toBeGreaterThan(8 / 3);
});
