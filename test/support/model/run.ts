import fc from 'fast-check';

import { settle } from '@/test/standIns/clock';
import { createPhone } from '@/test/support/phone';

import { ANY_TIME, OTHERS, TAPS } from './events';
import { Expectation } from './expectation';
import { OWN_AUDIO_EVENTS } from './ownAudioEvents';

const EVENTS = { ...TAPS, ...OTHERS, ...OWN_AUDIO_EVENTS, ...ANY_TIME };

const sequences = fc.array(
  fc.record({
    name: fc.constantFrom(...Object.keys(EVENTS), ...Object.keys(TAPS), 'loadFinishes', 'call'),
    load: fc.constantFrom('quick', 'quick', 'slow', 'failing'),
    choice: fc.nat(11),
  }),
  { maxLength: 40, size: 'max' },
);

async function runSequence(steps, plantFault) {
  const phone = createPhone();
  // Short user files keep their decoding cheap.
  phone.audioOutput.ownDurationSec = 0.2;
  const expected = new Expectation(phone.clock);
  let heldLoads = [];
  const finishLoads = () => heldLoads.splice(0).forEach((finish) => finish());
  const loads = {
    quick: async () => {},
    slow: () => new Promise((resolve) => heldLoads.push(resolve)),
    failing: () => Promise.reject(new Error('Unreadable')),
  };

  async function launch() {
    if (expected.isRunning) return;
    expected.isRunning = true;
    heldLoads = [];
    await phone.launch();
    plantFault?.(phone);
  }

  for (const { name, load, choice } of steps) {
    if (!(name in ANY_TIME)) await launch();
    expected.load = name in TAPS ? load : 'quick';
    phone.audioOutput.beforeDecode = loads[expected.load];
    const pick = (options) => options[choice % options.length];
    const killApp = () => OTHERS.kill({ phone, expected });
    await EVENTS[name]({ phone, expected, pick, finishLoads, launch, killApp });

    // Looked at twice, so that even a blip of sound that is soon stopped counts.
    const wasSilent = phone.audioOutput.heard().length === 0;
    await settle();
    if (wasSilent && !expected.isPlaying) check(phone, expected, name);
    await phone.pass(0.5);
    if (expected.waiting && expected.now() >= expected.waiting.until) expected.waiting = null;
    if (expected.now() >= expected.timerEnd) expected.withdraw();
    check(phone, expected, name);
  }
}

function check(phone, expected, name) {
  const isHeard = phone.audioOutput.heard().length > 0;
  if (isHeard && !expected.isPlaying) throw new Error(`Sound without a tap, after ${name}`);
  if (!isHeard && expected.isPlaying) throw new Error(`No sound for a tap, after ${name}`);
  const isShown = expected.isRunning && phone.stores.playback.getState().sounding !== null;
  if (isShown !== isHeard) throw new Error(`The app shows what is not so, after ${name}`);
}

/** Runs random sequences against the real services. Returns the first fault, shrunk, or null. */
export async function findFault(numRuns, plantFault) {
  const property = fc.asyncProperty(sequences, (steps) => runSequence(steps, plantFault));
  // A planted fault needs no minimal counterexample, so shrinking is skipped.
  const options = { seed: 48, numRuns, endOnFailure: plantFault !== undefined };
  const { failed, errorInstance, counterexample } = await fc.check(property, options);
  if (!failed) return null;
  return `${errorInstance.message}: ${counterexample[0].map(({ name, load, choice }) => `${name}(${load}, ${choice})`).join(' ')}`;
}
