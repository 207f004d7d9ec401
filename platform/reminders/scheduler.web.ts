import { createNanoEvents } from 'nanoevents';

import type { Cancel, Clock } from '@/ports/clock';
import type { NotificationTap, NotificationText, Scheduler } from '@/ports/scheduler';
import { getNextFiring, getSlots, MAX_DELIVERY_DELAY_MS } from '@/rules/reminders';
import type { ReminderTarget, Timing } from '@/types/reminder';
import type { Milliseconds } from '@/types/units';

/** Timers pause during system sleep, so the wall clock is polled at least this often. */
const MAX_TIMEOUT_MS: Milliseconds = 60_000;

interface PendingNotification {
  timing: Timing;
  target: ReminderTarget;
  text: NotificationText;
}

/** The browser `Scheduler`: a page timer and the Notification API. It needs the tab to be open. */
export function createScheduler(clock: Clock): Scheduler {
  const events = createNanoEvents<{ due(): void; tap(tap: NotificationTap): void }>();
  const pending = new Map<string, PendingNotification>();
  // Safari on iOS has no Notification API.
  const isSupported = 'Notification' in globalThis;
  let lastCheckedAt = clock.now();
  let cancelTimer: Cancel | undefined;

  function showNotification(firingId: string, { target, text }: PendingNotification): void {
    // `tag` deduplicates the notification across tabs.
    const options = { body: text.body, tag: firingId, silent: true };
    const notification = new Notification(text.title, options);
    notification.addEventListener('click', () => {
      window.focus();
      notification.close();
      events.emit('tap', { firingId, target, receivedAt: clock.now() });
    });
    events.emit('due');
  }

  function showDueNotifications(): void {
    const now = clock.now();
    const windowStart = Math.max(lastCheckedAt, now - MAX_DELIVERY_DELAY_MS);
    lastCheckedAt = now;
    for (const [id, entry] of pending) {
      const dueAt = getNextFiring(entry.timing, windowStart);
      if (getNextFiring(entry.timing, now) === null) pending.delete(id);
      if (dueAt !== null && dueAt <= now) showNotification(`${id}@${dueAt}`, entry);
    }
  }

  function restartTimer(): void {
    cancelTimer?.();
    if (pending.size === 0) return;
    const delays = [...pending.values()].map(
      ({ timing }) => (getNextFiring(timing, lastCheckedAt) ?? Infinity) - clock.now(),
    );
    cancelTimer = clock.after(Math.min(...delays, MAX_TIMEOUT_MS), () => {
      showDueNotifications();
      restartTimer();
    });
  }

  return {
    hasPermission: async () => isSupported && Notification.permission === 'granted',
    requestPermission: async () =>
      isSupported && (await Notification.requestPermission()) === 'granted',
    getDelivery: () => ({ kind: 'whileOpen' }),

    async schedule(reminder, text) {
      // Advances `lastCheckedAt`, so the new slots do not fire for a time before this call.
      showDueNotifications();
      const slots = getSlots(reminder);
      for (const { id, timing } of slots)
        pending.set(id, { timing, target: reminder.target, text });
      restartTimer();
      return slots.map(({ id }) => id);
    },

    async cancel(ids) {
      for (const id of ids) pending.delete(id);
      restartTimer();
    },

    getPendingIds: async () => [...pending.keys()],
    onDue: (listener) => events.on('due', listener),
    onTap: (listener) => events.on('tap', listener),
  };
}
