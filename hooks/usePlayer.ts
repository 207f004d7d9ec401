import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { isSoloOf } from '@/rules/drafts';
import { describeSource, type SourceSummary } from '@/services/playback/describeSource';
import type { LibrarySound } from '@/stores/library';
import { isPlaying } from '@/stores/playback';

import { useApp } from './useApp';

export function useIsPlaying(): boolean {
  return useStore(useApp().stores.playback, isPlaying);
}

/** True from a tap until its sound has loaded. */
export function useIsStarting(): boolean {
  return useStore(useApp().stores.playback, ({ starting }) => starting === 'main');
}

/** What plays, or would on Play. */
export function useSource(): SourceSummary {
  const { t } = useTranslation();
  const { stores } = useApp();
  const library = useStore(stores.library);
  return useStore(
    stores.drafts,
    useShallow(({ current }) => describeSource(current, library, t)),
  );
}

/** The source's sound, if it is one sound alone and not a mix. */
export function useSoloSound(): LibrarySound | null {
  const { lead } = useSource();
  return useStore(useApp().stores.drafts, ({ current }) =>
    lead && isSoloOf(current, lead.ref) ? lead : null,
  );
}

export function useMasterVolume(): { volume: number; setVolume: (volume: number) => void } {
  const { services, stores } = useApp();
  return { volume: useStore(stores.master).volume, setVolume: services.playback.setMasterVolume };
}
