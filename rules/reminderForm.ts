import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { formatISO } from 'date-fns/formatISO';

import type { Reminder, ReminderTarget, Timing } from '@/types/reminder';
import type { TimeOfDay } from '@/types/sleepTimer';
import type { Instant } from '@/types/units';

import { getNextFiring } from './reminders';
import { onDayAt } from './sleepTimer';

/** The editor's values. It holds both `date` and `weekdays`, so changing `repeat` loses neither. */
export interface ReminderFormValues extends TimeOfDay {
  target: ReminderTarget | null;
  repeat: Timing['repeat'];
  date: string;
  /** While true, changing the time moves `date` to that time's next occurrence. */
  isDateAutomatic: boolean;
  weekdays: number[];
}

export function formatIsoDate(date: Date | Instant): string {
  return formatISO(date, { representation: 'date' });
}

/** Today if `time` is after `now`, otherwise tomorrow. */
function getNextDate(time: TimeOfDay, now: Instant): string {
  return formatIsoDate(onDayAt(now, time).getTime() > now ? now : addDays(now, 1));
}

/** A one-time reminder at the next full hour. */
export function getDefaultValues(target: ReminderTarget | null, now: Instant): ReminderFormValues {
  const time = { hour: addHours(now, 1).getHours(), minute: 0 };
  const date = getNextDate(time, now);
  return { ...time, target, repeat: 'once', date, isDateAutomatic: true, weekdays: [] };
}

export function getReminderValues(reminder: Reminder, now: Instant): ReminderFormValues {
  const { target, hour, minute, repeat, weekdays } = reminder;
  const date = reminder.date ?? getNextDate(reminder, now);
  const hasFutureDate = repeat === 'once' && getNextFiring(reminder, now) !== null;
  return { target, hour, minute, repeat, date, isDateAutomatic: !hasFutureDate, weekdays };
}

export function applyTime(
  values: ReminderFormValues,
  time: TimeOfDay,
  now: Instant,
): ReminderFormValues {
  const date = values.isDateAutomatic ? getNextDate(time, now) : values.date;
  return { ...values, ...time, date };
}

export function getTiming({ hour, minute, repeat, date, weekdays }: ReminderFormValues): Timing {
  return repeat === 'once'
    ? { hour, minute, repeat, date, weekdays: [] }
    : { hour, minute, repeat, date: null, weekdays };
}
