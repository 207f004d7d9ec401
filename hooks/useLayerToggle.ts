import { useStore } from 'zustand';

import { findLayerBySound } from '@/rules/layers';
import type { LibrarySound } from '@/stores/library';

import { useApp } from './useApp';

/** Whether the draft has a layer of `sound`, and the function that adds or removes that layer. */
export function useLayerToggle(sound: LibrarySound): { isInMix: boolean; toggleLayer(): void } {
  const { device, services, stores } = useApp();
  const layerId = useStore(
    stores.drafts,
    ({ current }) => findLayerBySound(current.layers, sound.ref)?.id,
  );

  return {
    isInMix: layerId !== undefined,
    toggleLayer() {
      if (layerId) services.draft.removeLayer(layerId);
      else if (services.draft.addSound(sound)) device.vibrate('tick');
    },
  };
}
