import { settle } from '@/test/standIns/clock';
import { createTestCloud } from '@/test/standIns/syncStore';
import { launchPhone } from '@/test/support/phone';
import {
  addMix,
  addUserSound,
  getMix,
  getSyncStatus,
  launchSyncedPair,
  listMixNames,
  setMixSounds,
  waitForSync,
} from '@/test/support/sync';

let cloud, first, second;
beforeEach(async () => ({ cloud, first, second } = await launchSyncedPair()));

const syncBoth = () => waitForSync(first, second);
const launchFreshInstall = (account = cloud) => launchPhone({ syncStore: account.connectDevice() });

describe('the sync switch', () => {
  test('is off on a fresh install, which uploads nothing', async () => {
    const fresh = await launchFreshInstall();
    addMix(fresh, 'Evening');
    await waitForSync(fresh);
    expect(getSyncStatus(fresh)).toBe('off');
    expect(cloud.texts.has(fresh.syncStore)).toBe(false);
  });

  test("erases only this device's snapshot when switched off", async () => {
    first.services.sync.setEnabled(false);
    await syncBoth();
    expect([cloud.texts.has(first.syncStore), cloud.texts.has(second.syncStore)]).toEqual([
      false,
      true,
    ]);
  });

  test('deletes no mix when switched off', async () => {
    const id = addMix(first, 'Evening');
    await syncBoth();
    first.services.sync.setEnabled(false);
    await syncBoth();
    expect([listMixNames(first), listMixNames(second)]).toEqual([['Evening'], ['Evening']]);
    expect(cloud.readContents().mixes).toHaveProperty(id);
  });

  test('retries a failed erase on the next launch', async () => {
    first.syncStore.isFailing = true;
    first.services.sync.setEnabled(false);
    await syncBoth();
    first.syncStore.isFailing = false;
    await waitForSync(await first.relaunch());
    expect(cloud.texts.has(first.syncStore)).toBe(false);
  });

  test('discards a read that was in flight when switched off', async () => {
    first.syncStore.isDelayed = true;
    addMix(second, 'Evening');
    await waitForSync(second, first);
    first.services.sync.setEnabled(false);
    first.syncStore.endDelay();
    await syncBoth();
    expect(listMixNames(first)).toEqual([]);
  });
});

describe('writes', () => {
  test('a burst of edits is one write, which the other device does not echo', async () => {
    const initialCount = cloud.writeLog.length;
    for (const name of ['One', 'Two', 'Three']) addMix(first, name);
    await syncBoth();
    expect(cloud.writeLog).toHaveLength(initialCount + 1);
  });

  test('storage writes stop after both devices delete a mix that one had withdrawn', async () => {
    const id = addMix(first, 'Evening');
    await syncBoth();
    setMixSounds(first, id, [addUserSound(first)]);
    first.services.mixes.remove(id);
    await second.pass(5);
    second.services.mixes.remove(id);
    await second.pass(5);
    await first.pass(5);

    const expected = first.storage.writeCount;
    await first.pass(5);
    expect(first.storage.writeCount).toBe(expected);
  });

  test('moving to the background writes a pending edit without a timer', async () => {
    const id = addMix(first, 'Evening');
    first.device.background();
    await settle();
    expect(cloud.readContents().mixes).toHaveProperty(id);
  });
});

describe('a slow cloud', () => {
  beforeEach(() => {
    first.syncStore.isDelayed = true;
  });

  test('blocks neither launch nor playback', async () => {
    await first.relaunch();
    await first.play('drizzle');
    expect(await first.heard()).toEqual(['drizzle']);
    expect(getSyncStatus(first)).toBe('syncing');
  });

  test('does not overwrite an edit made during the read', async () => {
    const id = addMix(first, 'Evening');
    await syncBoth();
    first.services.mixes.rename(id, 'Night');
    first.syncStore.endDelay();
    await syncBoth();
    expect([getMix(first, id).name, getMix(second, id).name]).toEqual(['Night', 'Night']);
  });
});

describe.each([
  ['unreachable', 'isFailing'],
  ['quotaExceeded', 'isFull'],
])('a sync that fails with %s', (status, failureFlag) => {
  beforeEach(async () => {
    first.syncStore[failureFlag] = true;
    addMix(first, 'Evening');
    await syncBoth();
    first.syncStore[failureFlag] = false;
  });

  test('marks every mix as device-only', () => {
    expect(getSyncStatus(first)).toBe(status);
    expect(first.stores.syncProgress.getState().mixesInCloud).toEqual({});
  });

  test.each([
    ['the next launch', () => first.relaunch()],
    ['a return to the foreground', () => first.device.foreground()],
    ['request', () => first.services.sync.retrySync()],
  ])('is retried on %s', async (_trigger, triggerRetry) => {
    await triggerRetry();
    await syncBoth();
    expect([getSyncStatus(first), listMixNames(second)]).toEqual(['synced', ['Evening']]);
  });
});

describe('the offer to restore', () => {
  beforeEach(async () => {
    addMix(first, 'Evening');
    await syncBoth();
  });

  test('opens on the first launch, before anything is merged', async () => {
    const fresh = await launchFreshInstall();
    await waitForSync(fresh);
    expect([fresh.openSheets(), listMixNames(fresh)]).toEqual([['syncOffer'], []]);
  });

  test('does not open again on the next launch', async () => {
    const fresh = await launchFreshInstall();
    await fresh.relaunch();
    expect(fresh.openSheets()).toEqual([]);
  });

  test('does not reopen after it is declined and the cloud changes', async () => {
    const fresh = await launchFreshInstall();
    fresh.stores.sheets.getState().close();
    addMix(first, 'Morning');
    await syncBoth();
    expect(fresh.openSheets()).toEqual([]);
  });

  test('does not open for an empty cloud', async () => {
    const fresh = await launchFreshInstall(createTestCloud());
    expect(fresh.openSheets()).toEqual([]);
  });
});
