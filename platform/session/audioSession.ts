import { createNanoEvents } from 'nanoevents';
import pLimit from 'p-limit';
import { PlaybackNotificationManager } from 'react-native-audio-api';

import type { AudioSession, LockScreenCard, SessionEvent } from '@/ports/audioSession';

import { createPhoneAudio } from './phoneAudio';

/** The audio session on a phone. It listens to the system for as long as the app runs. */
export function createAudioSession(): AudioSession {
  const events = createNanoEvents<{ event: (event: SessionEvent) => void }>();
  // On iOS the library runs each call on a concurrent queue, where a later one can overtake it.
  const inOrder = pLimit(1);
  const phone = createPhoneAudio(report);
  let isInterrupted = false;
  let isCardWanted = false;
  let isCardShowing = false;

  PlaybackNotificationManager.addEventListener('playbackNotificationPause', () =>
    report('remotePause'),
  );

  function report(event: SessionEvent): void {
    const mayMeanPlay = event === 'remotePlay' || event === 'remoteToggle';
    if (mayMeanPlay && !isCardWanted) return;
    if (event === 'interruptionBegan') isInterrupted = true;
    if (event === 'interruptionEnded') isInterrupted = false;
    events.emit('event', event);
    // This press may be a car's, sent as a call ends, so it stays inside the interruption.
    if (mayMeanPlay && isInterrupted) void inOrder(lookForUnreportedEnd);
  }

  async function lookForUnreportedEnd(): Promise<void> {
    if (isInterrupted && (await phone.isInterruptionOver())) report('interruptionEnded');
  }

  async function claim(): Promise<boolean> {
    const isGranted = await phone.take();
    if (isGranted && isInterrupted) report('interruptionEnded');
    return isGranted;
  }

  async function show({ title, subtitle, kind, isPlaying }: LockScreenCard): Promise<void> {
    await PlaybackNotificationManager.show({
      title,
      artist: subtitle,
      artwork: { uri: phone.locateArtwork(kind) },
      // Android reads the state, and iOS the speed.
      state: isPlaying ? 'playing' : 'paused',
      speed: isPlaying ? 1 : 0,
    });
    if (isCardShowing) return;
    isCardShowing = true;
    await phone.offerControls();
  }

  async function release(): Promise<void> {
    try {
      if (isCardShowing) await phone.withdrawCard();
    } finally {
      isCardShowing = false;
      await phone.giveBack();
    }
  }

  return {
    claim: () => inOrder(claim),
    show(card) {
      isCardWanted = true;
      return inOrder(show, card);
    },
    release() {
      isCardWanted = false;
      return inOrder(release);
    },
    onEvent: (listener) => events.on('event', listener),
  };
}
