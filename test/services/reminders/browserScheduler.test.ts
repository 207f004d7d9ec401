import { millisecondsInMinute, millisecondsInWeek } from 'date-fns/constants';

import { createScheduler } from '@/platform/reminders/scheduler.web';
import { createTestClock } from '@/test/standIns/clock';
import {
  createOneTimeTiming,
  createReminder,
  createWeeklyTiming,
  STARTER_TARGET,
} from '@/test/support/reminders';

// The test clock starts on Thursday 2027-01-07 at 22:00.

let clock, scheduler;
beforeEach(() => {
  globalThis.Notification = jest.fn(() => new EventTarget());
  clock = createTestClock();
  scheduler = createScheduler(clock);
});

const scheduleTiming = (timing) =>
  scheduler.schedule(createReminder(STARTER_TARGET, timing), { title: 'Title', body: 'Body' });

function simulateSystemSleep(durationMs) {
  clock.areTimersStopped = true;
  clock.advance(durationMs);
  clock.areTimersStopped = false;
  clock.advance(0);
}

test('a weekly reminder fires once per week', async () => {
  await scheduleTiming(createWeeklyTiming([4], '22:01'));
  clock.advance(10 * millisecondsInMinute);
  simulateSystemSleep(millisecondsInWeek);
  expect(Notification).toHaveBeenCalledTimes(2);
});

test('a one-time reminder leaves no timer after firing', async () => {
  await scheduleTiming(createOneTimeTiming('2027-01-07', '22:30'));
  clock.advance(30 * millisecondsInMinute);
  expect(Notification).toHaveBeenCalledTimes(1);
  expect(clock.timers.size).toBe(0);
});

test('a cancelled reminder does not fire', async () => {
  await scheduler.cancel(await scheduleTiming(createWeeklyTiming([4], '22:01')));
  clock.advance(millisecondsInMinute);
  expect(Notification).not.toHaveBeenCalled();
});

test('a reminder does not fire for a time before it was scheduled', async () => {
  clock.advance(10 * millisecondsInMinute);
  await scheduleTiming(createWeeklyTiming([4], '22:05'));
  clock.advance(10 * millisecondsInMinute);
  expect(Notification).not.toHaveBeenCalled();
});

test.each([
  [30, 1],
  [90, 0],
])('after %i minutes of system sleep, %i overdue reminders fire', async (minutes, expected) => {
  await scheduleTiming(createWeeklyTiming([4], '22:01'));
  simulateSystemSleep(minutes * millisecondsInMinute);
  expect(Notification).toHaveBeenCalledTimes(expected);
});

test('a browser without the Notification API denies the permission', async () => {
  delete globalThis.Notification;
  expect(await createScheduler(clock).requestPermission('Reminders')).toBe(false);
});
