import { countdownFor, fadeStart, parseMinutes } from '@/rules/sleepTimer';
import { inTimeZone } from '@/test/support/timeZone';

test.each(['', ' ', '0', '721', '1.5', '1,5', '-5', 'ten', '1e2', '0x10', '2 0'])(
  '%j is not minutes',
  (typed) => {
    expect(parseMinutes(typed)).toBeNull();
  },
);

test.each([
  [' 20 ', 20],
  ['1', 1],
  ['720', 720],
  ['045', 45],
  ['２０', 20],
])('%j is %d minutes', (typed, minutes) => {
  expect(parseMinutes(typed)).toBe(minutes);
});

const until = (hour, minute, now) =>
  countdownFor({ mode: 'atTime', time: { hour, minute } }, Date.parse(now));

describe('"At time" in New York', () => {
  inTimeZone('America/New_York');

  test.each([
    ['later today', '2027-01-07T22:00-05:00', [23, 40], '2027-01-07T23:40-05:00'],
    ['across midnight', '2027-01-07T23:50-05:00', [0, 10], '2027-01-08T00:10-05:00'],
    ['this very minute', '2027-01-07T22:00-05:00', [22, 0], '2027-01-08T22:00-05:00'],
    ['across the spring change', '2027-03-13T23:00-05:00', [7, 0], '2027-03-14T07:00-04:00'],
    ['in the hour that is skipped', '2027-03-13T23:00-05:00', [2, 30], '2027-03-14T03:30-04:00'],
    ['the night after the skip', '2027-03-14T23:00-04:00', [2, 30], '2027-03-15T02:30-04:00'],
    ['across the autumn change', '2027-11-06T23:00-04:00', [7, 0], '2027-11-07T07:00-05:00'],
    ['just past, before that change', '2027-11-06T23:10-04:00', [23, 0], '2027-11-07T23:00-05:00'],
    ['in the repeated hour', '2027-11-06T23:00-04:00', [1, 30], '2027-11-07T01:30-04:00'],
    ['between its two showings', '2027-11-07T01:10-05:00', [1, 30], '2027-11-07T01:30-05:00'],
  ])('%s', (_case, now, [hour, minute], end) => {
    expect(new Date(until(hour, minute, now).endAt)).toEqual(new Date(end));
  });

  test('the fade takes the time that is left, if that is under a minute', () => {
    const countdown = until(22, 1, '2027-01-07T22:00:35-05:00');
    expect([countdown.fadeSec, fadeStart(countdown)]).toEqual([25, countdown.setAt]);
  });
});
