import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { Message } from '@/stores/messages';

import { useApp } from './useApp';

const READING_MS = 5000;
const UNDO_MS = 9000;

/** The message to show. Its time runs only while it is on screen. */
export function useMessage(): Message | null {
  const { clock, stores } = useApp();
  const { current, dismiss } = useStore(stores.messages);
  useEffect(() => {
    if (current) return clock.after(current.undo ? UNDO_MS : READING_MS, dismiss);
  }, [clock, current, dismiss]);
  return current;
}

/** A way to try again, while a write has failed. */
export function useSaveFailure(): (() => void) | null {
  const { archive } = useApp();
  return useStore(archive.health, (health) => health.isSaved) ? null : archive.flush;
}
