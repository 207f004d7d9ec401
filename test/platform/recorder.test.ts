import { Platform } from 'react-native';

import { audioDirectory } from '@/platform/files/audioDirectory';
import { microphoneRecorder } from '@/platform/recorder/recorder';
import { microphone } from '@/test/doubles/audioRecorder';
import { disk, resetDisk } from '@/test/doubles/fileSystem';
import { launchSession } from '@/test/support/phoneSession';
import { muteWarnings } from '@/test/support/muteWarnings';

jest.mock('expo-audio', () => jest.requireActual('@/test/doubles/audioRecorder'));
jest.mock('expo-file-system', () => jest.requireActual('@/test/doubles/fileSystem'));
jest.mock('@/modules/tinroof-system/androidSystem', () =>
  jest.requireActual('@/test/doubles/audioSystem'),
);
jest.mock('@/platform/files/backup', () => ({ excludeFromBackup: async () => {} }));

let system;
beforeEach(async () => {
  resetDisk();
  Object.assign(microphone, { isBusy: false, recorders: new Set() });
  system = launchSession();
  await audioDirectory.listFiles();
});

beforeAll(muteWarnings);

test('a recording reports its elapsed time and level', async () => {
  const recording = await microphoneRecorder.startRecording();
  expect(recording.getStatus()).toEqual({ elapsedSec: 2.5, levelDb: -24 });
});

test('a recording that the system paused reports no status', async () => {
  const recording = await microphoneRecorder.startRecording();
  for (const recorder of microphone.recorders) recorder.state = 'paused';
  expect(recording.getStatus()).toBeNull();
});

test('a recording moves from the cache to the audio directory, in the platform’s format', async () => {
  const recording = await microphoneRecorder.startRecording();
  const file = await recording.stopRecording();
  await file.storeFile('sound.m4a');
  file.deleteTemporaryCopy();

  const expectedBytes = Buffer.from(`recorded as ${Platform.OS === 'ios' ? 'aac ' : 'mpeg4'}`);
  expect([...disk.files]).toEqual([['file:///documents/audio/sound.m4a', expectedBytes]]);
});

test('a stopped recorder is released, so the library cannot restart it', async () => {
  await (await microphoneRecorder.startRecording()).stopRecording();
  expect(microphone.recorders.size).toBe(0);
});

test('a recording is kept if the audio session is busy when it stops', async () => {
  const recording = await microphoneRecorder.startRecording();
  microphone.isBusy = true;
  await (await recording.stopRecording()).storeFile('sound.m4a');
  expect(await audioDirectory.listFiles()).toEqual(['sound.m4a']);
});

test('a recorder that fails to start is released', async () => {
  microphone.isBusy = true;
  await expect(microphoneRecorder.startRecording()).rejects.toThrow('audio session');
  expect(microphone.recorders.size).toBe(0);
});

test('a call during a recording is reported, also before Android 12', async () => {
  system.phone.announcesCalls = false;
  await microphoneRecorder.startRecording();
  system.phone.startCall();
  expect(system.reported).toEqual(['interruptionBegan']);
});

test('deleteTemporaryFiles deletes the file of a killed recording', async () => {
  await microphoneRecorder.startRecording();
  expect(disk.files.size).toBe(1);
  microphoneRecorder.deleteTemporaryFiles();
  expect(disk.files.size).toBe(0);
});
