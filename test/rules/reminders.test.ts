import { getISODay } from 'date-fns/getISODay';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import fc from 'fast-check';

import { applyTime, getDefaultValues, getReminderValues } from '@/rules/reminderForm';
import { getNextFiring } from '@/rules/reminders';
import {
  createOneTimeTiming,
  createReminder,
  createWeeklyTiming,
  STARTER_TARGET,
} from '@/test/support/reminders';
import { inTimeZone } from '@/test/support/timeZone';
import { WEEKDAYS } from '@/types/reminder';

describe('getNextFiring', () => {
  inTimeZone('America/New_York');
  const THURSDAY_EVENING = Date.parse('2027-01-07T22:00-05:00');

  test.each([
    ['later today', createWeeklyTiming([4], '22:01'), '2027-01-07T22:01-05:00'],
    ['next week when due exactly now', createWeeklyTiming([4], '22:00'), '2027-01-14T22:00-05:00'],
    ['the nearest weekday', createWeeklyTiming([1, 7], '07:15'), '2027-01-10T07:15-05:00'],
    ['a future date', createOneTimeTiming('2028-02-29', '00:00'), '2028-02-29T00:00-05:00'],
  ])('returns %s', (_description, timing, expected) => {
    expect(getNextFiring(timing, THURSDAY_EVENING)).toBe(Date.parse(expected));
  });

  test('returns null for a past date', () => {
    expect(getNextFiring(createOneTimeTiming('2027-01-07', '21:59'), THURSDAY_EVENING)).toBeNull();
  });

  test('shifts a time in the daylight saving gap forward', () => {
    const firing = getNextFiring(createOneTimeTiming('2027-03-14', '02:30'), THURSDAY_EVENING);
    expect(firing).toBe(Date.parse('2027-03-14T03:30-04:00'));
  });

  test('does not fire twice in the daylight saving overlap', () => {
    const firstOccurrence = Date.parse('2027-11-07T01:30-04:00');
    const firing = getNextFiring(createWeeklyTiming([7], '01:30'), firstOccurrence);
    expect(firing).toBe(Date.parse('2027-11-14T01:30-05:00'));
  });
});

describe.each(['Europe/Berlin', 'America/Santiago', 'Australia/Lord_Howe'])('in %s', (timeZone) => {
  inTimeZone(timeZone);

  test('a weekly reminder fires on a selected weekday within one week', () => {
    const timings = fc.record({
      repeat: fc.constant('weekly'),
      weekdays: fc.subarray(WEEKDAYS, { minLength: 1 }),
      hour: fc.nat(23),
      minute: fc.nat(59),
    });
    const instants = fc.integer({ min: Date.parse('2027-01-01'), max: Date.parse('2028-01-01') });
    const property = fc.property(timings, instants, (timing, now) => {
      const firing = getNextFiring(timing, now);
      expect(timing.weekdays).toContain(getISODay(firing));
      expect(firing).toBeGreaterThan(now);
      expect(firing - now).toBeLessThanOrEqual(7 * millisecondsInDay + millisecondsInHour);
    });
    fc.assert(property, { seed: 48, numRuns: 300 });
  });
});

describe('the form', () => {
  const NOW = new Date(2027, 0, 7, 22, 10).getTime();
  const MORNING = { hour: 7, minute: 0 };

  test('defaults to the next full hour', () => {
    expect(getDefaultValues(null, NOW)).toMatchObject({ date: '2027-01-07', hour: 23, minute: 0 });
  });

  test('defaults to tomorrow in the last hour of the day', () => {
    const values = getDefaultValues(null, NOW + millisecondsInHour);
    expect(values).toMatchObject({ date: '2027-01-08', hour: 0 });
  });

  test('moves an automatic date to tomorrow for a past time', () => {
    expect(applyTime(getDefaultValues(null, NOW), MORNING, NOW).date).toBe('2027-01-08');
  });

  test('keeps the date of a future reminder when the time changes', () => {
    const reminder = createReminder(STARTER_TARGET, createOneTimeTiming('2027-02-01'));
    expect(applyTime(getReminderValues(reminder, NOW), MORNING, NOW).date).toBe('2027-02-01');
  });
});
