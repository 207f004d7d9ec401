import { Asset } from 'expo-asset';

import { nativeCallsLanded, playingSession } from '@/test/support/phoneSession';

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('the library never resumes by itself after a call, even once released and claimed again', async () => {
  const { phone, session } = await playingSession();
  await session.release();
  await session.claim();
  phone.isOutputRunning = true;
  phone.startCall();
  phone.endCall();
  expect(phone.isOutputRunning).toBe(false);
});

test('a claim after a recording sets the playback category again', async () => {
  const { phone, session, reported } = await playingSession();
  await session.release();
  phone.record();
  await session.claim();
  expect(phone).toMatchObject({ category: 'playback', holdsAudio: true });
  expect(reported).toEqual([]);
});

test('a release while the output is still closing does not spoil the next claim', async () => {
  const { phone, session } = await playingSession();
  jest.useFakeTimers();
  phone.isOutputRunning = true;
  setTimeout(() => (phone.isOutputRunning = false), 250);
  await Promise.all([session.release(), jest.runAllTimersAsync()]);
  phone.record();
  await session.claim();
  expect(phone).toMatchObject({ category: 'playback', holdsAudio: true });
});

test('after an app that never says it has finished, the first Play only ends the interruption', async () => {
  const { phone, reported } = await playingSession();
  phone.startOtherApp();
  phone.press('play');
  phone.press('play');
  await nativeCallsLanded();
  expect(reported).toEqual(['interruptionBegan', 'remotePlay', 'remotePlay', 'interruptionEnded']);
});

test("a headset's button toggles while the card shows, and not afterwards", async () => {
  const { phone, session, reported } = await playingSession();
  phone.pressHeadsetButton();
  const released = session.release();
  phone.pressHeadsetButton();
  await released;
  phone.pressHeadsetButton();
  expect(reported).toEqual(['remoteToggle']);
});

test.each([
  ['a release build', 'file:///var/My%20Apps/rain.jpg', '/var/My Apps/rain.jpg'],
  ['the dev server', 'http://localhost/?path=.%2Frain.jpg', 'http://localhost/?path=.%2Frain.jpg'],
])('the artwork loads from %s', async (_, uri, loaded) => {
  jest.spyOn(Asset, 'fromModule').mockReturnValue({ uri });
  const { phone } = await playingSession();
  expect(phone.card.artwork).toBe(loaded);
});
