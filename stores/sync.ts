import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SyncErrorCode, SyncStore } from '@/ports/syncStore';
import { type Stamped, stampSchema } from '@/types/stamp';

import type { Archive } from './archive/archive';

/** Why the app offers sync: a cloud of that kind holds data, or the cloud account changed. */
export type SyncOfferReason = SyncStore['kind'] | 'accountChanged';

export type SyncStatus = 'off' | 'accountChanged' | 'syncing' | 'synced' | SyncErrorCode;

/** Sync state for the current launch. */
export interface SyncProgress {
  status: SyncStatus;
  /** The mixes that the cloud is known to hold. */
  mixesInCloud: Partial<Record<string, Stamped>>;
  /** True while remote changes are being applied to the other stores. */
  isApplyingRemote: boolean;
}

export function createSyncProgressStore(): StoreApi<SyncProgress> {
  return createStore<SyncProgress>(() => ({
    status: 'off',
    mixesInCloud: {},
    isApplyingRemote: false,
  }));
}

const syncMetadataSchema = z.object({
  hasCheckedForBackup: z.boolean(),
  /** An operation to retry until it succeeds, regardless of the cloud's contents. */
  pendingOperation: z.enum(['write', 'erase']).nullable(),
  /** See `LocalState.withdrawals`. */
  withdrawals: z.record(z.uuid(), stampSchema.nullable()),
});

/** Sync state that persists between launches. */
export type SyncMetadata = z.infer<typeof syncMetadataSchema>;

export function createSyncMetadataStore(archive: Archive): StoreApi<SyncMetadata> {
  return archive.single('sync', syncMetadataSchema, {
    hasCheckedForBackup: false,
    pendingOperation: null,
    withdrawals: {},
  });
}
