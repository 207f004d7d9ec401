import { milliseconds } from 'date-fns/milliseconds';

import { SyncError } from '@/ports/syncStore';
import { encodeSnapshot } from '@/rules/sync/encode';
import { isSuperset } from '@/rules/sync/merge';

import type { CloudEntry } from './decoder';

const QUOTA_BYTES = 2 ** 20;
const STALE_AGE_MS = milliseconds({ days: 90 });

function getByteLength({ key, text }: CloudEntry): number {
  return new TextEncoder().encode(key + text).byteLength;
}

/** Whether the entry decoded without loss, and `ownEntry` contains all of it. */
function isRedundant({ snapshot, writtenAt, text }: CloudEntry, ownEntry: CloudEntry): boolean {
  return encodeSnapshot(snapshot, writtenAt) === text && isSuperset(ownEntry.snapshot, snapshot);
}

/**
 * Returns the redundant keys that are stale or whose space `ownEntry` needs, oldest first.
 * Throws `quotaExceeded` if `ownEntry` would not fit after evicting them.
 */
export function selectKeysToEvict(ownEntry: CloudEntry, otherEntries: CloudEntry[]): string[] {
  let totalBytes = [ownEntry, ...otherEntries].reduce(
    (sum, entry) => sum + getByteLength(entry),
    0,
  );
  const keys: string[] = [];
  for (const entry of [...otherEntries].sort((a, b) => a.writtenAt - b.writtenAt)) {
    const isStale = ownEntry.writtenAt - entry.writtenAt > STALE_AGE_MS;
    if ((isStale || totalBytes > QUOTA_BYTES) && isRedundant(entry, ownEntry)) {
      keys.push(entry.key);
      totalBytes -= getByteLength(entry);
    }
  }
  if (totalBytes > QUOTA_BYTES) throw new SyncError('quotaExceeded');
  return keys;
}
