import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import { setISODay } from 'date-fns/setISODay';
import type { TFunction } from 'i18next';

import { clockText } from '@/i18n/formats';
import type { Region } from '@/ports/device';
import { getNextFiring } from '@/rules/reminders';
import { onDayAt } from '@/rules/sleepTimer';
import { type Timing, WEEKDAYS } from '@/types/reminder';
import type { Instant } from '@/types/units';

/** Its week has no daylight saving transition, so every time of day is valid. */
const REFERENCE_DATE = '2024-01-10';

/** Translation keys, indexed by the number of days from today. */
const RELATIVE_DAY_KEYS = ['today', 'tomorrow'] as const;

/** The ISO weekdays, starting at `firstWeekday`. */
export function getOrderedWeekdays({ firstWeekday }: Region): number[] {
  const startIndex = WEEKDAYS.indexOf(firstWeekday);
  return [...WEEKDAYS.slice(startIndex), ...WEEKDAYS.slice(0, startIndex)];
}

/** "M", "Mon" or "Monday". */
export function formatWeekday(
  weekday: number,
  width: 'narrow' | 'short' | 'long',
  { locale }: Region,
): string {
  const date = setISODay(parseISO(REFERENCE_DATE), weekday);
  return date.toLocaleDateString(locale, { weekday: width });
}

export function formatTime(timing: Timing, region: Region): string {
  return clockText(onDayAt(parseISO(REFERENCE_DATE), timing), region);
}

function formatDate(date: Date, now: Instant, { locale }: Region): string {
  const year = isSameYear(date, now) ? undefined : 'numeric';
  return date.toLocaleDateString(locale, {
    weekday: 'short',
    month: 'short',
    day: 'numeric',
    year,
  });
}

/** "Every day", "Every Mon, Thu" or "Once, on Tue, Jan 12". */
export function formatDays(timing: Timing, now: Instant, region: Region, t: TFunction): string {
  if (timing.repeat === 'once') {
    return t('reminders.days.once', { date: formatDate(parseISO(timing.date), now, region) });
  }
  const selected = getOrderedWeekdays(region).filter((day) => timing.weekdays.includes(day));
  if (selected.length === WEEKDAYS.length) return t('reminders.days.daily');
  const width = selected.length > 1 ? 'short' : 'long';
  const names = selected.map((weekday) => formatWeekday(weekday, width, region));
  return t('reminders.days.weekly', { days: names.join(', ') });
}

/** "tomorrow at 7:15 AM", or null if `timing` has no firing after `now`. */
export function formatNextFiring(
  timing: Timing,
  now: Instant,
  region: Region,
  t: TFunction,
): string | null {
  const firing = getNextFiring(timing, now);
  if (firing === null) return null;
  const key = RELATIVE_DAY_KEYS.at(differenceInCalendarDays(firing, now)) ?? 'later';
  return t(`reminders.when.${key}`, {
    date: formatDate(new Date(firing), now, region),
    time: clockText(firing, region),
  });
}
