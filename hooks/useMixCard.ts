import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { describeLayerSound, type LayerSound } from '@/services/mixer/describeLayer';
import { describeSource } from '@/services/playback/describeSource';
import type { Tap } from '@/services/tap/Tap';
import { isPlaying } from '@/stores/playback';
import type { Mix } from '@/types/mix';
import type { Kind } from '@/types/sound';

import { useApp } from './useApp';
import { useSheets } from './useSheets';
import { useSlowWait } from './useSlowWait';

interface MixCardState {
  sounds: LayerSound[];
  /** The kind of the loudest layer. Null for an empty mix. */
  sceneKind: Kind | null;
  /** Why the mix cannot play in full, if it cannot. */
  warning: string | null;
  isMixPlaying: boolean;
  isLoading: boolean;
  /** Plays the mix, or opens Now Playing if it is playing already. */
  playMix(tap: Tap): Promise<void>;
}

export function useMixCard(mix: Mix): MixCardState {
  const { t } = useTranslation();
  const { services, stores } = useApp();
  const { open } = useSheets();
  const library = useStore(stores.library);
  const isSource = useStore(stores.drafts, ({ current }) => current.mixId === mix.id);
  const isMixPlaying = useStore(stores.playback, (state) => isSource && isPlaying(state));
  // An ID, because the list may recycle the card for another mix during the load.
  const [loadingMixId, setLoadingMixId] = useState<string | null>(null);
  const sounds = mix.layers.map(({ soundRef }) => describeLayerSound(soundRef, library, t));

  function getWarning(): string | null {
    if (sounds.length === 0) return t('mixes.emptyMix');
    const unavailable = sounds.filter(({ availability }) => availability !== 'ready');
    const lockedCount = unavailable.filter(({ availability }) => availability === 'locked').length;
    if (lockedCount > 0) return t('mixes.lockedCount', { count: lockedCount });
    return unavailable.length > 0 ? t('mixes.missingCount', { count: unavailable.length }) : null;
  }

  return {
    sounds,
    isMixPlaying,
    sceneKind: describeSource(mix, library, t).lead?.kind ?? null,
    warning: getWarning(),
    isLoading: useSlowWait(loadingMixId === mix.id),
    async playMix(tap) {
      if (isMixPlaying) return open({ name: 'nowPlaying' });
      setLoadingMixId(mix.id);
      await services.playback.playMix(tap, mix);
      setLoadingMixId(null);
    },
  };
}
