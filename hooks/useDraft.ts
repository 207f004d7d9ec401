import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { isSyncEligible } from '@/rules/sync/eligibility';
import { getSoundNames } from '@/services/mixer/describeLayer';
import type { Draft } from '@/types/draft';

import { useApp } from './useApp';

interface DraftSummary extends Pick<Draft, 'mixId' | 'name'> {
  /** `unsaved` has no saved mix, and `edited` differs from its saved mix. */
  saveState: 'unsaved' | 'edited' | 'saved';
  layerIds: string[];
}

function getSaveState({ mixId, isEdited }: Draft): DraftSummary['saveState'] {
  if (mixId === null) return 'unsaved';
  return isEdited ? 'edited' : 'saved';
}

/** The draft without its layers' settings, so that a drag does not re-render the caller. */
export function useDraft(): DraftSummary {
  const { drafts } = useApp().stores;
  const metadata = useStore(
    drafts,
    useShallow(({ current }) => ({
      mixId: current.mixId,
      name: current.name,
      saveState: getSaveState(current),
    })),
  );
  const layerIds = useStore(
    drafts,
    useShallow(({ current }) => current.layers.map(({ id }) => id)),
  );
  return { ...metadata, layerIds };
}

/** The unsaved draft that another source replaced, if there is one. */
export function useDisplacedDraft(): { name: string | null; soundNames: string[] } | null {
  const { stores } = useApp();
  const library = useStore(stores.library);
  const displaced = useStore(stores.drafts, (drafts) => drafts.displaced);
  return (
    displaced && { name: displaced.name, soundNames: getSoundNames(displaced.layers, library) }
  );
}

export function useIsDraftDeviceOnly(): boolean {
  const { stores } = useApp();
  const userSounds = useStore(stores.userSounds);
  return useStore(stores.drafts, ({ current }) => !isSyncEligible(current.layers, userSounds));
}
