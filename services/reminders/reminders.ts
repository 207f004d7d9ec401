import { isWithinLimit, validateTiming } from '@/rules/reminders';
import type { Core } from '@/services/core';
import { removeRecord } from '@/stores/archive/archive';
import type { Reminder, ReminderError, ReminderTarget, Timing } from '@/types/reminder';

import { formatNextFiring } from './formatting';
import { createReconciler, type Reconciler } from './reconciler';
import { getTargetName } from './targets';
import { watchTargets } from './targetWatcher';

export interface Reminders {
  /** Creates or replaces the reminder `id`, enabled. On an error, nothing is stored. */
  saveReminder(target: ReminderTarget, timing: Timing, id?: string): Promise<ReminderError | null>;
  disableReminder(reminder: Reminder): void;
  /** Shows a message with Undo. */
  deleteReminder(reminder: Reminder): void;
  rescheduleAll: Reconciler['rescheduleAll'];
}

export function createReminders(core: Core): Reminders {
  const { chance, clock, device, say, scheduler, t } = core;
  const { reminders, schedulerStatus } = core.stores;
  const reconciler = createReconciler(core);

  watchTargets(core.stores, reconciler);
  scheduler.onDue(reconciler.scheduleChanges);
  device.onForeground(reconciler.rescheduleAll);
  void reconciler.rescheduleAll();

  function storeReminder(reminder: Reminder): Promise<boolean> {
    reminders.setState({ [reminder.id]: { ...reminder, scheduledIds: [] } });
    return reconciler.scheduleChanges();
  }

  function validateReminder(reminder: Reminder): ReminderError | null {
    const now = clock.now();
    if (getTargetName(core, reminder.target) === undefined) return 'noTarget';
    const timingError = validateTiming(reminder, now);
    if (timingError) return timingError;
    return isWithinLimit(reminder, Object.values(reminders.getState()), now) ? null : 'tooMany';
  }

  async function requestPermission(): Promise<ReminderError | null> {
    try {
      const hasPermission = await scheduler.requestPermission(t('shell.tabs.reminders'));
      const isNewGrant = hasPermission && !schedulerStatus.getState().hasPermission;
      schedulerStatus.setState({ hasPermission });
      // The other reminders were not scheduled while the permission was missing.
      if (isNewGrant) void reconciler.rescheduleAll();
      return hasPermission ? null : 'denied';
    } catch {
      return 'permissionFailed';
    }
  }

  function restoreReminder(reminder: Reminder): void {
    const error = validateReminder(reminder);
    if (error === 'noTarget') say(t('reminders.targetMissing'));
    else void storeReminder({ ...reminder, enabled: reminder.enabled && !error });
  }

  return {
    rescheduleAll: reconciler.rescheduleAll,

    async saveReminder(target, timing, id = chance.uuid()) {
      const reminder = { ...timing, id, target, enabled: true, scheduledIds: [] };
      // Validated twice, because `timing` can expire while the permission prompt is open.
      const error =
        validateReminder(reminder) ?? (await requestPermission()) ?? validateReminder(reminder);
      if (error) return error;
      const when = formatNextFiring(reminder, clock.now(), device.region(), t);
      const isScheduled = await storeReminder(reminder);
      say(isScheduled ? t('reminders.saved', { when }) : t('reminders.schedulingFailed'));
      return null;
    },

    disableReminder: (reminder) => void storeReminder({ ...reminder, enabled: false }),

    deleteReminder(reminder) {
      removeRecord(reminders, reminder.id);
      void reconciler.scheduleChanges();
      say(t('reminders.deleted'), () => restoreReminder(reminder));
    },
  };
}
