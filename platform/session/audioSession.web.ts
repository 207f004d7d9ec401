import { createNanoEvents } from 'nanoevents';
import pLimit from 'p-limit';

import type { AudioSession, LockScreenCard, SessionEvent } from '@/ports/audioSession';

import { artworkUri } from './artwork';
import { createSilentWav } from './silentWav';

/** The audio session in a browser: Media Session, with play and pause. */
export function createAudioSession(): AudioSession {
  const { mediaSession } = navigator;
  const events = createNanoEvents<{ event: (event: SessionEvent) => void }>();
  // A pause that overtakes play() makes it reject.
  const inOrder = pLimit(1);
  // Chromium drops its controls when the audio context closes, which it does on every pause. A media
  // element keeps them, and this one holds only silence, so the browser can start nothing with it.
  const anchor = new Audio();
  anchor.loop = true;
  anchor.addEventListener('pause', () => {
    // The browser paused it, as it does for a Stop key.
    if (anchor.paused && mediaSession.playbackState === 'playing') {
      events.emit('event', 'remotePause');
    }
  });

  async function show({ title, subtitle, kind, isPlaying }: LockScreenCard): Promise<void> {
    const artwork = [{ src: artworkUri(kind) }];
    mediaSession.metadata = new MediaMetadata({ title, artist: subtitle, artwork });
    mediaSession.playbackState = isPlaying ? 'playing' : 'paused';
    mediaSession.setActionHandler('play', () => events.emit('event', 'remotePlay'));
    mediaSession.setActionHandler('pause', () => events.emit('event', 'remotePause'));
    // Or the controls would show the silence's length, and offer to seek in it.
    mediaSession.setPositionState({ duration: Infinity });
    anchor.src ||= URL.createObjectURL(createSilentWav());
    if (isPlaying) await anchor.play();
    else anchor.pause();
  }

  function release(): void {
    mediaSession.metadata = null;
    mediaSession.playbackState = 'none';
    mediaSession.setActionHandler('play', null);
    mediaSession.setActionHandler('pause', null);
    URL.revokeObjectURL(anchor.src);
    anchor.removeAttribute('src');
    anchor.load();
  }

  return {
    claim: () => Promise.resolve(true),
    show: (card) => inOrder(show, card),
    release: () => inOrder(release),
    onEvent: (listener) => events.on('event', listener),
  };
}
