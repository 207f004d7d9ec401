import { STARTER_MIX } from '@/data/starterMix';
import { markEdited } from '@/rules/stamps';
import { createTestChance } from '@/test/standIns/chance';
import { createTestCloud } from '@/test/standIns/syncStore';
import { launchPhone } from '@/test/support/phone';
import { aLayer, aUserSound } from '@/test/support/records';
import { getReminders, saveReminder } from '@/test/support/reminders';

let local, remote;

async function syncDevices() {
  await remote.pass(10);
  await local.pass(10);
}

beforeEach(async () => {
  const cloud = createTestCloud();
  local = await launchPhone({ syncStore: cloud.connectDevice() });
  remote = await launchPhone({
    syncStore: cloud.connectDevice(),
    chance: createTestChance('remote'),
  });
  for (const phone of [local, remote]) phone.services.sync.setEnabled(true);
  await saveReminder(local);
  await syncDevices();
});

test('reminders do not sync', async () => {
  await syncDevices();
  expect(getReminders(local)).toHaveLength(1);
  expect(getReminders(remote)).toEqual([]);
});

test('a remote rename updates the notification title', async () => {
  remote.services.mixes.rename(STARTER_MIX.id, 'Late Porch');
  await syncDevices();
  expect([...local.scheduler.pending.values()]).toMatchObject([{ title: 'Late Porch' }]);
});

test('a remote deletion removes the reminder and its notification', async () => {
  remote.services.mixes.remove(STARTER_MIX.id);
  await syncDevices();
  expect(getReminders(local)).toEqual([]);
  expect(local.scheduler.pending.size).toBe(0);
});

test('withdrawing a mix from sync removes its reminders on other devices only', async () => {
  await saveReminder(remote);
  const recording = aUserSound();
  const mix = { ...STARTER_MIX, layers: [aLayer({ kind: 'user', id: recording.id })] };
  remote.stores.userSounds.setState({ [recording.id]: recording });
  remote.stores.mixes.setState({ [mix.id]: markEdited(mix, remote.clock.now()) });
  await syncDevices();
  expect(getReminders(local)).toEqual([]);
  expect(getReminders(remote)).toHaveLength(1);
});
