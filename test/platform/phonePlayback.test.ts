import { createAudioOutput } from '@/platform/audio/audioOutput';
import { createAudioSession } from '@/platform/session/audioSession';
import { SimulatedContext } from '@/test/doubles/audioContext/standard';
import { newPhone } from '@/test/doubles/audioSystem';
import { launchPhone } from '@/test/support/phone';
import { UNLOCKED } from '@/test/support/records';

const mockDecoded = [];
jest.mock('react-native-audio-api', () => ({
  ...jest.requireActual('@/test/doubles/audioSystem'),
  ...jest.requireActual('@/test/doubles/audioContext/phone'),
  decodeAudioData: async (...request) =>
    mockDecoded.push(request) && { length: 48_000, duration: 1 },
}));
jest.mock('@/modules/tinroof-system/iosSystem', () =>
  jest.requireActual('@/test/doubles/audioSystem'),
);
jest.mock('@/modules/tinroof-system/androidSystem', () =>
  jest.requireActual('@/test/doubles/audioSystem'),
);
jest.mock('@/platform/audio/bundledAsset', () => ({
  bundledAsset: (path) => ({ downloadAsync: async () => ({ localUri: `file:///cache/${path}` }) }),
}));

let system, phone;
const states = () => SimulatedContext.opened.map(({ state }) => state);
const libraryRestartsByItself = () =>
  SimulatedContext.opened.forEach((context) => context.resume());

beforeEach(async () => {
  SimulatedContext.opened = [];
  system = newPhone();
  const advance = (seconds) => SimulatedContext.opened.forEach((context) => context.run(seconds));
  phone = await launchPhone({
    audioOutput: { ...createAudioOutput(), advance },
    audioSession: createAudioSession(),
  });
  await phone.play('white-noise');
  await phone.pass(1);
  phone.clock.areTimersStopped = true;
});

test('a bundled sound is decoded from a file, at the context’s rate', () => {
  expect(mockDecoded[0]).toEqual(['file:///cache/white-noise/opening.ogg', 48_000]);
  expect([states(), system.holdsAudio]).toEqual([['running'], true]);
});

test('takes without treble are decoded at their reduced sample rate', async () => {
  phone.stores.entitlement.setState(UNLOCKED);
  await phone.play('rolling-thunder');
  await phone.pass(1);
  expect(mockDecoded).toContainEqual(['file:///cache/rolling-thunder/take-1.ogg', 12_000]);
});

test('a chime that only ducks: playback goes on', async () => {
  system.chime();
  await phone.pass(2);
  expect(states()).toEqual(['running']);
});

test('after a call, neither the library nor a car restarts sound, but a later Play does', async () => {
  system.startCall();
  await phone.pass(30);
  system.endCall();
  libraryRestartsByItself();
  system.press('play');
  await phone.pass(6);
  expect(states()).toEqual(['closed']);

  system.press('play');
  await phone.pass(1);
  expect(states()).toEqual(['closed', 'running']);
});

test('after an unplug the library has nothing to restart, and the controls are gone', async () => {
  system.unplug();
  libraryRestartsByItself();
  await phone.pass(10);
  system.deliver('play');
  await phone.pass(1);
  expect([states(), system.card]).toEqual([['closed'], null]);
});

test('the timer ends in the background, and gives back the audio and the notification', async () => {
  phone.services.sleepTimer.set({ ...phone.stores.timerChoice.getState(), minutes: 1 });
  await phone.pass(61);
  expect([states(), system.card, system.holdsAudio]).toEqual([['closed'], null, false]);
});
