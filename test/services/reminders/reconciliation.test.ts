import { STARTER_MIX } from '@/data/starterMix';
import { markDeleted } from '@/rules/stamps';
import { wrap } from '@/stores/archive/envelope';
import { settle } from '@/test/standIns/clock';
import { launchPhone } from '@/test/support/phone';
import { aUserSound, bundled } from '@/test/support/records';
import {
  createOneTimeTiming,
  getReminders,
  saveReminder,
  STARTER_TARGET,
} from '@/test/support/reminders';

const STARTER_MIX_KEY = `tinroof/mixes/${STARTER_MIX.id}`;

let phone;
beforeEach(async () => {
  phone = await launchPhone();
});

const getPendingTitles = () => [...phone.scheduler.pending.values()].map(({ title }) => title);
const getStatus = () => phone.stores.schedulerStatus.getState();

describe('a target', () => {
  test('check 12: deleting a mix removes its reminder and cancels its notifications', async () => {
    await saveReminder(phone);
    await saveReminder(phone, bundled('drizzle'));
    phone.services.mixes.remove(STARTER_MIX.id);
    await settle();
    expect(getReminders(phone)).toMatchObject([{ target: bundled('drizzle') }]);
    expect(getPendingTitles()).toEqual(['Drizzle']);
  });

  test('deleting a user sound removes its reminder and cancels its notifications', async () => {
    const sound = aUserSound();
    phone.stores.userSounds.setState({ [sound.id]: sound });
    expect(await saveReminder(phone, { kind: 'user', id: sound.id })).toBeNull();
    phone.stores.userSounds.setState({ [sound.id]: markDeleted(sound, phone.clock.now()) });
    await settle();
    expect(getReminders(phone)).toEqual([]);
    expect(getPendingTitles()).toEqual([]);
  });

  test('removing a favorite keeps its reminder', async () => {
    phone.services.favorites.toggle(bundled('drizzle'));
    await saveReminder(phone, bundled('drizzle'));
    phone.services.favorites.toggle(bundled('drizzle'));
    await phone.relaunch();
    expect(getPendingTitles()).toEqual(['Drizzle']);
  });

  test('a corrupt mix record keeps its reminder', async () => {
    await phone.play('drizzle');
    const { id } = phone.services.mixes.saveDraftAs('Evening');
    await saveReminder(phone, { kind: 'mix', id });
    await phone.archive.flush();
    phone.storage.entries.set(`tinroof/mixes/${id}`, '{');
    await phone.relaunch();
    expect(getReminders(phone)).toHaveLength(1);
    expect(getPendingTitles()).toEqual(['Evening']);
  });

  test.each([
    'Late Porch',
    '🌧️ 👨‍👩‍👧‍👦 Rain',
    'مطر على السطح',
    '<b>Rain</b> & "wind"',
    '{{name}} $t(common.save) %s %@ $&',
  ])('renaming a mix to %s sets the notification title verbatim', async (name) => {
    await saveReminder(phone);
    phone.services.mixes.rename(STARTER_MIX.id, name);
    await settle();
    expect(getPendingTitles()).toEqual([name]);
  });
});

describe('a one-time reminder', () => {
  beforeEach(() => saveReminder(phone, STARTER_TARGET, createOneTimeTiming('2027-01-07', '22:30')));

  test('disables itself after firing with the app open', async () => {
    phone.scheduler.advanceToNextFiring();
    await settle();
    expect(getReminders(phone)).toMatchObject([{ enabled: false }]);
  });

  test('disables itself after firing with the app closed', async () => {
    await phone.archive.flush();
    phone.kill();
    phone.scheduler.advanceToNextFiring();
    await phone.launch();
    expect(getReminders(phone)).toMatchObject([{ enabled: false }]);
  });

  test.each([
    [10, ['Porch at Dusk']],
    [61, []],
  ])('that is %i minutes overdue has pending titles %j', async (overdueMinutes, expected) => {
    phone.clock.advance((30 + overdueMinutes) * 60_000);
    await phone.enterForeground();
    expect(getPendingTitles()).toEqual(expected);
  });
});

describe('launch recovers from a crash', () => {
  test('between storing a reminder and scheduling it', async () => {
    phone.scheduler.onSchedule = () => new Promise(() => {});
    void saveReminder(phone);
    await settle();
    phone.scheduler.onSchedule = async () => {};
    await phone.relaunch();
    expect(getPendingTitles()).toEqual(['Porch at Dusk']);
  });

  describe('after a write', () => {
    beforeEach(async () => {
      await saveReminder(phone);
      await phone.archive.flush();
      phone.kill();
    });

    test('that deleted a reminder', async () => {
      phone.storage.entries.delete(`tinroof/reminders/${getReminders(phone)[0].id}`);
      await phone.launch();
      expect(getPendingTitles()).toEqual([]);
    });

    test('that deleted a mix', async () => {
      phone.storage.entries.set(STARTER_MIX_KEY, wrap(markDeleted(STARTER_MIX, phone.clock.now())));
      await phone.launch();
      expect(getReminders(phone)).toEqual([]);
      expect(getPendingTitles()).toEqual([]);
    });

    test('that renamed a mix', async () => {
      phone.storage.entries.set(STARTER_MIX_KEY, wrap({ ...STARTER_MIX, name: 'Late Porch' }));
      await phone.launch();
      expect(getPendingTitles()).toEqual(['Late Porch']);
    });
  });
});

describe('entering the foreground', () => {
  test('creates no duplicate notifications', async () => {
    await saveReminder(phone);
    await phone.enterForeground();
    expect(getPendingTitles()).toEqual(['Porch at Dusk']);
  });

  test('detects a revoked permission', async () => {
    await saveReminder(phone);
    phone.scheduler.permission = 'denied';
    await phone.enterForeground();
    expect(getStatus().hasPermission).toBe(false);
  });

  test('restores notifications that the system discarded', async () => {
    await saveReminder(phone);
    phone.scheduler.pending.clear();
    await phone.enterForeground();
    expect(getPendingTitles()).toEqual(['Porch at Dusk']);
  });
});

describe('a scheduler rejection', () => {
  beforeEach(async () => {
    phone.scheduler.onSchedule = () => Promise.reject(new Error('Scheduling failed'));
    await saveReminder(phone);
  });

  test('keeps the reminder and reports the failure', () => {
    expect(getReminders(phone)).toHaveLength(1);
    expect(getStatus().hasFailed).toBe(true);
    expect(phone.message().text).toMatch(/would not schedule/);
  });

  test('is cleared by a successful retry', async () => {
    phone.scheduler.onSchedule = async () => {};
    await phone.services.reminders.rescheduleAll();
    expect(getStatus().hasFailed).toBe(false);
    expect(getPendingTitles()).toEqual(['Porch at Dusk']);
  });
});

test('a reminder deleted during a slow schedule call leaves no notification', async () => {
  let resolveSchedule;
  phone.scheduler.onSchedule = () => new Promise((resolve) => (resolveSchedule = resolve));
  void saveReminder(phone);
  await settle();
  phone.services.reminders.deleteReminder(getReminders(phone)[0]);
  resolveSchedule();
  await settle();
  expect(getReminders(phone)).toEqual([]);
  expect(getPendingTitles()).toEqual([]);
});

test('granting the permission during a save also schedules the existing reminders', async () => {
  await saveReminder(phone);
  phone.scheduler.permission = 'undetermined';
  phone.scheduler.pending.clear();
  await phone.relaunch();
  await saveReminder(phone, bundled('drizzle'));
  expect(getPendingTitles().sort()).toEqual(['Drizzle', 'Porch at Dusk']);
});
