import type { SessionEvent } from '@/ports/audioSession';
import type { Speaker } from '@/services/audio/speaker';
import type { Core } from '@/services/core';
import type { TapGate } from '@/services/tap/gate';
import { Tap } from '@/services/tap/Tap';

import { createLockScreen } from './lockScreen';
import type { Playback } from './playback';

/** Cars and headsets send Play by themselves just after they connect, or a call ends. */
const AUTOMATIC_PLAY_MS = 5000;

/** Answers the system: calls, outputs, the lock screen and headsets. A remote Play is a tap. */
export function answerSystemEvents(
  core: Core,
  gate: TapGate,
  speaker: Speaker,
  playback: Playback,
): void {
  const { audioSession, clock, stores } = core;
  const lockScreen = createLockScreen(core, speaker);
  let isInterrupted = false;
  let distrustUntil = -Infinity;

  function distrustPlay(): void {
    distrustUntil = clock.now() + AUTOMATIC_PLAY_MS;
  }

  function isActive(): boolean {
    const { sounding, starting } = stores.playback.getState();
    return sounding !== null || starting !== null;
  }

  function remotePlay(): void {
    const isDeliberate = !isInterrupted && clock.now() > distrustUntil;
    if (isDeliberate && lockScreen.hasControls() && !isActive())
      void playback.resume(new Tap(gate));
  }

  const answers: Record<SessionEvent, () => void> = {
    interruptionBegan() {
      isInterrupted = true;
      speaker.stop('interrupted');
    },
    interruptionEnded() {
      isInterrupted = false;
      distrustPlay();
    },
    outputConnected: distrustPlay,
    outputDisconnected() {
      speaker.stop('unplugged');
      // iOS reports an unplug as an interruption too, and may do that first.
      if (isInterrupted && stores.playback.getState().pauseReason === 'interrupted') {
        stores.playback.setState({ pauseReason: 'unplugged' });
      }
    },
    remotePlay,
    remotePause: playback.pause,
    remoteToggle: () => (isActive() ? playback.pause() : remotePlay()),
    dismissed: () => speaker.stop('dismissed'),
  };

  audioSession.onEvent((event) => answers[event]());
}
