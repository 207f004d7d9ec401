import { STARTER_MIX } from '@/data/starterMix';
import { launchPhone } from '@/test/support/phone';
import { bundled } from '@/test/support/records';
import { createWeeklyTiming } from '@/test/support/reminders';
import {
  addMix,
  addUserSound,
  launchSyncedPair,
  listMixNames,
  waitForSync,
} from '@/test/support/sync';
import { USAGE_EVENTS } from '@/types/usage';

let phone;
beforeEach(async () => {
  phone = await launchPhone();
});

const getCounts = () => phone.services.usage.getCounts();

const TRIGGERS = {
  appOpened: () => phone.relaunch(),
  playbackStarted: () => phone.play('drizzle'),
  async timerSet() {
    await phone.play('drizzle');
    phone.services.sleepTimer.set({ mode: 'duration', minutes: 30, time: { hour: 7, minute: 0 } });
  },
  favoriteAdded: () => phone.services.favorites.toggle(bundled('owl')),
  mixCreated: () => phone.services.mixes.duplicate(STARTER_MIX.id),
  audioAdded: () => addUserSound(phone),
  reminderCreated: () =>
    phone.services.reminders.saveReminder(bundled('owl'), createWeeklyTiming([1], '07:00')),
  unlockViewed: () => phone.play('river'),
};

test.each(USAGE_EVENTS)('%s is tracked once, with no payload', async (event) => {
  const trackSpy = jest.spyOn(phone.analytics, 'track');
  await TRIGGERS[event]();
  await phone.pass(2);
  expect(trackSpy.mock.calls.filter(([name]) => name === event)).toEqual([[event]]);
});

test('opting out clears the counts', async () => {
  expect(await getCounts()).toEqual({ appOpened: 1 });
  phone.services.usage.setEnabled(false);
  expect(await getCounts()).toEqual({});
});

test('nothing is tracked after opting out, including after a relaunch', async () => {
  phone.services.usage.setEnabled(false);
  const trackSpy = jest.spyOn(phone.analytics, 'track');
  for (const triggerEvent of Object.values(TRIGGERS)) await triggerEvent();
  expect(trackSpy).not.toHaveBeenCalled();
});

test('a mix from another device is not counted as created', async () => {
  const { first, second } = await launchSyncedPair();
  addMix(first, 'Evening');
  await waitForSync(first, second);
  expect(listMixNames(second)).toEqual(['Evening']);
  expect(await second.services.usage.getCounts()).toEqual({ appOpened: 1 });
});
