import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { compareByTime, isSameTarget } from '@/rules/reminders';
import { formatDays, formatTime } from '@/services/reminders/formatting';
import type { ReminderTarget } from '@/types/reminder';

import { useApp } from './useApp';

/** One line per reminder of `target`, such as "10:30 PM · Every Mon, Thu". Lines are not unique. */
export function useReminderLines(target: ReminderTarget): string[] {
  const { t } = useTranslation();
  const { clock, device, stores } = useApp();
  const reminders = useStore(stores.reminders);
  const region = device.region();
  const now = clock.now();

  return Object.values(reminders)
    .filter((reminder) => isSameTarget(reminder.target, target))
    .sort(compareByTime)
    .map((reminder) => `${formatTime(reminder, region)} · ${formatDays(reminder, now, region, t)}`);
}
