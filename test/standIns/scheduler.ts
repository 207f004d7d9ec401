import { getNextFiring, getSlots } from '@/rules/reminders';

import { createEvents } from './events';

/** A `Scheduler` whose state survives `kill`. It records calls, and lets a test fire and tap. */
export function createTestScheduler(clock) {
  const events = createEvents();
  let hasTapListener = false;
  let launchTap = null;

  const scheduler = {
    calls: [],
    /** `{ id, timing, target, title, body }` by ID. */
    pending: new Map(),
    /** The fired notifications, each with its `firingId`. */
    delivered: [],
    permission: 'undetermined',
    delivery: { kind: 'exact' },
    /** Resolves to the user's response to the permission prompt. */
    showPrompt: async () => 'granted',
    /** Awaited by `schedule`. Override it to inject a delay or a rejection. */
    onSchedule: async (_reminder) => {},

    hasPermission: async () => scheduler.permission === 'granted',
    async requestPermission() {
      if (scheduler.permission === 'undetermined') {
        scheduler.calls.push(['prompt']);
        scheduler.permission = await scheduler.showPrompt();
      }
      return scheduler.hasPermission();
    },
    getDelivery: () => scheduler.delivery,
    async schedule(reminder, text) {
      scheduler.calls.push(['schedule', reminder.id]);
      await scheduler.onSchedule(reminder);
      const slots = getSlots(reminder);
      for (const slot of slots) {
        scheduler.pending.set(slot.id, { ...slot, ...text, target: reminder.target });
      }
      return slots.map(({ id }) => id);
    },
    async cancel(ids) {
      scheduler.calls.push(['cancel', ids]);
      for (const id of ids) scheduler.pending.delete(id);
    },
    getPendingIds: async () => [...scheduler.pending.keys()],
    onDue: events.on('due'),
    onTap(listener) {
      hasTapListener = true;
      if (launchTap) listener(launchTap);
      launchTap = null;
      return events.on('tap')(listener);
    },

    /** Delivers the pending notification `id` without advancing the clock. */
    fireNotification(id = [...scheduler.pending.keys()][0]) {
      const firingId = `${id}@${scheduler.delivered.length}`;
      const notification = { ...scheduler.pending.get(id), firingId };
      if (notification.timing.repeat === 'once') scheduler.pending.delete(id);
      scheduler.delivered.push(notification);
      events.emit('due');
      return notification;
    },

    /** Advances the clock to the earliest pending notification, and delivers it. */
    advanceToNextFiring() {
      const getDueAt = ({ timing }) => getNextFiring(timing, clock.now());
      const [next] = [...scheduler.pending.values()].sort((a, b) => getDueAt(a) - getDueAt(b));
      clock.advance(getDueAt(next) - clock.now());
      return scheduler.fireNotification(next.id);
    },

    /** Emits a tap, or buffers it until launch. A second call with one `firingId` is a replay. */
    tapNotification({ firingId, target } = scheduler.delivered.at(-1)) {
      const tap = { firingId, target, receivedAt: clock.now() };
      if (hasTapListener) events.emit('tap', tap);
      else launchTap = tap;
    },

    kill() {
      events.clear();
      hasTapListener = false;
    },
  };
  return scheduler;
}
