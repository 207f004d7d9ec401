import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Stamped } from '@/types/stamp';

export interface SyncProgress {
  /** The mixes that the cloud is known to hold. */
  mixesInCloud: Partial<Record<string, Stamped>>;
}

export function createSyncProgressStore(): StoreApi<SyncProgress> {
  return createStore<SyncProgress>(() => ({ mixesInCloud: {} }));
}
