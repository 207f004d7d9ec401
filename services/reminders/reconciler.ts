import pLimit from 'p-limit';
import { shallow } from 'zustand/vanilla/shallow';

import { isActive, isInDeliveryWindow } from '@/rules/reminders';
import type { Core } from '@/services/core';
import type { Reminder } from '@/types/reminder';

import { getTargetName } from './targets';

/** Makes the system's pending notifications match the store. Each resolves true on success. */
export interface Reconciler {
  /** Schedules the reminders with empty `scheduledIds`, and cancels orphaned notifications. */
  scheduleChanges(): Promise<boolean>;
  /** Also reschedules the rest: Android alarms ignore time zone changes, and a force stop clears them. */
  rescheduleAll(): Promise<boolean>;
}

type ReminderPredicate = (reminder: Reminder) => boolean;

export function createReconciler(core: Core): Reconciler {
  const { clock, scheduler, t } = core;
  const { reminders, schedulerStatus } = core.stores;
  const getReminders = (): Reminder[] => Object.values(reminders.getState());
  const runSerially = pLimit(1);

  function disableExpiredReminders(): void {
    const now = clock.now();
    for (const reminder of getReminders()) {
      if (!reminder.enabled || isActive(reminder, now)) continue;
      // Keeping the IDs protects a delayed notification from being cancelled as an orphan.
      const scheduledIds = isInDeliveryWindow(reminder, now) ? reminder.scheduledIds : [];
      reminders.setState({ [reminder.id]: { ...reminder, enabled: false, scheduledIds } });
    }
  }

  async function cancelOrphans(): Promise<void> {
    const pendingIds = await scheduler.getPendingIds();
    const ownedIds = new Set(getReminders().flatMap((reminder) => reminder.scheduledIds));
    const orphanIds = pendingIds.filter((id) => !ownedIds.has(id));
    if (orphanIds.length > 0) await scheduler.cancel(orphanIds);
  }

  async function scheduleReminder(reminder: Reminder): Promise<void> {
    const title = getTargetName(core, reminder.target);
    // A target that failed to load can be readable at the next launch, so its notifications stay.
    if (title === undefined) return;
    const body = t(`reminders.notification.${reminder.target.kind === 'mix' ? 'mix' : 'sound'}`);
    const scheduledIds = await scheduler.schedule(reminder, { title, body });
    const isUnchanged = reminders.getState()[reminder.id] === reminder;
    if (isUnchanged && !shallow(scheduledIds, reminder.scheduledIds)) {
      reminders.setState({ [reminder.id]: { ...reminder, scheduledIds } });
    }
  }

  async function reconcileReminders(isStale: ReminderPredicate): Promise<boolean> {
    disableExpiredReminders();
    const hasPermission = await scheduler.hasPermission();
    schedulerStatus.setState({ hasPermission, delivery: scheduler.getDelivery() });
    // Orphans count toward the iOS limit, so they are cancelled first.
    await cancelOrphans();
    if (!hasPermission) return true;
    const stale = getReminders().filter((reminder) => reminder.enabled && isStale(reminder));
    const results = await Promise.allSettled(stale.map(scheduleReminder));
    return results.every(({ status }) => status === 'fulfilled');
  }

  /** Reports a rejection through `schedulerStatus.hasFailed`, which the Reminders tab displays. */
  async function enqueueReconciliation(isStale: ReminderPredicate): Promise<boolean> {
    const hasSucceeded = await runSerially(reconcileReminders, isStale).catch(() => false);
    schedulerStatus.setState({ hasFailed: !hasSucceeded });
    return hasSucceeded;
  }

  return {
    scheduleChanges: () => enqueueReconciliation(({ scheduledIds }) => scheduledIds.length === 0),
    rescheduleAll: () => enqueueReconciliation(() => true),
  };
}
