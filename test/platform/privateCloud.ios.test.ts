import AsyncStorage from '@react-native-async-storage/async-storage';

import { createPrivateCloud } from '@/platform/cloud/privateCloud';
import { emitExternalChange, iCloud, resetICloud } from '@/test/doubles/iCloud';
import firstRelease from '@/test/fixtures/releases/1.0.0.json';
import { createTestStorage } from '@/test/standIns/storage';
import { launchPhone } from '@/test/support/phone';
import {
  addMix,
  createSnapshotText,
  getSyncStatus,
  listMixNames,
  waitForSync,
} from '@/test/support/sync';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-cloud-storage/dist/commonjs/specs/NativeCloudStorageKVStoreIOS',
  () => jest.requireActual('@/test/doubles/iCloud').nativeModule,
);

const OTHER_KEY = 'snapshot.other';
const DAY_MS = 86_400_000;
const QUOTA_BYTES = 2 ** 20;

let phone, ownKey;
beforeEach(async () => {
  resetICloud();
  phone = await launchPhone({ syncStore: createPrivateCloud() });
  phone.services.sync.setEnabled(true);
  await saveMix('Evening');
  [ownKey] = iCloud.items.keys();
});

const listKeys = () => [...iCloud.items.keys()];

async function saveMix(name) {
  addMix(phone, name);
  await waitForSync(phone);
}

async function receiveChange(reason) {
  emitExternalChange(reason);
  await waitForSync(phone);
}

function fillQuota() {
  const usedBytes = Buffer.byteLength([...iCloud.items].flat().join('') + 'padding');
  iCloud.items.set('padding', 'x'.repeat(QUOTA_BYTES - usedBytes));
}

test("a server change merges every other installation's key", async () => {
  iCloud.items.set(OTHER_KEY, createSnapshotText(['Morning']));
  iCloud.items.set('snapshot.corrupt', '{"version":');
  iCloud.items.set('snapshot.third', createSnapshotText(['Noon']));
  await receiveChange('server_change');
  expect(listMixNames(phone)).toEqual(['Evening', 'Morning', 'Noon']);
});

test('an installation writes to the same key after a restart', async () => {
  phone.kill();
  phone = await launchPhone({ storage: phone.storage, syncStore: createPrivateCloud() });
  await saveMix('Morning');
  expect([...iCloud.items]).toEqual([[ownKey, expect.stringContaining('Morning')]]);
});

test('an installation keeps the id that release 1.0.0 stored', async () => {
  await AsyncStorage.setItem('tinroof-installation', firstRelease.installationId);
  await saveMix('Morning');
  expect(iCloud.items.get(`snapshot.${firstRelease.installationId}`)).toContain('Morning');
});

test("switching sync off removes only this installation's key", async () => {
  iCloud.items.set(OTHER_KEY, createSnapshotText(['Morning']));
  phone.services.sync.setEnabled(false);
  await waitForSync(phone);
  expect(listKeys()).toEqual([OTHER_KEY]);
});

test('a write that the initial sync discarded is repeated', async () => {
  iCloud.items.clear();
  await receiveChange('initial_sync');
  expect(iCloud.items.get(ownKey)).toContain('Evening');
});

test('data that arrives with the initial sync is offered to a fresh install', async () => {
  resetICloud();
  phone = await launchPhone({ syncStore: createPrivateCloud() });
  iCloud.items.set(OTHER_KEY, createSnapshotText(['Morning']));
  await receiveChange('initial_sync');
  expect(phone.openSheets()).toEqual(['syncOffer']);
});

test('a store that fails to synchronize is unreachable', async () => {
  iCloud.isAvailable = false;
  await saveMix('Morning');
  expect(getSyncStatus(phone)).toBe('unreachable');
});

describe("another installation's key", () => {
  test('is evicted after 90 days, once its records are merged', async () => {
    iCloud.items.set(OTHER_KEY, createSnapshotText(['Morning'], Date.now() - 92 * DAY_MS));
    await saveMix('Noon');
    expect([...iCloud.items]).toEqual([[ownKey, expect.stringContaining('Morning')]]);
  });

  test.each([
    ['is 88 days old', createSnapshotText(['Morning'], Date.now() - 88 * DAY_MS)],
    ['has a row that this version cannot decode', createSnapshotText(['x'.repeat(41)], 0)],
    ['has a newer format', '{"version":2}'],
  ])('is kept if it %s', async (_condition, text) => {
    iCloud.items.set(OTHER_KEY, text);
    await saveMix('Noon');
    expect(iCloud.items.get(ownKey)).toContain('Noon');
    expect(iCloud.items.get(OTHER_KEY)).toBe(text);
  });
});

test("a newer format in this installation's key is not overwritten", async () => {
  iCloud.items.set(ownKey, '{"version":2}');
  await saveMix('Morning');
  expect([iCloud.items.get(ownKey), getSyncStatus(phone)]).toEqual([
    '{"version":2}',
    'newerVersion',
  ]);
});

describe('the quota', () => {
  test('is reclaimed from a recent key whose records are merged', async () => {
    iCloud.items.set(OTHER_KEY, iCloud.items.get(ownKey));
    fillQuota();
    await saveMix('Morning');
    expect([getSyncStatus(phone), listKeys()]).toEqual(['synced', [ownKey, 'padding']]);
  });

  test('fails a write that cannot fit, and keeps the previous snapshot', async () => {
    const expected = iCloud.items.get(ownKey);
    fillQuota();
    await saveMix('Morning');
    expect([getSyncStatus(phone), iCloud.items.get(ownKey)]).toEqual(['quotaExceeded', expected]);
  });

  test('can be reported as exceeded after a write resolved', async () => {
    await receiveChange('quota_violation');
    expect(getSyncStatus(phone)).toBe('quotaExceeded');
  });
});

describe('an account change', () => {
  beforeEach(() => {
    iCloud.items = new Map([[OTHER_KEY, createSnapshotText(['Morning'])]]);
  });

  function expectSyncSuspended() {
    expect([listKeys(), listMixNames(phone)]).toEqual([[OTHER_KEY], ['Evening']]);
    expect(phone.openSheets()).toEqual(['syncOffer']);
  }

  test('stops sync in both directions and asks', async () => {
    await receiveChange('account_change');
    expectSyncSuspended();
  });

  test('is handled if it is reported before the app has finished launching', async () => {
    phone.kill();
    const syncStore = createPrivateCloud();
    const storage = createTestStorage(phone.storage.entries);
    emitExternalChange('account_change');
    phone = await launchPhone({ storage, syncStore });
    await waitForSync(phone);
    expectSyncSuspended();
  });

  test('merges with the new account once the user agrees', async () => {
    await receiveChange('account_change');
    phone.services.sync.setEnabled(true);
    await waitForSync(phone);
    expect([listKeys(), listMixNames(phone)]).toEqual([
      [OTHER_KEY, ownKey],
      ['Evening', 'Morning'],
    ]);
  });
});
