import { draftOfMix } from '@/rules/drafts';
import { addMissingLink, createUserLayer } from '@/test/support/ownAudio';
import { launchPhone } from '@/test/support/phone';
import { aLayer, aMix } from '@/test/support/records';

const minutes = (count) => ({ mode: 'duration', minutes: count, time: { hour: 7, minute: 0 } });

let phone;
const timer = () => phone.stores.sleepTimer.getState();
const secondsLeft = () => (timer().countdown.endAt - phone.clock.now()) / 1000;

beforeEach(async () => {
  phone = await launchPhone();
  await phone.play('drizzle');
  phone.services.sleepTimer.set(minutes(2));
});

test('it runs, fades for the last minute and pauses, with JavaScript’s timers stopped', async () => {
  phone.clock.areTimersStopped = true;
  const states = [];
  for (const seconds of [59.5, 0.5, 59.5, 0.5]) {
    await phone.pass(seconds);
    states.push(timer().state);
  }
  expect(states).toEqual(['running', 'fading', 'fading', 'done']);
  expect(await phone.heard()).toEqual([]);
  expect(phone.message()).toBeNull();
});

test('"+15 min" counts from now, and leaves the remembered choice alone', async () => {
  await phone.pass(90);
  phone.services.sleepTimer.extend();
  expect([timer().state, secondsLeft()]).toEqual(['running', 900]);
  expect(phone.stores.timerChoice.getState().minutes).toBe(2);
});

test('"Keep listening" clears it', async () => {
  await phone.pass(90);
  phone.services.sleepTimer.cancel();
  await phone.pass(90);
  expect([timer().state, await phone.heard()]).toEqual(['idle', ['drizzle']]);
});

test('a pause cancels it and says so, and a change of source keeps it', async () => {
  await phone.play('brook');
  expect(secondsLeft()).toBe(120);
  phone.services.playback.pause();
  expect(timer().state).toBe('idle');
  expect(phone.message().text).toMatch(/canceled the Sleep Timer/);
});

test('a relaunch clears it, and remembers the choice', async () => {
  await phone.relaunch();
  expect(timer().state).toBe('idle');
  expect(phone.stores.timerChoice.getState()).toEqual(minutes(2));
});

test('"Play and set timer" sets none if nothing could play', async () => {
  phone.services.playback.pause();
  phone.audioSession.isRefusing = true;
  await phone.services.sleepTimer.playAndSet(phone.tap(), minutes(5));
  expect(timer().state).toBe('idle');

  phone.audioSession.isRefusing = false;
  await phone.services.sleepTimer.playAndSet(phone.tap(), minutes(5));
  expect(secondsLeft()).toBe(300);
});

describe('when "Play and set timer" first asks about a missing link sound', () => {
  beforeEach(async () => {
    phone.services.playback.pause();
    const layers = [aLayer('brook'), createUserLayer(addMissingLink(phone))];
    phone.services.draft.replace(draftOfMix(aMix('Shared', layers)));
    await phone.services.sleepTimer.playAndSet(phone.tap(), minutes(5));
  });

  test('the answer that starts the mix also sets the timer', async () => {
    await phone.services.playback.playWhatIsHere(phone.tap(), phone.draft());
    expect(timer().state).toBe('running');
  });

  test('a tap on another sound sets no timer', async () => {
    await phone.play('owl');
    expect(timer().state).toBe('idle');
  });
});
