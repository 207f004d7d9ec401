import { createLocalBilling } from '@/dev/localBilling';
import { NOT_OWNED } from '@/ports/billing';
import { settle } from '@/test/standIns/clock';
import { createTestStorage } from '@/test/standIns/storage';
import { launchPhone } from '@/test/support/phone';
import { addMix, getMix, launchSyncedPair, setMixSounds, waitForSync } from '@/test/support/sync';

let account, phone;
beforeEach(async () => {
  account = createTestStorage();
  phone = await launchPhone({ billing: createLocalBilling(account) });
});

function countLockedSounds() {
  const sounds = [...phone.stores.library.getState().values()];
  return sounds.filter(({ availability }) => availability === 'locked').length;
}

async function buyOnAnotherDevice() {
  const other = await launchPhone({ billing: createLocalBilling(account) });
  await other.services.unlock.buy();
}

test('check 11: Restore on a fresh install unlocks a purchase made on another device', async () => {
  await buyOnAnotherDevice();
  expect(countLockedSounds()).toBe(32);
  await phone.services.unlock.restore();
  expect(countLockedSounds()).toBe(0);
});

test('a double tap on Buy opens one payment sheet', async () => {
  const buySpy = jest.spyOn(phone.billing, 'buy');
  await Promise.all([phone.services.unlock.buy(), phone.services.unlock.buy()]);
  expect(buySpy).toHaveBeenCalledTimes(1);
});

test('an ownership check that started before a purchase does not revert it', async () => {
  let resolveCheck;
  phone.billing.check = () => new Promise((resolve) => (resolveCheck = resolve));
  phone.device.foreground();
  await phone.services.unlock.buy();
  resolveCheck(NOT_OWNED);
  await settle();
  expect(countLockedSounds()).toBe(0);
});

test('a refund stops a premium sound that is playing', async () => {
  await phone.services.unlock.buy();
  await phone.play('river');
  expect(await phone.heard()).toEqual(['river']);
  phone.billing.check = async () => NOT_OWNED;
  phone.device.foreground();
  expect(await phone.heard()).toEqual([]);
});

test('a synced mix with a locked layer opens the Unlock sheet and does not play', async () => {
  const { first, second } = await launchSyncedPair();
  const id = addMix(first, 'Evening', ['drizzle', 'river']);
  await waitForSync(first, second);
  await second.services.playback.playMix(second.tap(), getMix(second, id));
  expect([second.openSheets(), await second.heard()]).toEqual([['unlock'], []]);
});

// Named for a row of the table in docs/what-starts-sound.md.
describe('nothing starts when', () => {
  test('a purchase finishes', async () => {
    await phone.play('river');
    await phone.services.unlock.buy();
    expect([countLockedSounds(), await phone.heard()]).toEqual([0, []]);
  });

  test('a restore finishes', async () => {
    await buyOnAnotherDevice();
    await phone.play('river');
    await phone.services.unlock.restore();
    expect([countLockedSounds(), await phone.heard()]).toEqual([0, []]);
  });

  test('a sync finishes', async () => {
    const { first, second } = await launchSyncedPair();
    const id = addMix(second, 'Evening');
    await second.services.playback.playMix(second.tap(), getMix(second, id));
    second.services.playback.pause();
    await waitForSync(first, second);
    setMixSounds(first, id, ['drizzle', 'campfire']);
    await waitForSync(first, second);
    expect([getMix(second, id).layers.length, await second.heard()]).toEqual([2, []]);
  });
});
