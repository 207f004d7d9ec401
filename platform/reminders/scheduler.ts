import * as Notifications from 'expo-notifications';

import type { Clock } from '@/ports/clock';
import type { Scheduler } from '@/ports/scheduler';
import {
  getNextFiring,
  getSlots,
  isInDeliveryWindow,
  type NotificationSlot,
} from '@/rules/reminders';
import { type Timing, WEEKDAYS } from '@/types/reminder';
import type { Instant } from '@/types/units';

import { getDelivery } from './delivery';
import { CHANNEL_ID, hasPermission, requestPermission, VIBRATION_PATTERN_MS } from './permission';
import { subscribeToResponses } from './responses';

/** Returns null for a past date, which iOS rejects and Android silently discards. */
function createTrigger(
  timing: Timing,
  now: Instant,
): Notifications.SchedulableNotificationTriggerInput | null {
  const { DATE, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
  if (timing.repeat === 'once') {
    const date = getNextFiring(timing, now);
    return date === null ? null : { type: DATE, channelId: CHANNEL_ID, date };
  }
  // `timing.weekdays` are ISO (Monday is 1). In the library, Sunday is 1.
  const weekday = (timing.weekdays[0] % WEEKDAYS.length) + 1;
  return { type: WEEKLY, channelId: CHANNEL_ID, weekday, hour: timing.hour, minute: timing.minute };
}

/** The iOS and Android `Scheduler`, backed by expo-notifications. */
export function createScheduler(clock: Clock): Scheduler {
  // Without a handler, no notification is displayed in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldSetBadge: false,
      // The content has no sound. On Android, false would also disable vibration and the banner.
      shouldPlaySound: true,
    }),
  });

  /** Whether an inexact alarm can be overdue. Replacing it would skip this week's firing. */
  async function isAwaitingDelivery(slot: NotificationSlot, title: string): Promise<boolean> {
    if (getDelivery().kind !== 'inexact' || !isInDeliveryWindow(slot.timing, clock.now())) {
      return false;
    }
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.some(
      ({ identifier, content }) => identifier === slot.id && content.title === title,
    );
  }

  return {
    hasPermission,
    requestPermission,
    getDelivery,
    onTap: subscribeToResponses(clock),

    async schedule(reminder, text) {
      const content = {
        ...text,
        sound: false,
        vibrate: VIBRATION_PATTERN_MS,
        data: { target: reminder.target },
      };
      const slots = getSlots(reminder);
      for (const slot of slots) {
        const trigger = createTrigger(slot.timing, clock.now());
        if (!trigger || (await isAwaitingDelivery(slot, text.title))) continue;
        await Notifications.scheduleNotificationAsync({ identifier: slot.id, content, trigger });
      }
      return slots.map(({ id }) => id);
    },

    async cancel(ids) {
      for (const id of ids) await Notifications.cancelScheduledNotificationAsync(id);
    },

    async getPendingIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },

    onDue(listener) {
      const subscription = Notifications.addNotificationReceivedListener(listener);
      return () => subscription.remove();
    },
  };
}
