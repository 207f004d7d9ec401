import { format } from 'date-fns/format';

import { STARTER_MIX } from '@/data/starterMix';
import { settle } from '@/test/standIns/clock';
import { killProcess, launchWithPhoneScheduler, startProcess } from '@/test/support/phoneScheduler';
import { bundled } from '@/test/support/records';
import {
  createOneTimeTiming,
  createReminder,
  createWeeklyTiming,
  getReminders,
  saveReminder,
  STARTER_TARGET,
} from '@/test/support/reminders';
import { WEEKDAYS } from '@/types/reminder';

let phone, system;
beforeEach(async () => {
  ({ phone, system } = await launchWithPhoneScheduler());
});

const formatNow = () => format(phone.clock.now(), 'EEE MMM d HH:mm');

describe('check 10: a Monday reminder one minute ahead, with the app closed', () => {
  beforeEach(async () => {
    phone.clock.advance(new Date(2027, 0, 11, 22, 29) - phone.clock.now());
    await saveReminder(phone, STARTER_TARGET, createWeeklyTiming([1], '22:30'));
    await killProcess(phone);
    await system.advanceToNextFiring();
  });

  test('arrives on time as a soundless banner', () => {
    expect(formatNow()).toBe('Mon Jan 11 22:30');
    expect(system.displayed).toMatchObject([
      { hasSound: false, hasBanner: true, request: { content: { title: 'Porch at Dusk' } } },
    ]);
  });

  test('plays nothing when the app is opened without a tap', async () => {
    await startProcess(phone);
    expect(await phone.heard()).toEqual([]);
  });

  test('plays the mix when a tap cold-starts the app', async () => {
    system.tapNotification();
    await startProcess(phone);
    expect(await phone.heard()).toContain('rain-on-tin');
    expect(phone.draft().mixId).toBe(STARTER_MIX.id);
  });
});

describe('scheduling', () => {
  test('maps each ISO weekday to the same day of the week', async () => {
    for (const weekday of WEEKDAYS) {
      await saveReminder(phone, STARTER_TARGET, createWeeklyTiming([weekday], `0${weekday}:00`));
    }
    const firings = [];
    while (firings.length < WEEKDAYS.length) {
      await system.advanceToNextFiring();
      firings.push(format(phone.clock.now(), 'EEE H'));
    }
    expect(firings).toEqual(['Fri 5', 'Sat 6', 'Sun 7', 'Mon 1', 'Tue 2', 'Wed 3', 'Thu 4']);
  });

  test('fires a one-time reminder once and disables it', async () => {
    await saveReminder(phone, STARTER_TARGET, createOneTimeTiming('2027-01-12', '14:00'));
    await system.advanceToNextFiring();
    await settle();
    expect(formatNow()).toBe('Tue Jan 12 14:00');
    expect(system.pending.size).toBe(0);
    expect(getReminders(phone)).toMatchObject([{ enabled: false }]);
  });

  test('skips a past date', async () => {
    const reminder = createReminder(STARTER_TARGET, createOneTimeTiming('2027-01-06'));
    await phone.adapters.scheduler.schedule(reminder, { title: 'Title', body: 'Body' });
    expect(system.pending.size).toBe(0);
  });

  test('loses no notification when a reminder is edited at the pending limit', async () => {
    for (let count = 0; count < 9; count++) {
      await saveReminder(phone, STARTER_TARGET, createWeeklyTiming(WEEKDAYS));
    }
    const [{ id, target }] = getReminders(phone);
    await phone.services.reminders.saveReminder(target, createWeeklyTiming(WEEKDAYS, '06:00'), id);
    const expectedIds = getReminders(phone).flatMap(({ scheduledIds }) => scheduledIds);
    expect([...system.pending.keys()].sort()).toEqual(expectedIds.sort());
  });

  test('shows a soundless banner in the foreground', async () => {
    await saveReminder(phone);
    await system.advanceToNextFiring();
    expect(system.displayed).toMatchObject([{ hasSound: false, hasBanner: true }]);
  });

  test('passes emoji, right-to-left text and markup through verbatim', async () => {
    const name = '🌧️ مطر <b>&amp;</b> {{name}}';
    phone.services.mixes.rename(STARTER_MIX.id, name);
    await saveReminder(phone);
    await system.advanceToNextFiring();
    expect(system.displayed[0].request.content.title).toBe(name);
  });

  test('does not prompt again after a denial', async () => {
    system.promptResponse = 'denied';
    await saveReminder(phone);
    expect(await saveReminder(phone)).toBe('denied');
    expect(system.promptCount).toBe(1);
  });
});

describe('a response', () => {
  beforeEach(async () => {
    await saveReminder(phone, bundled('drizzle'));
    await system.advanceToNextFiring();
  });

  test('plays the target with the app running', async () => {
    system.tapNotification();
    expect(await phone.heard()).toEqual(['drizzle']);
  });

  test('is cleared from the library', () => {
    system.tapNotification();
    expect(system.lastResponse).toBeNull();
  });

  test('is ignored when replayed at the next cold start', async () => {
    system.tapNotification();
    await settle();
    await killProcess(phone);
    system.tapNotification();
    await startProcess(phone);
    expect(await phone.heard()).toEqual([]);
  });

  test('with the same identifier a week later plays', async () => {
    system.tapNotification();
    phone.services.playback.pause();
    await system.advanceToNextFiring();
    system.tapNotification();
    expect(await phone.heard()).toEqual(['drizzle']);
  });

  test('with a non-default action is ignored', async () => {
    system.tapNotification(system.displayed[0], 'com.apple.UNNotificationDismissActionIdentifier');
    expect(await phone.heard()).toEqual([]);
  });

  test.each([
    ['a push trigger', { trigger: { type: 'push' } }],
    ['no trigger', { trigger: null }],
    ['no data', { content: {} }],
    ['an invalid target', { content: { data: { target: 'drizzle' } } }],
  ])('with %s is ignored', async (_description, overrides) => {
    const [{ request, date }] = system.displayed;
    system.tapNotification({ request: { ...request, ...overrides }, date });
    expect(await phone.heard()).toEqual([]);
    expect(phone.stores.consumedFirings.getState()).toEqual({});
  });
});
