/** @jest-environment ./test/support/nodeEnvironment.js */
import { AndroidImportance } from '@/test/doubles/expoNotifications';
import { launchWithPhoneScheduler, mockOpenExactAlarmSetting } from '@/test/support/phoneScheduler';
import {
  createOneTimeTiming,
  createWeeklyTiming,
  saveReminder,
  STARTER_TARGET,
} from '@/test/support/reminders';
import { inTimeZone } from '@/test/support/timeZone';

inTimeZone('Europe/Berlin');

let phone, system;
beforeEach(async () => {
  ({ phone, system } = await launchWithPhoneScheduler());
});

/** Both are due at 22:30 on the test clock's first day. */
const TIMINGS = [createWeeklyTiming([4]), createOneTimeTiming('2027-01-07')];

const getDelivery = () => phone.stores.schedulerStatus.getState().delivery;

test.each(TIMINGS)('repeat "$repeat" follows a time zone change on foreground', async (timing) => {
  await saveReminder(phone, STARTER_TARGET, timing);
  globalThis.setTimeZone('America/New_York');
  await phone.enterForeground();
  await system.advanceToNextFiring();
  expect(phone.clock.now()).toBe(Date.parse('2027-01-07T22:30-05:00'));
});

test('a blocked channel counts as a denied permission', async () => {
  await saveReminder(phone);
  system.channels.get('reminders').importance = AndroidImportance.NONE;
  expect(await saveReminder(phone)).toBe('denied');
});

describe('without the exact-alarm permission', () => {
  beforeEach(() => {
    system.canScheduleExactAlarms = false;
  });

  test('the delivery status opens the system setting', async () => {
    await saveReminder(phone);
    getDelivery().openSetting();
    expect(mockOpenExactAlarmSetting).toHaveBeenCalledTimes(1);
  });

  test('granting it reschedules with an exact alarm', async () => {
    await saveReminder(phone, STARTER_TARGET, TIMINGS[0]);
    system.canScheduleExactAlarms = true;
    await phone.enterForeground();
    await system.advanceToNextFiring();
    expect(phone.clock.now()).toBe(Date.parse('2027-01-07T22:30+01:00'));
  });

  test.each(TIMINGS)('repeat "$repeat" keeps an overdue alarm on foreground', async (timing) => {
    await saveReminder(phone, STARTER_TARGET, timing);
    phone.clock.advance(35 * 60_000);
    await phone.enterForeground();
    await system.advanceToNextFiring();
    expect(phone.clock.now()).toBe(Date.parse('2027-01-07T22:50+01:00'));
  });
});
