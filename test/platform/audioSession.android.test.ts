import { Asset } from 'expo-asset';

import { DRIZZLE_CARD, nativeCallsLanded, playingSession } from '@/test/support/phoneSession';

test('a loss of focus that Android will never end is ended at once', async () => {
  const { phone, reported } = await playingSession();
  phone.startOtherApp();
  expect(reported).toEqual(['interruptionBegan', 'interruptionEnded']);
  expect(phone.holdsAudio).toBe(false);
});

test('an alarm interrupts until it gives the focus back, whatever is pressed', async () => {
  const { phone, reported } = await playingSession();
  phone.startAlarm();
  phone.press('play');
  await nativeCallsLanded();
  expect(reported.splice(0)).toEqual(['interruptionBegan', 'remotePlay']);
  phone.endAlarm();
  expect(reported).toEqual(['interruptionEnded']);
});

test('an alarm that hands over to another app still ends', async () => {
  const { phone, reported } = await playingSession();
  phone.startAlarm();
  phone.startOtherApp();
  expect(reported.at(-1)).toBe('interruptionEnded');
});

test('a call that takes the focus for good interrupts until it ends', async () => {
  const { phone, reported } = await playingSession();
  phone.startCall({ keepsFocus: true });
  expect(reported).not.toContain('interruptionEnded');
  phone.endCall();
  expect(reported.at(-1)).toBe('interruptionEnded');
});

test('a call is reported even after the focus has gone to another app', async () => {
  const { phone, reported } = await playingSession();
  phone.startOtherApp();
  reported.length = 0;
  phone.startCall();
  phone.endCall();
  expect(reported).toEqual(['interruptionBegan', 'interruptionEnded']);
});

test('before Android 12, a Play finds out about a call, and a later one about its end', async () => {
  const { phone, reported } = await playingSession();
  phone.announcesCalls = false;
  phone.startOtherApp();
  reported.length = 0;

  phone.startCall();
  phone.press('play');
  await nativeCallsLanded();
  expect(reported.splice(0)).toEqual(['interruptionBegan', 'remotePlay']);

  phone.endCall();
  phone.press('play');
  await nativeCallsLanded();
  expect(reported).toEqual(['remotePlay', 'interruptionEnded']);
});

test("a headset's button pauses what plays and plays what is paused", async () => {
  const { phone, session, reported } = await playingSession();
  phone.pressHeadsetButton();
  await session.show({ ...DRIZZLE_CARD, isPlaying: false });
  phone.pressHeadsetButton();
  expect(reported).toEqual(['remotePause', 'remotePlay']);
});

test('swiping the notification or the app away is reported', async () => {
  const { phone, reported } = await playingSession();
  phone.swipeAway();
  expect(reported).toEqual(['dismissed']);
});

test('nothing waits on a JS timer, since they stop in the background', async () => {
  jest.useFakeTimers();
  const { phone, session } = await playingSession();
  await session.release();
  jest.useRealTimers();
  expect(phone).toMatchObject({ holdsAudio: false, card: null });
});

test("the artwork loads by a release build's resource name", async () => {
  jest.spyOn(Asset, 'fromModule').mockReturnValueOnce({ uri: 'assets_images_artwork_rain' });
  const { phone } = await playingSession();
  expect(phone.card.artwork).toBe('assets_images_artwork_rain');
});
