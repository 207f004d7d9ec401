import { shallow } from 'zustand/vanilla/shallow';

import type { LockScreenCard } from '@/ports/audioSession';
import type { Speaker } from '@/services/audio/speaker';
import type { Core } from '@/services/core';
import { isPlaying } from '@/stores/playback';
import type { PauseReason } from '@/types/playback';

import { describeSource } from './describeSource';

/** After any other pause, nothing outside the app should be able to start sound. */
const KEEPS_CONTROLS: PauseReason[] = ['listener', 'interrupted'];

export interface LockScreen {
  hasControls(): boolean;
}

/** Shows controls from the first play, and gives the audio back once they are withdrawn. */
export function createLockScreen({ audioSession, stores, t }: Core, speaker: Speaker): LockScreen {
  const { drafts, library, playback } = stores;
  let shown: LockScreenCard | null = null;

  function refresh(): void {
    const isOn = isPlaying(playback.getState());
    if (!isOn && !shown) return;
    const { lead, ...names } = describeSource(drafts.getState().current, library.getState(), t);
    const card: LockScreenCard = { ...names, kind: lead?.kind ?? 'rain', isPlaying: isOn };
    if (shallow(card, shown)) return;
    shown = card;
    void audioSession.show(card);
  }

  for (const store of [drafts, library, playback]) store.subscribe(refresh);
  speaker.events.on('stop', (reason) => {
    if (!KEEPS_CONTROLS.includes(reason)) shown = null;
  });
  speaker.events.on('idle', () => {
    if (!shown) void audioSession.release();
  });

  return { hasControls: () => shown !== null };
}
