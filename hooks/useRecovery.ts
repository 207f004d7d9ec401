import { useStore } from 'zustand';

import { useApp } from './useApp';

interface Recovery {
  /** True of a preview too. */
  isSounding: boolean;
  pause(): void;
  /** Removes the sheets at once. One that threw would throw again while it slid away. */
  dropSheets(): void;
}

/** What is left to do after a crash. It reads as little as it can, since anything may be at fault. */
export function useRecovery(): Recovery {
  const { services, stores } = useApp();
  return {
    isSounding: useStore(stores.playback, ({ sounding }) => sounding !== null),
    pause: services.playback.pause,
    dropSheets: () => stores.sheets.setState({ stack: [] }),
  };
}
