import { useState } from 'react';
import { useStore } from 'zustand';

import { isSoloOf } from '@/rules/drafts';
import type { Tap } from '@/services/tap/Tap';
import type { LibrarySound } from '@/stores/library';
import { isPlaying } from '@/stores/playback';

import { useApp } from './useApp';
import { useSheets } from './useSheets';
import { useSlowWait } from './useSlowWait';

interface Tile {
  isSounding: boolean;
  isSlowToLoad: boolean;
  warm(): void;
  /** Plays the sound solo. Opens Now Playing if it already plays, or its sheet if it has no file. */
  selectSound(tap: Tap): Promise<void>;
  showDetails(): void;
}

/** What one tile shows and does. A change of sound redraws only the tiles that it concerns. */
export function useSoundTile(sound: LibrarySound): Tile {
  const { services, stores } = useApp();
  const { open } = useSheets();
  const isSource = useStore(stores.drafts, ({ current }) => isSoloOf(current, sound.ref));
  const isSounding = useStore(stores.playback, (state) => isSource && isPlaying(state));
  const [isLoading, setIsLoading] = useState(false);

  function showDetails(): void {
    open(sound.kind === 'own' ? { name: 'ownSound', sound } : { name: 'sound', sound });
  }

  return {
    isSounding,
    isSlowToLoad: useSlowWait(isLoading),
    warm: () => services.playback.warm(sound.ref),
    async selectSound(tap) {
      if (isSounding) return open({ name: 'nowPlaying' });
      if (sound.kind === 'own' && sound.availability !== 'ready') return showDetails();
      setIsLoading(true);
      await services.playback.playSound(tap, sound.ref);
      setIsLoading(false);
    },
    showDetails,
  };
}
