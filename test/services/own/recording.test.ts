import {
  closeSheet,
  listFileNames,
  listSavedSounds,
  openSheet,
  startRecording,
} from '@/test/support/ownAudio';
import { launchPhone } from '@/test/support/phone';

let phone;
beforeEach(async () => (phone = await launchPhone()));

const getRecordingState = () => phone.stores.recording.getState();

test('the meter shows the elapsed time and the latest level', async () => {
  await startRecording(phone);
  phone.recorder.status = { elapsedSec: 7, levelDb: -15 };
  await phone.pass(0.1);
  expect(getRecordingState().elapsedSec).toBe(7);
  expect(getRecordingState().levels.slice(-2)).toEqual([0.5, 0.75]);
});

describe.each([
  ['the 10-minute limit', '10-minute limit', () => (phone.recorder.status.elapsedSec = 600)],
  ['a call', 'was interrupted', () => phone.audioSession.emit('interruptionBegan')],
  ['a system pause', 'was interrupted', () => (phone.recorder.status = null)],
  ['a tap that starts playback', 'was interrupted', () => phone.play('drizzle')],
  ['leaving the app', 'you left the app', () => phone.device.background()],
])('%s', (_cause, expectedNotice, triggerStop) => {
  beforeEach(async () => {
    await startRecording(phone);
    triggerStop();
    await phone.pass(1);
  });

  test('stops the recording, with a notice', () => {
    expect(phone.recorder.status).toBeNull();
    expect(phone.stores.preview.getState().session.notice).toMatch(expectedNotice);
  });

  test('keeps the recording if the app is then killed', async () => {
    phone.kill();
    await phone.launch();
    expect(listSavedSounds(phone)).toMatchObject([{ name: 'Recording', status: 'ready' }]);
  });
});

test('closing the sheet saves the recording without opening Preview & Name', async () => {
  await startRecording(phone);
  await closeSheet(phone, 'record');
  expect(listSavedSounds(phone)).toHaveLength(1);
  expect(phone.openSheets()).toEqual([]);
});

test('closing the sheet while the microphone opens closes the microphone', async () => {
  const openMicrophone = phone.recorder.startRecording;
  phone.recorder.startRecording = () => closeSheet(phone, 'record').then(openMicrophone);
  await startRecording(phone);
  await phone.pass(1);
  expect(phone.recorder.status).toBeNull();
});

test('a discarded recording is deleted', async () => {
  await startRecording(phone);
  await phone.services.own.recording.stopRecording();
  phone.services.own.preview.discardChanges();
  await phone.pass(1);
  expect(listSavedSounds(phone)).toEqual([]);
  expect(listFileNames(phone)).toEqual([]);
});

test('a double tap on Record reports a recording that is too short', async () => {
  await startRecording(phone);
  phone.recorder.status.elapsedSec = 0.1;
  await phone.pass(0.1);
  await phone.services.own.recording.stopRecording();
  expect(getRecordingState()).toMatchObject({
    phase: 'ready',
    error: expect.stringContaining('too short'),
  });
});

test('a microphone that fails to open shows an error and allows a retry', async () => {
  phone.recorder.startRecording = () => Promise.reject(new Error('EBUSY'));
  await startRecording(phone);
  expect(getRecordingState()).toMatchObject({
    phase: 'ready',
    error: expect.stringContaining('could not be started'),
  });
});

test('a denied permission keeps the microphone closed', async () => {
  phone.recorder.isPermitted = false;
  await startRecording(phone);
  expect(phone.recorder.status).toBeNull();
});

test('a permission granted in the system settings applies on return', async () => {
  phone.recorder.isPermitted = false;
  await openSheet(phone, 'record');
  phone.recorder.isPermitted = true;
  phone.device.foreground();
  await phone.pass(0.5);
  expect(getRecordingState().phase).toBe('ready');
});
