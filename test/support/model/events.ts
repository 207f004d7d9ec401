import { STARTER_MIX } from '@/data/starterMix';

import { REMINDER_EDITS, REMINDER_SYSTEM_EVENTS, REMINDER_TAPS } from './reminderEvents';
import { receiveSync } from './syncEvents';

const FREE = ['drizzle', 'owl', 'campfire', 'brown-noise'];
const ONE_MINUTE = { mode: 'duration', minutes: 1, time: { hour: 7, minute: 0 } };

const hasDraft = (phone) => () => phone.draft().layers.length > 0;

function expectRemotePlay({ phone, expected }) {
  if (!expected.trustsRemote || expected.isPlaying || expected.waiting) return;
  expected.tap(hasDraft(phone));
  if (expected.waiting) expected.waiting.isRemote = true;
}

// Each event does something to the app, and says what that should mean for sound.
// `pick` chooses from a list.

/** Events that may be a tap. Only their loads are made slow or failing. */
export const TAPS = {
  ...REMINDER_TAPS,
  tapSound({ phone, expected, pick }) {
    expected.tap();
    void phone.play(pick(FREE));
  },
  tapPremiumSound({ phone, expected }) {
    expected.tap(() => expected.isUnlocked);
    void phone.play('river');
  },
  tapMix({ phone, expected }) {
    expected.tap();
    void phone.services.playback.playMix(phone.tap(), STARTER_MIX);
  },
  tapPlay({ phone, expected }) {
    expected.tap(hasDraft(phone));
    void phone.services.playback.resume(phone.tap());
  },
  remotePlay(step) {
    expectRemotePlay(step);
    step.phone.audioSession.emit('remotePlay');
  },
  remoteToggle(step) {
    if (step.expected.isPlaying || step.expected.waiting) step.expected.pause();
    else expectRemotePlay(step);
    step.phone.audioSession.emit('remoteToggle');
  },
};

const fromSystem =
  (event, meaning) =>
  ({ phone, expected }) => {
    expected[meaning]();
    phone.audioSession.emit(event);
  };

/** Events that need a running app, and must never start sound. */
export const OTHERS = {
  ...REMINDER_EDITS,
  pause({ phone, expected }) {
    expected.pause();
    phone.services.playback.pause();
  },
  remotePause: fromSystem('remotePause', 'pause'),
  unplug: fromSystem('outputDisconnected', 'withdraw'),
  connectOutput({ phone, expected }) {
    const { waiting } = expected;
    if (waiting?.isRemote && expected.now() < waiting.until) expected.pause();
    expected.distrustRemote();
    phone.audioSession.emit('outputConnected');
  },
  dismiss: fromSystem('dismissed', 'withdraw'),
  outputDies({ phone, expected }) {
    if (phone.audioOutput.stages.size > 0) expected.withdraw();
    for (const { listener } of phone.audioOutput.stages) listener.onLost();
  },
  foreground: ({ phone }) => phone.device.foreground(),
  background: ({ phone }) => phone.device.background(),
  loadFinishes({ expected, finishLoads }) {
    expected.finishLoad();
    finishLoads();
  },
  setTimer({ phone, expected }) {
    if (expected.isPlaying) expected.timerEnd = expected.now() + 60_000;
    phone.services.sleepTimer.set(ONE_MINUTE);
  },
  cancelTimer({ phone, expected }) {
    expected.timerEnd = Infinity;
    phone.services.sleepTimer.cancel();
  },
  purchase({ phone, expected }) {
    expected.isUnlocked = true;
    return phone.services.unlock.buy();
  },
  async restorePurchase({ phone, expected }) {
    expected.isUnlocked = true;
    await phone.billing.buy();
    await phone.services.unlock.restore();
  },
  receiveSync,
  addLayer: ({ phone, pick }) => phone.services.draft.addSound(phone.sound(pick(FREE))),
  moveLayer: ({ phone, pick }) =>
    phone.services.draft.changeLayer(pick(phone.draft().layers)?.id, { x: 1 }),
  removeLayer({ phone, expected, pick }) {
    const { layers } = phone.draft();
    if (layers.length === 1 && expected.isPlaying) expected.withdraw();
    phone.services.draft.removeLayer(pick(layers)?.id);
  },
  undo: ({ phone }) => phone.message()?.undo?.(),
  setVolume: ({ phone }) => phone.services.playback.setMasterVolume(40),
  runMixCommand({ phone, pick }) {
    const { draft, mixes } = phone.services;
    pick([
      () => mixes.saveDraftAs('Evening'),
      () => mixes.duplicate(phone.draft().mixId),
      () => mixes.rename(phone.draft().mixId, 'Veranda'),
      draft.restoreDisplaced,
    ])();
  },
  kill({ phone, expected }) {
    expected.withdraw();
    Object.assign(expected, { isRunning: false, distrustUntil: -Infinity });
    phone.kill();
  },
};

/** Events that also happen with the app closed. */
export const ANY_TIME = {
  ...REMINDER_SYSTEM_EVENTS,
  call({ phone, expected }) {
    expected.isInCall = phone.audioSession.isRefusing = !expected.isInCall;
    if (expected.isInCall) expected.pause();
    else if (expected.isRunning) expected.distrustRemote();
    phone.audioSession.emit(expected.isInCall ? 'interruptionBegan' : 'interruptionEnded');
  },
  wait: ({ phone, pick }) => phone.pass(pick([4, 6, 11, 61])),
};
