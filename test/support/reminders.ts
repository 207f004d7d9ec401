import { randomUUID } from 'node:crypto';

import { STARTER_MIX } from '@/data/starterMix';

export const STARTER_TARGET = { kind: 'mix', id: STARTER_MIX.id };

function parseTime(time) {
  const [hour, minute] = time.split(':').map(Number);
  return { hour, minute };
}

/** `weekdays` are ISO (Monday is 1), and `time` is `HH:mm`. */
export function createWeeklyTiming(weekdays, time = '22:30') {
  return { repeat: 'weekly', date: null, weekdays, ...parseTime(time) };
}

export function createOneTimeTiming(date, time = '22:30') {
  return { repeat: 'once', date, weekdays: [], ...parseTime(time) };
}

export function createReminder(target, timing, overrides = {}) {
  return { id: randomUUID(), target, ...timing, enabled: true, scheduledIds: [], ...overrides };
}

export function getReminders(phone) {
  return Object.values(phone.stores.reminders.getState());
}

/** Resolves to the `ReminderError`, or null. The default `timing` is every Monday at 22:30. */
export function saveReminder(phone, target = STARTER_TARGET, timing = createWeeklyTiming([1])) {
  return phone.services.reminders.saveReminder(target, timing);
}
