import { settle } from '@/test/standIns/clock';
import { launchPhone } from '@/test/support/phone';
import { bundled } from '@/test/support/records';

// Each test is named for a row of the table in docs/what-starts-sound.md.

let phone;
beforeEach(async () => {
  phone = await launchPhone();
});

const state = () => phone.stores.playback.getState();
const system = (...events) => events.forEach(phone.audioSession.emit);

async function playThenPause() {
  await phone.play('drizzle');
  phone.services.playback.pause();
  await phone.pass(1);
}

/** Taps a sound whose load waits, and returns the function that finishes it. */
function tapSlowSound(id) {
  let finish;
  const loaded = new Promise((resolve) => (finish = resolve));
  phone.audioOutput.beforeDecode = ({ assetPath }) => assetPath.startsWith(id) && loaded;
  void phone.play(id);
  return finish;
}

describe('a tap', () => {
  test('works once', async () => {
    const tap = phone.tap();
    await phone.services.playback.playSound(tap, bundled('drizzle'));
    await phone.services.playback.playSound(tap, bundled('brook'));
    expect(await phone.heard()).toEqual(['drizzle']);
  });

  test.each([
    ['a pause', () => phone.services.playback.pause()],
    ['an interruption', () => system('interruptionBegan', 'interruptionEnded')],
    ['a later tap', () => phone.tap()],
    ['ten seconds', () => phone.pass(10)],
  ])('is voided by %s', async (_cause, happen) => {
    const tap = phone.tap();
    await happen();
    await phone.services.playback.playSound(tap, bundled('drizzle'));
    expect(await phone.heard()).toEqual([]);
  });

  test.each(['remotePlay', 'remoteToggle'])('can be a %s', async (event) => {
    await playThenPause();
    system(event);
    expect(await phone.heard()).toEqual(['drizzle']);
  });
});

test('launch and return to the foreground: silent, the last source paused, no controls', async () => {
  await phone.play('drizzle');
  await phone.relaunch();
  phone.device.foreground();
  system('remotePlay');
  expect(await phone.heard()).toEqual([]);
  expect(phone.draft().layers[0].soundRef).toEqual(bundled('drizzle'));
  expect(phone.audioSession).toMatchObject({ card: null, isClaimed: false });
});

test('a call or another app takes the audio: paused with the reason, and it stays paused', async () => {
  await phone.play('drizzle');
  system('interruptionBegan');
  expect(phone.audioOutput.stages.size).toBe(0);
  system('interruptionEnded');
  await phone.pass(30);
  expect(await phone.heard()).toEqual([]);
  expect(state().pauseReason).toBe('interrupted');
});

test.each([
  [['outputDisconnected']],
  [['outputDisconnected', 'interruptionBegan']],
  [['interruptionBegan', 'outputDisconnected']],
])('headphones disconnect (%j): paused with the reason, controls withdrawn', async (events) => {
  await phone.play('drizzle');
  system(...events);
  expect(await phone.heard()).toEqual([]);
  expect(state().pauseReason).toBe('unplugged');
  expect(phone.audioSession.card).toBeNull();
});

test('a remote Play during an interruption: ignored', async () => {
  await phone.play('drizzle');
  system('interruptionBegan');
  await phone.pass(20);
  system('remotePlay', 'remoteToggle');
  expect(await phone.heard()).toEqual([]);
});

test.each(['interruptionEnded', 'outputConnected'])(
  'a remote Play within 5 s of %s: ignored',
  async (event) => {
    await playThenPause();
    system(event);
    await phone.pass(5);
    system('remotePlay');
    expect(await phone.heard()).toEqual([]);
    system('remotePlay');
    expect(await phone.heard()).toEqual(['drizzle']);
  },
);

test('a remote Play reported just before its output connects: ignored', async () => {
  await playThenPause();
  system('remotePlay', 'outputConnected');
  expect(await phone.heard()).toEqual([]);
});

test('an output that connects while an in-app tap loads does not cancel it', async () => {
  await playThenPause();
  system('remotePlay');
  void phone.play('brook');
  system('outputConnected');
  expect(await phone.heard()).toEqual(['brook']);
});

test('a remote Play works after the wall clock is set back', async () => {
  await playThenPause();
  system('outputConnected');
  await phone.pass(6);
  phone.clock.advance(-3_600_000);
  system('remotePlay');
  expect(await phone.heard()).toEqual(['drizzle']);
});

test('a remote Play after the timer ended: ignored, and the audio is given back', async () => {
  await phone.play('drizzle');
  phone.services.sleepTimer.set({ ...phone.stores.timerChoice.getState(), minutes: 1 });
  phone.clock.areTimersStopped = true;
  await phone.pass(70);
  system('remotePlay');
  expect(await phone.heard()).toEqual([]);
  expect(phone.audioSession).toMatchObject({ card: null, isClaimed: false });
});

test.each([
  ['a pause', () => phone.services.playback.pause()],
  ['an interruption', () => system('interruptionBegan', 'interruptionEnded')],
  ['over 10 s', () => phone.pass(10.5)],
])('%s while a tapped sound still loads: it never starts', async (_cause, happen) => {
  const finish = tapSlowSound('drizzle');
  await phone.pass(1);
  await happen();
  expect(state().starting).toBeNull();
  finish();
  expect(await phone.heard()).toEqual([]);
  expect([phone.audioOutput.stages.size, phone.audioSession.isClaimed]).toEqual([0, false]);
});

test.each([[[]], [['pink-noise']]])(
  'a layer removed while the draft loads never starts (others: %j)',
  async (otherIds) => {
    for (const id of ['white-noise', ...otherIds]) phone.services.draft.addSound(phone.sound(id));
    void phone.services.playback.resume(phone.tap());
    phone.services.draft.removeLayer(phone.draft().layers[0].id);
    await settle();
    expect(phone.audioOutput.heard()).toEqual(otherIds);
  },
);

test('a tap on a locked sound ends the wait for the sound that was loading', async () => {
  tapSlowSound('drizzle');
  await phone.play('river');
  expect(state().starting).toBeNull();
});

test('two quick taps on different sounds: only the last plays', async () => {
  const finish = tapSlowSound('drizzle');
  await phone.play('brook');
  finish();
  expect(await phone.heard()).toEqual(['brook']);
});

test('while paused, a layer is added or moved, a volume is set, Undo, a timer: still paused', async () => {
  await playThenPause();
  const { draft, playback, sleepTimer } = phone.services;
  draft.addSound(phone.sound('owl'));
  const [, owl] = phone.draft().layers;
  draft.changeLayer(owl.id, { x: -1, volume: 90 });
  playback.setMasterVolume(50);
  draft.removeLayer(owl.id);
  phone.message().undo();
  sleepTimer.set(phone.stores.timerChoice.getState());
  expect(await phone.heard()).toEqual([]);
  expect(phone.draft().layers).toHaveLength(2);
  expect(phone.stores.sleepTimer.getState().state).toBe('idle');
});

test.each([
  ['says so', () => phone.audioOutput.stages.forEach(({ listener }) => listener.onLost())],
  ['only stands still', () => phone.clock.advance(6000)],
])('the output stops for any other reason, and %s: the app shows paused', async (_how, stop) => {
  await phone.play('drizzle');
  await phone.pass(20);
  stop();
  expect(state()).toMatchObject({ sounding: null, pauseReason: 'outputLost' });
  expect(phone.audioOutput.stages.size).toBe(0);
});
