import type { SessionEvent } from '@/ports/audioSession';
import type { Speaker } from '@/services/audio/speaker';
import type { Core } from '@/services/core';
import type { TapGate } from '@/services/tap/gate';
import { Tap } from '@/services/tap/Tap';

import { createLockScreen } from './lockScreen';
import type { Playback } from './playback';

/** Cars and headsets send Play by themselves just after they connect, or a call ends. */
const AUTOMATIC_PLAY_MS = 5000;

/** Handles interruptions, output changes and remote commands. A remote Play counts as a tap. */
export function handleSystemEvents(
  core: Core,
  gate: TapGate,
  speaker: Speaker,
  playback: Playback,
): void {
  const { audioSession, clock, stores } = core;
  const lockScreen = createLockScreen(core, speaker);
  let isInterrupted = false;
  let suppressionStartedAt = -Infinity;
  let remoteTap: Tap | null = null;

  function suppressRemotePlay(): void {
    suppressionStartedAt = clock.now();
  }

  function isActive(): boolean {
    const { sounding, starting } = stores.playback.getState();
    return sounding !== null || starting !== null;
  }

  function handleRemotePlay(): void {
    // The absolute value keeps the window short when the wall clock is set back.
    const isSuppressed = Math.abs(clock.now() - suppressionStartedAt) <= AUTOMATIC_PLAY_MS;
    if (isInterrupted || isSuppressed || !lockScreen.hasControls() || isActive()) return;
    remoteTap = new Tap(gate);
    void playback.resume(remoteTap);
  }

  function handleOutputConnected(): void {
    suppressRemotePlay();
    // A car's Play can wake a suspended app, which then receives the queued connection event.
    if (remoteTap?.isFresh() && stores.playback.getState().starting) playback.pause();
  }

  const handlers: Record<SessionEvent, () => void> = {
    interruptionBegan() {
      isInterrupted = true;
      speaker.stop('interrupted');
    },
    interruptionEnded() {
      isInterrupted = false;
      suppressRemotePlay();
    },
    outputConnected: handleOutputConnected,
    outputDisconnected() {
      speaker.stop('unplugged');
      // iOS reports an unplug as an interruption too, and may do that first.
      if (isInterrupted && stores.playback.getState().pauseReason === 'interrupted') {
        stores.playback.setState({ pauseReason: 'unplugged' });
      }
    },
    remotePlay: handleRemotePlay,
    remotePause: playback.pause,
    remoteToggle: () => (isActive() ? playback.pause() : handleRemotePlay()),
    dismissed: () => speaker.stop('dismissed'),
  };

  audioSession.onEvent((event) => handlers[event]());
}
