import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { Message } from '@/stores/messages';

import { useApp } from './useApp';
import { useIsInForeground } from './useIsInForeground';

const READING_MS = 5000;
const UNDO_MS = 9000;

/** The message to show. Its timeout runs only while it is mounted and in the foreground. */
export function useMessage(): Message | null {
  const { clock, stores } = useApp();
  const { current, dismiss } = useStore(stores.messages);
  const isInForeground = useIsInForeground();
  useEffect(() => {
    if (current && isInForeground) return clock.after(current.undo ? UNDO_MS : READING_MS, dismiss);
  }, [clock, current, dismiss, isInForeground]);
  return current;
}

/** A way to try again, while a write has failed. */
export function useSaveFailure(): (() => void) | null {
  const { archive } = useApp();
  return useStore(archive.health, (health) => health.isSaved) ? null : archive.flush;
}
