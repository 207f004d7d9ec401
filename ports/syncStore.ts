import type { Snapshot } from '@/types/snapshot';

import type { Unsubscribe } from './listener';

export type SyncErrorCode = 'unreachable' | 'quotaExceeded' | 'newerVersion';

export class SyncError extends Error {
  constructor(readonly code: SyncErrorCode) {
    super(`Sync failed with code "${code}"`);
  }
}

/** `quotaExceeded` reports that the cloud rejected a write whose promise had resolved. */
export type CloudEvent = 'changed' | 'quotaExceeded' | 'accountChanged';

interface CloudContents extends Snapshot {
  /** Whether the cloud also holds a snapshot that only a newer app version can decode. */
  hasNewerFormat: boolean;
}

/** The user's private cloud. */
export interface SyncStore {
  /** A `backup` reaches another device only when the app is installed there. */
  kind: 'icloud' | 'backup';
  /** Returns every installation's snapshot, validated and merged. */
  read(): Promise<CloudContents>;
  /** Replaces this installation's snapshot. */
  write(snapshot: Snapshot): Promise<void>;
  /** Removes this installation's snapshot. */
  erase(): Promise<void>;
  onChange(listener: (event: CloudEvent) => void): Unsubscribe;
}
