import { screen } from 'expo-router/testing-library';

import { selectDateTime } from '@/test/support/dateTimePicker';
import { bundled } from '@/test/support/records';
import {
  createOneTimeTiming,
  createWeeklyTiming,
  getReminders,
  saveReminder,
  STARTER_TARGET,
} from '@/test/support/reminders';
import { acting, pressButton, pressControl, renderApp } from '@/test/support/renderApp';

// The test clock starts on Thursday 2027-01-07 at 22:00.

let phone;
beforeEach(async () => {
  phone = await renderApp('/reminders');
});

describe('the editor', () => {
  beforeEach(() => pressButton('Add reminder'));

  test('saves a weekly reminder', async () => {
    await selectDateTime('Time', new Date(2024, 0, 10, 7, 15));
    await pressControl('radio', 'Repeat');
    await pressControl('checkbox', 'Sunday');
    await pressControl('checkbox', 'Monday');
    await pressButton('Save');
    expect(getReminders(phone)).toMatchObject([createWeeklyTiming([1, 7], '07:15')]);
  });

  test('saves a one-time reminder', async () => {
    await selectDateTime('Date', new Date(2027, 0, 12));
    await selectDateTime('Time', new Date(2024, 0, 10, 14, 0));
    await pressButton('Save');
    expect(getReminders(phone)).toMatchObject([createOneTimeTiming('2027-01-12', '14:00')]);
  });

  test('saves a favorite sound as the target', async () => {
    await acting(() => phone.services.favorites.toggle(bundled('brook')));
    await pressButton(/Change mix or sound/);
    await pressControl('radio', /^Brook/);
    await pressButton('Save');
    expect(getReminders(phone)).toMatchObject([{ target: bundled('brook') }]);
  });

  describe('after a denied permission', () => {
    beforeEach(async () => {
      phone.scheduler.showPrompt = async () => 'denied';
      await selectDateTime('Time', new Date(2024, 0, 10, 23, 45));
      await pressButton('Save');
    });

    test('links to the system settings', async () => {
      await pressButton('Open settings');
      expect(phone.device.settingsOpened).toBe(1);
    });

    test('keeps its values for the next save', async () => {
      phone.scheduler.permission = 'granted';
      await pressButton('Save');
      expect(getReminders(phone)).toMatchObject([{ hour: 23, minute: 45 }]);
    });
  });
});

describe('the list', () => {
  test('updates the next firing when a reminder fires', async () => {
    await acting(() => saveReminder(phone, STARTER_TARGET, createWeeklyTiming([4])));
    expect(screen.getByText('Next: today at 10:30 PM')).toBeOnTheScreen();
    await acting(phone.scheduler.advanceToNextFiring);
    expect(screen.getByText('Next: Thu, Jan 14 at 10:30 PM')).toBeOnTheScreen();
  });

  test('opens the editor with an error when an expired reminder is switched on', async () => {
    await acting(() => saveReminder(phone, STARTER_TARGET, createOneTimeTiming('2027-01-07')));
    await acting(phone.scheduler.advanceToNextFiring);
    await pressControl('switch', /^Porch at Dusk/);
    expect(screen.getByText(/That time has passed/)).toBeOnTheScreen();
  });

  test('offers the exact-alarm setting when delivery is inexact', async () => {
    phone.scheduler.delivery = { kind: 'inexact', openSetting: jest.fn() };
    await acting(() => saveReminder(phone));
    await pressButton('Allow exact times');
    expect(phone.scheduler.delivery.openSetting).toHaveBeenCalledTimes(1);
  });
});
