import { z } from 'zod';

import type { Instant, Seconds } from './units';

export const MAX_TIMER_MINUTES = 720;

export const timeOfDaySchema = z.object({
  hour: z.int().min(0).max(23),
  minute: z.int().min(0).max(59),
});
export type TimeOfDay = z.infer<typeof timeOfDaySchema>;

export const timerMinutesSchema = z.int().min(1).max(MAX_TIMER_MINUTES);

/** What was chosen in the Sleep Timer sheet. The mode that is not in use keeps its value. */
export const timerChoiceSchema = z.object({
  mode: z.enum(['duration', 'atTime']),
  minutes: timerMinutesSchema,
  time: timeOfDaySchema,
});
export type TimerChoice = z.infer<typeof timerChoiceSchema>;

export interface Countdown {
  setAt: Instant;
  endAt: Instant;
  fadeSec: Seconds;
}

export type SleepTimer =
  | { state: 'idle' | 'done'; countdown: null }
  | { state: 'running' | 'fading'; countdown: Countdown };
