import { createPrivateCloud } from '@/platform/cloud/privateCloud';
import { disk } from '@/test/doubles/textFiles';
import { launchPhone } from '@/test/support/phone';
import { addMix, getSyncStatus, listMixNames, waitForSync } from '@/test/support/sync';

jest.mock('expo-file-system', () => jest.requireActual('@/test/doubles/textFiles'));

/** The only file that the generated backup rules include. */
const BACKUP_URI = 'file:///files/sync-snapshot.json';
const NEWER_FORMAT = '{"version":2}';

let phone;
beforeEach(async () => {
  await installApp();
  addMix(phone, 'Evening');
  await setSyncEnabled(true);
});
afterEach(() => jest.restoreAllMocks());

async function installApp(backupText) {
  Object.assign(disk, { files: new Map(backupText && [[BACKUP_URI, backupText]]), isFull: false });
  phone = await launchPhone({ syncStore: createPrivateCloud() });
}

async function setSyncEnabled(isEnabled) {
  phone.services.sync.setEnabled(isEnabled);
  await waitForSync(phone);
}

test('an edit replaces the backup file and leaves no other', async () => {
  addMix(phone, 'Morning');
  await waitForSync(phone);
  expect([...disk.files]).toEqual([[BACKUP_URI, expect.stringContaining('Morning')]]);
});

test('a restored backup is offered at the first launch', async () => {
  await installApp(disk.files.get(BACKUP_URI));
  expect(phone.openSheets()).toEqual(['syncOffer']);
});

test('a declined backup can still be restored later', async () => {
  await installApp(disk.files.get(BACKUP_URI));
  addMix(phone, 'Morning');
  await waitForSync(await phone.relaunch());
  await setSyncEnabled(true);
  expect(listMixNames(phone)).toEqual(['Evening', 'Morning']);
});

test('a corrupt backup is not offered', async () => {
  await installApp('{"version":');
  expect(phone.openSheets()).toEqual([]);
});

test('switching sync off deletes the backup file', async () => {
  await setSyncEnabled(false);
  expect(disk.files.size).toBe(0);
});

test('a full disk leaves the previous backup intact', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const expected = disk.files.get(BACKUP_URI);
  disk.isFull = true;
  addMix(phone, 'Morning');
  await waitForSync(phone);
  expect([getSyncStatus(phone), disk.files.get(BACKUP_URI)]).toEqual(['unreachable', expected]);
});

test('a backup in a newer format is neither overwritten nor deleted', async () => {
  await installApp(NEWER_FORMAT);
  await setSyncEnabled(true);
  expect(getSyncStatus(phone)).toBe('newerVersion');
  await setSyncEnabled(false);
  expect(disk.files.get(BACKUP_URI)).toBe(NEWER_FORMAT);
});
