import { Platform } from 'react-native';

import { iosSystem } from '@/modules/tinroof-system/iosSystem';
import { audioDirectory } from '@/platform/files/audioDirectory';
import { systemFilePicker } from '@/platform/files/filePicker';
import { selectDocument } from '@/test/doubles/documentPicker';
import { disk, resetDisk } from '@/test/doubles/fileSystem';

jest.mock('expo-document-picker', () => jest.requireActual('@/test/doubles/documentPicker'));
jest.mock('expo-file-system', () => jest.requireActual('@/test/doubles/fileSystem'));
jest.mock('@/modules/tinroof-system/iosSystem', () => ({
  iosSystem: { excludeFromBackup: jest.fn() },
}));

const DIRECTORY_URI = 'file:///documents/audio';
const isIos = Platform.OS === 'ios';

beforeEach(async () => {
  jest.clearAllMocks();
  resetDisk();
  await audioDirectory.listFiles();
});

test('the audio directory is excluded from backups, natively on iOS only', () => {
  expect(iosSystem.excludeFromBackup.mock.calls).toEqual(isIos ? [[DIRECTORY_URI]] : []);
});

test('picking a file reports its size without copying it', async () => {
  const uri = selectDocument('rain.wav', Buffer.alloc(7));
  expect(await systemFilePicker.pickAudioFile()).toMatchObject({ name: 'rain.wav', size: 7 });
  expect([...disk.files.keys()]).toEqual([uri]);
});

test('an import deletes the temporary copy on iOS, and keeps the original on Android', async () => {
  const uri = selectDocument('rain.wav', Buffer.alloc(7));
  const file = await systemFilePicker.pickAudioFile();
  await file.storeFile('sound.part');
  file.deleteTemporaryCopy();

  const storedUri = `${DIRECTORY_URI}/sound.part`;
  expect([...disk.files.keys()]).toEqual(isIos ? [storedUri] : [uri, storedUri]);
});

test('a canceled picker resolves null', async () => {
  expect(await systemFilePicker.pickAudioFile()).toBeNull();
});
