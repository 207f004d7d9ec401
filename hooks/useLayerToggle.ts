import { useStore } from 'zustand';

import { soundKey } from '@/rules/soundKey';
import type { LibrarySound } from '@/stores/library';

import { useApp } from './useApp';

/** Whether the draft has a layer of `sound`, and the function that adds or removes that layer. */
export function useLayerToggle(sound: LibrarySound): { isInMix: boolean; toggleLayer(): void } {
  const { device, services, stores } = useApp();
  const key = soundKey(sound.ref);
  const layerId = useStore(
    stores.drafts,
    ({ current }) => current.layers.find(({ soundRef }) => soundKey(soundRef) === key)?.id,
  );

  return {
    isInMix: layerId !== undefined,
    toggleLayer() {
      if (layerId) services.draft.removeLayer(layerId);
      else if (services.draft.addSound(sound)) device.vibrate('tick');
    },
  };
}
