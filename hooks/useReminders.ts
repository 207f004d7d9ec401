import { millisecondsInMinute } from 'date-fns/constants';
import { useStore } from 'zustand';

import type { Region } from '@/ports/device';
import { compareByTime } from '@/rules/reminders';
import type { SchedulerStatus } from '@/stores/schedulerStatus';
import type { Reminder } from '@/types/reminder';
import type { Instant } from '@/types/units';

import { useApp } from './useApp';
import { useNow } from './useNow';
import { useSheets } from './useSheets';

/** All reminders, sorted by time of day. */
export function useReminders(): Reminder[] {
  return Object.values(useStore(useApp().stores.reminders)).sort(compareByTime);
}

interface SchedulerControls extends SchedulerStatus {
  rescheduleAll(): Promise<boolean>;
  /** Null in a browser. */
  openSettings: (() => Promise<void>) | null;
}

export function useScheduler(): SchedulerControls {
  const { device, services, stores } = useApp();
  return {
    ...useStore(stores.schedulerStatus),
    rescheduleAll: services.reminders.rescheduleAll,
    openSettings: device.openSettings,
  };
}

/** The inputs for formatting a reminder's time, days and next firing. */
export function useReminderCalendar(): { now: Instant; region: Region } {
  const { device, stores } = useApp();
  // `useNow` sets no timer while paused. Each firing updates this store, which refreshes `now`.
  useStore(stores.schedulerStatus);
  return { now: useNow(millisecondsInMinute), region: device.region() };
}

/** The handler of a reminder's switch. If enabling fails, the editor opens with the error. */
export function useReminderSwitch(reminder: Reminder): (isEnabled: boolean) => Promise<void> {
  const { reminders } = useApp().services;
  const { open } = useSheets();

  return async (isEnabled) => {
    if (!isEnabled) return reminders.disableReminder(reminder);
    const error = await reminders.saveReminder(reminder.target, reminder, reminder.id);
    if (error) open({ name: 'reminderEditor', reminder, error });
  };
}
