import { createI18n } from '@/i18n';
import { formatDays, formatNextFiring } from '@/services/reminders/formatting';
import { createOneTimeTiming, createWeeklyTiming } from '@/test/support/reminders';
import { WEEKDAYS } from '@/types/reminder';

const { t } = createI18n();
const NOW = new Date(2027, 0, 7, 22, 0).getTime();
const US = { locale: 'en-US', uses24HourClock: false, firstWeekday: 7 };
const GERMANY = { locale: 'de-DE', uses24HourClock: true, firstWeekday: 1 };

test.each([
  ['Every day', createWeeklyTiming(WEEKDAYS), US],
  ['Every Monday', createWeeklyTiming([1]), US],
  ['Every Sun, Mon', createWeeklyTiming([1, 7]), US],
  ['Every Mo, So', createWeeklyTiming([1, 7]), GERMANY],
  ['Once, on Tue, Jan 12', createOneTimeTiming('2027-01-12'), US],
  ['Once, on Wed, Jan 12, 2028', createOneTimeTiming('2028-01-12'), US],
])('formatDays returns "%s"', (expected, timing, region) => {
  expect(formatDays(timing, NOW, region, t)).toBe(expected);
});

test.each([
  [/^today at 10:30\sPM$/, createWeeklyTiming([4]), US],
  [/^tomorrow at 22:30$/, createWeeklyTiming([5]), GERMANY],
  [/^Mon, Jan 11 at 10:30\sPM$/, createWeeklyTiming([1]), US],
])('formatNextFiring matches %s', (expected, timing, region) => {
  expect(formatNextFiring(timing, NOW, region, t)).toMatch(expected);
});
