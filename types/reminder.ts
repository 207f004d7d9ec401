import { z } from 'zod';

import { timeOfDaySchema } from './sleepTimer';
import { soundRefSchema } from './sound';

/** ISO: Monday is 1. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const weekdaysSchema = z.array(z.int().min(1).max(WEEKDAYS.length));

export const reminderTargetSchema = soundRefSchema.or(
  z.object({ kind: z.literal('mix'), id: z.uuid() }),
);
export type ReminderTarget = z.infer<typeof reminderTargetSchema>;

/** When a reminder is due, in the device's current time zone. */
const timingSchema = z.discriminatedUnion('repeat', [
  timeOfDaySchema.extend({
    repeat: z.literal('once'),
    date: z.iso.date(),
    weekdays: weekdaysSchema.max(0),
  }),
  timeOfDaySchema.extend({
    repeat: z.literal('weekly'),
    date: z.null(),
    weekdays: weekdaysSchema.min(1),
  }),
]);
export type Timing = z.infer<typeof timingSchema>;

export const reminderSchema = timingSchema.and(
  z.object({
    id: z.uuid(),
    target: reminderTargetSchema,
    enabled: z.boolean(),
    /** IDs of its scheduled notifications. An edit empties this, which marks it for scheduling. */
    scheduledIds: z.array(z.string()),
  }),
);
export type Reminder = z.infer<typeof reminderSchema>;

/** Why a reminder was not saved. */
export type ReminderError =
  'noTarget' | 'noDays' | 'past' | 'tooMany' | 'denied' | 'permissionFailed';
