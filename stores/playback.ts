import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { FULL_VOLUME, volumeSchema } from '@/types/mix';
import type { PlaybackState } from '@/types/playback';

import type { Archive } from './archive/archive';

/** Never stored, so every launch is paused. */
export function createPlaybackStore(): StoreApi<PlaybackState> {
  return createStore<PlaybackState>(() => ({ sounding: null, starting: null, pauseReason: null }));
}

export function isPlaying(state: PlaybackState): boolean {
  return state.sounding === 'main';
}

/** Whether a preview is loading, or is playing with no main source loading to replace it. */
export function isPreviewActive({ sounding, starting }: PlaybackState): boolean {
  return (starting ?? sounding) === 'preview';
}

export function createMasterStore(archive: Archive): StoreApi<{ volume: number }> {
  const schema = z.object({ volume: volumeSchema });
  return archive.single('master', schema, { volume: FULL_VOLUME }, { isDragged: true });
}
