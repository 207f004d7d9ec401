import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import type { Preview } from '@/services/own/preview';
import type { PreviewState } from '@/stores/ownAudio';
import { isPreviewActive } from '@/stores/playback';
import type { Seconds } from '@/types/units';

import { useApp } from './useApp';

interface PreviewControl extends Preview, Pick<PreviewState, 'peaks' | 'session'> {
  /** Also true while the preview loads. */
  isPlaying: boolean;
}

export function usePreview(): PreviewControl {
  const { services, stores } = useApp();
  return {
    ...services.own.preview,
    session: useStore(stores.preview, ({ session }) => session),
    peaks: useStore(stores.preview, ({ peaks }) => peaks),
    isPlaying: useStore(stores.playback, isPreviewActive),
  };
}

/** The preview's position in its file, updated on each beat. Null while it is paused. */
export function usePreviewPosition(): Seconds | null {
  const { playback, preview } = useApp().stores;
  const isPlaying = useStore(playback, ({ sounding }) => sounding === 'preview');
  return useStore(preview, ({ positionSec }) => (isPlaying ? positionSec : null));
}

/** Calls `onAdded` each time Preview & Name saves a new sound. */
export function useSoundAddedEvent(onAdded: () => void): void {
  const { preview } = useApp().stores;
  const notifyListener = useEffectEvent(onAdded);
  useEffect(
    () =>
      preview.subscribe((state, previous) => {
        if (state.addedSoundId !== previous.addedSoundId) notifyListener();
      }),
    [preview],
  );
}
