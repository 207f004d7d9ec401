import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { set } from 'date-fns/set';

import {
  type Countdown,
  type TimeOfDay,
  type TimerChoice,
  timerMinutesSchema,
} from '@/types/sleepTimer';
import type { Instant, Seconds } from '@/types/units';

export const PRESET_MINUTES = [15, 30, 45, 60, 90];
export const EXTRA_MINUTES = 15;

const FADE_SEC: Seconds = 60;

/** Typed minutes, or null unless they are a whole number within the limit. */
export function parseMinutes(typed: string): number | null {
  const digits = typed.normalize('NFKC').trim();
  return /^\d+$/.test(digits) ? (timerMinutesSchema.safeParse(Number(digits)).data ?? null) : null;
}

/** The moment at which the local clock shows `time` on the day of `day`. */
export function onDayAt(day: Date | Instant, { hour, minute }: TimeOfDay): Date {
  return set(day, { hours: hour, minutes: minute, seconds: 0, milliseconds: 0 });
}

/** The next moment at which the local clock shows `time`. */
function nextShowing(time: TimeOfDay, now: Instant): Date {
  const today = onDayAt(now, time);
  if (today.getTime() > now) return today;

  // On the night that clocks go back, a time in the repeated hour comes round twice.
  const tomorrow = onDayAt(addDays(now, 1), time);
  const again = addMinutes(today, tomorrow.getTimezoneOffset() - today.getTimezoneOffset());
  const showsTime = again.getHours() === time.hour && again.getMinutes() === time.minute;
  return showsTime && again.getTime() > now ? again : tomorrow;
}

export function countdownFor(choice: TimerChoice, now: Instant): Countdown {
  const end =
    choice.mode === 'duration' ? addMinutes(now, choice.minutes) : nextShowing(choice.time, now);
  const endAt = end.getTime();
  return { setAt: now, endAt, fadeSec: Math.min(FADE_SEC, (endAt - now) / 1000) };
}

export function fadeStart({ endAt, fadeSec }: Countdown): Instant {
  return endAt - Math.round(fadeSec * 1000);
}
