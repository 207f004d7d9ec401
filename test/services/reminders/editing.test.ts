import { STARTER_MIX } from '@/data/starterMix';
import { settle } from '@/test/standIns/clock';
import { launchPhone } from '@/test/support/phone';
import { bundled } from '@/test/support/records';
import {
  createOneTimeTiming,
  createWeeklyTiming,
  getReminders,
  saveReminder,
  STARTER_TARGET,
} from '@/test/support/reminders';
import { WEEKDAYS } from '@/types/reminder';

// The test clock starts on Thursday 2027-01-07 at 22:00.

let phone;
beforeEach(async () => {
  phone = await launchPhone();
});

const getPending = () => [...phone.scheduler.pending.values()];
const saveTiming = (timing) => saveReminder(phone, STARTER_TARGET, timing);

describe('saveReminder', () => {
  test('schedules one notification per weekday', async () => {
    await saveTiming(createWeeklyTiming([1, 3, 7]));
    expect(getPending().map(({ timing }) => timing.weekdays)).toEqual([[1], [3], [7]]);
  });

  test('stores the scheduled IDs', async () => {
    await saveReminder(phone);
    expect(getReminders(phone)[0].scheduledIds).toEqual([getPending()[0].id]);
  });

  test.each([
    [STARTER_TARGET, 'Porch at Dusk', 'Tap to play this mix.'],
    [bundled('drizzle'), 'Drizzle', 'Tap to play this sound.'],
  ])('names the target %j in the notification', async (target, title, body) => {
    await saveReminder(phone, target);
    expect(getPending()).toMatchObject([{ title, body }]);
  });

  test('confirms the next firing', async () => {
    await saveTiming(createWeeklyTiming([5], '07:15'));
    expect(phone.message().text).toMatch(/^Reminder set for tomorrow at 7:15\sAM\.$/);
  });

  test('replaces the notifications of an edited reminder', async () => {
    await saveTiming(createWeeklyTiming([1, 2]));
    const [{ id }] = getReminders(phone);
    await phone.services.reminders.saveReminder(bundled('owl'), createWeeklyTiming([2]), id);
    expect(getPending()).toMatchObject([{ title: 'Owl', timing: { weekdays: [2] } }]);
  });

  test.each([
    ['past', STARTER_TARGET, createOneTimeTiming('2027-01-07', '22:00')],
    ['noDays', STARTER_TARGET, createWeeklyTiming([])],
    ['noTarget', bundled('unknown'), createWeeklyTiming([1])],
  ])('returns "%s" without prompting or storing', async (expected, target, timing) => {
    expect(await saveReminder(phone, target, timing)).toBe(expected);
    expect(phone.scheduler.calls).toEqual([]);
    expect(getReminders(phone)).toEqual([]);
  });
});

describe('the permission', () => {
  test('is not requested at launch', () => {
    expect(phone.scheduler.permission).toBe('undetermined');
  });

  test('is requested on the first save', async () => {
    await saveReminder(phone);
    expect(phone.scheduler.calls[0]).toEqual(['prompt']);
  });

  test.each([
    ['denied', async () => 'denied'],
    ['permissionFailed', () => Promise.reject(new Error('No activity'))],
  ])('error "%s" stores nothing', async (expected, showPrompt) => {
    phone.scheduler.showPrompt = showPrompt;
    expect(await saveReminder(phone)).toBe(expected);
    expect(getReminders(phone)).toEqual([]);
  });

  test('prompt outlasting a one-time reminder returns "past"', async () => {
    phone.scheduler.showPrompt = async () => {
      phone.clock.advance(90_000);
      return 'granted';
    };
    expect(await saveTiming(createOneTimeTiming('2027-01-07', '22:01'))).toBe('past');
  });
});

describe('with 63 pending notifications', () => {
  beforeEach(async () => {
    for (let count = 0; count < 9; count++) await saveTiming(createWeeklyTiming(WEEKDAYS));
  });

  test('the 64th is accepted', async () => {
    await saveTiming(createWeeklyTiming([1]));
    expect(getPending()).toHaveLength(64);
  });

  test('the 65th returns "tooMany"', async () => {
    expect(await saveTiming(createWeeklyTiming([1, 2]))).toBe('tooMany');
  });

  test('an edited reminder is not counted twice', async () => {
    const [{ id, target }] = getReminders(phone);
    const timing = createWeeklyTiming(WEEKDAYS, '06:00');
    expect(await phone.services.reminders.saveReminder(target, timing, id)).toBeNull();
  });

  test('a disabled reminder is not counted', async () => {
    phone.services.reminders.disableReminder(getReminders(phone)[0]);
    expect(await saveTiming(createWeeklyTiming([1, 2]))).toBeNull();
  });
});

describe('with a saved reminder', () => {
  let reminder;
  beforeEach(async () => {
    await saveReminder(phone);
    [reminder] = getReminders(phone);
  });

  test.each(['disableReminder', 'deleteReminder'])(
    '%s cancels its notification',
    async (method) => {
      phone.services.reminders[method](reminder);
      await settle();
      expect(getPending()).toEqual([]);
    },
  );

  test('Undo restores a deleted reminder and its notification', async () => {
    phone.services.reminders.deleteReminder(reminder);
    await settle();
    phone.message().undo();
    await settle();
    expect(getReminders(phone)).toEqual([reminder]);
    expect(getPending()).toHaveLength(1);
  });

  test('Undo does not restore a reminder whose target was deleted', () => {
    phone.services.reminders.deleteReminder(reminder);
    const { undo } = phone.message();
    phone.services.mixes.remove(STARTER_MIX.id);
    undo();
    expect(getReminders(phone)).toEqual([]);
  });
});
