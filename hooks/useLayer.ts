import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { describeLayerSound, type LayerSound } from '@/services/mixer/describeLayer';
import type { Drafts } from '@/stores/drafts';
import type { LayerChange, MixLayer, Position } from '@/types/mix';

import { useApp } from './useApp';

export interface EditableLayer extends Omit<MixLayer, keyof Position> {
  sound: LayerSound;
  applyChange(change: LayerChange): void;
}

function findLayer({ current }: Drafts, layerId: string): MixLayer | undefined {
  return current.layers.find(({ id }) => id === layerId);
}

/** One layer of the draft, or null once it is removed. A move does not re-render the caller. */
export function useLayer(layerId: string): EditableLayer | null {
  const { t } = useTranslation();
  const { services, stores } = useApp();
  const library = useStore(stores.library);
  const settings = useStore(
    stores.drafts,
    useShallow((drafts) => {
      const layer = findLayer(drafts, layerId);
      if (!layer) return null;
      const { x, y, ...rest } = layer;
      return rest;
    }),
  );
  const applyChange = useCallback(
    (change: LayerChange) => services.draft.changeLayer(layerId, change),
    [layerId, services],
  );

  return useMemo(() => {
    if (!settings) return null;
    return { ...settings, applyChange, sound: describeLayerSound(settings.soundRef, library, t) };
  }, [applyChange, library, settings, t]);
}

/** Returns `frozenPosition` while it is set, so that a drag does not re-render the caller. */
export function useLayerPosition(layerId: string, frozenPosition: Position | null): Position {
  return useStore(
    useApp().stores.drafts,
    useShallow((drafts) => {
      const { x = 0, y = 0 } = frozenPosition ?? findLayer(drafts, layerId) ?? {};
      return { x, y };
    }),
  );
}
