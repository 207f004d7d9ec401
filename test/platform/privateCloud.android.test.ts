import { createPrivateCloud } from '@/platform/cloud/privateCloud';
import { disk, File, Paths, resetDisk } from '@/test/doubles/fileSystem';
import { launchPhone } from '@/test/support/phone';
import { addMix, getSyncStatus, listMixNames, waitForSync } from '@/test/support/sync';
import { muteWarnings } from '@/test/support/muteWarnings';

jest.mock('expo-file-system', () => jest.requireActual('@/test/doubles/fileSystem'));

/** The only file that the generated backup rules include. */
const backupFile = new File('file:///documents/sync-snapshot.json');
const NEWER_FORMAT = '{"version":2}';

let phone;
beforeEach(async () => {
  await installApp();
  addMix(phone, 'Evening');
  await setSyncEnabled(true);
});
afterEach(() => jest.restoreAllMocks());

async function installApp(backupText) {
  resetDisk();
  disk.directories.add(Paths.document.uri);
  if (backupText) backupFile.write(backupText);
  phone = await launchPhone({ syncStore: createPrivateCloud() });
}

async function setSyncEnabled(isEnabled) {
  phone.services.sync.setEnabled(isEnabled);
  await waitForSync(phone);
}

test('an edit replaces the backup file and leaves no other', async () => {
  addMix(phone, 'Morning');
  await waitForSync(phone);
  expect(await backupFile.text()).toContain('Morning');
  expect(disk.files.size).toBe(1);
});

test('a restored backup is offered at the first launch', async () => {
  await installApp(await backupFile.text());
  expect(phone.openSheets()).toEqual(['syncOffer']);
});

test('a declined backup can still be restored later', async () => {
  await installApp(await backupFile.text());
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
  muteWarnings();
  const expected = await backupFile.text();
  jest.spyOn(File.prototype, 'write').mockImplementation(function writePartially(text) {
    disk.files.set(this.uri, Buffer.from(text.slice(0, 10)));
    throw new Error('ENOSPC');
  });
  addMix(phone, 'Morning');
  await waitForSync(phone);
  expect([getSyncStatus(phone), await backupFile.text()]).toEqual(['unreachable', expected]);
});

test('a backup in a newer format is neither overwritten nor deleted', async () => {
  await installApp(NEWER_FORMAT);
  await setSyncEnabled(true);
  expect(getSyncStatus(phone)).toBe('newerVersion');
  await setSyncEnabled(false);
  expect(await backupFile.text()).toBe(NEWER_FORMAT);
});
