import { STARTER_MIX } from '@/data/starterMix';
import { bundled } from '@/test/support/records';
import { getReminders, saveReminder, STARTER_TARGET } from '@/test/support/reminders';

const PREMIUM_TARGET = bundled('river');
const TARGETS = [bundled('drizzle'), STARTER_TARGET, PREMIUM_TARGET];

function isPlayable({ id }, expected) {
  if (id === PREMIUM_TARGET.id) return expected.isUnlocked;
  return id !== STARTER_TARGET.id || !expected.isStarterMixDeleted;
}

/** Saves a reminder, and returns the ID of its pending notification. */
async function scheduleNotification({ phone, expected, pick }) {
  const targets = expected.isStarterMixDeleted ? [TARGETS[0], PREMIUM_TARGET] : TARGETS;
  await saveReminder(phone, pick(targets));
  return [...phone.scheduler.pending.keys()].at(-1);
}

/** Taps the oldest untapped notification. If there is none, `notificationId` fires first. */
function tapNotification({ phone, expected }, notificationId) {
  const notification =
    expected.untappedNotifications.shift() ?? phone.scheduler.fireNotification(notificationId);
  expected.tappedNotifications.push(notification);
  const isTargetPlayable = isPlayable(notification.target, expected);
  expected.tap(() => isTargetPlayable);
  phone.scheduler.tapNotification(notification);
}

export const REMINDER_TAPS = {
  async tapReminder(step) {
    tapNotification(step, await scheduleNotification(step));
  },
  async tapReminderFromColdStart(step) {
    const notificationId = await scheduleNotification(step);
    step.killApp();
    tapNotification(step, notificationId);
    await step.launch();
  },
};

export const REMINDER_EDITS = {
  saveReminder: scheduleNotification,
  deleteReminder({ phone, pick }) {
    const reminder = pick(getReminders(phone));
    if (reminder) phone.services.reminders.deleteReminder(reminder);
  },
  deleteReminderTarget({ phone, expected }) {
    expected.isStarterMixDeleted = true;
    phone.services.mixes.remove(STARTER_MIX.id);
  },
};

/** These occur with the app running or closed. */
export const REMINDER_SYSTEM_EVENTS = {
  fireReminder({ phone, expected, pick }) {
    const id = pick([...phone.scheduler.pending.keys()]);
    if (id) expected.untappedNotifications.push(phone.scheduler.fireNotification(id));
  },
  async replayReminderTap({ phone, expected, pick, launch }) {
    const notification = pick(expected.tappedNotifications);
    if (notification) phone.scheduler.tapNotification(notification);
    await launch();
  },
};
