import { addDays } from 'date-fns/addDays';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { millisecondsInHour } from 'date-fns/constants';

import { type Reminder, type ReminderTarget, type Timing, WEEKDAYS } from '@/types/reminder';
import type { Instant, Milliseconds } from '@/types/units';

import { onDayAt } from './sleepTimer';

/** iOS silently discards pending notifications above this count. */
export const MAX_PENDING_NOTIFICATIONS = 64;

/** How long Android can delay an inexact alarm. The web adapter skips firings older than this. */
export const MAX_DELIVERY_DELAY_MS: Milliseconds = millisecondsInHour;

/** Date arithmetic starts from noon, which no daylight saving transition moves to another date. */
const NOON = { hour: 12, minute: 0 };

/** One pending system notification: a single date, or a single weekday of every week. */
export interface NotificationSlot {
  id: string;
  timing: Timing;
}

export function isSameTarget(a: ReminderTarget, b: ReminderTarget | null): boolean {
  return a.kind === b?.kind && a.id === b.id;
}

function getCandidateDates(timing: Timing, now: Instant): Date[] {
  if (timing.repeat === 'once') return [parseISO(timing.date)];
  const today = onDayAt(now, NOON);
  const dates = Array.from({ length: WEEKDAYS.length + 1 }, (_, offset) => addDays(today, offset));
  return dates.filter((date) => timing.weekdays.includes(getISODay(date)));
}

/**
 * The first firing after `now`, or null if there is none. A time in a daylight saving gap shifts
 * forward by the gap, and a time in an overlap resolves to its first occurrence.
 */
export function getNextFiring(timing: Timing, now: Instant): Instant | null {
  const firings = getCandidateDates(timing, now).map((date) => onDayAt(date, timing).getTime());
  return firings.find((firing) => firing > now) ?? null;
}

/** Whether `timing` was due within `MAX_DELIVERY_DELAY_MS`, so delivery can still be pending. */
export function isInDeliveryWindow(timing: Timing, now: Instant): boolean {
  const firing = getNextFiring(timing, now - MAX_DELIVERY_DELAY_MS);
  return firing !== null && firing <= now;
}

/** Slot IDs are deterministic, so scheduling `reminder` twice creates no duplicates. */
export function getSlots(reminder: Reminder): NotificationSlot[] {
  const buildId = (day: string | number): string =>
    [reminder.id, day, reminder.hour, reminder.minute].join('_');
  if (reminder.repeat === 'once') return [{ id: buildId(reminder.date), timing: reminder }];
  return reminder.weekdays.map((weekday) => ({
    id: buildId(weekday),
    timing: { ...reminder, weekdays: [weekday] },
  }));
}

/** Whether `reminder` is enabled and has a firing after `now`. */
export function isActive(reminder: Reminder, now: Instant): boolean {
  return reminder.enabled && getNextFiring(reminder, now) !== null;
}

export function validateTiming(timing: Timing, now: Instant): 'noDays' | 'past' | null {
  if (getNextFiring(timing, now) !== null) return null;
  return timing.repeat === 'once' ? 'past' : 'noDays';
}

/** Whether `reminder` and the other active `reminders` fit in `MAX_PENDING_NOTIFICATIONS`. */
export function isWithinLimit(reminder: Reminder, reminders: Reminder[], now: Instant): boolean {
  const others = reminders.filter((other) => other.id !== reminder.id && isActive(other, now));
  return [reminder, ...others].flatMap(getSlots).length <= MAX_PENDING_NOTIFICATIONS;
}

export function compareByTime(a: Reminder, b: Reminder): number {
  return a.hour - b.hour || a.minute - b.minute || a.id.localeCompare(b.id);
}
