import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { describeSource, type SourceSummary } from '@/services/playback/describeSource';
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

/** "Playing", or "Paused" with the reason. */
export function usePlayStatus(): string {
  const { t } = useTranslation();
  const status = useStore(useApp().stores.playback, (state) =>
    isPlaying(state) ? 'playing' : (state.pauseReason ?? 'listener'),
  );
  return t(`player.status.${status}`);
}

export function useMasterVolume(): { volume: number; setVolume: (volume: number) => void } {
  const { services, stores } = useApp();
  return { volume: useStore(stores.master).volume, setVolume: services.playback.setMasterVolume };
}
