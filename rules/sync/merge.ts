import isEqual from 'fast-deep-equal';
import stringifyStable from 'fast-json-stable-stringify';

import { DEFAULT_SETTINGS } from '@/types/settings';
import type { Snapshot } from '@/types/snapshot';
import { NEVER_EDITED, type Stamp } from '@/types/stamp';

export const EMPTY_SNAPSHOT: Snapshot = {
  theme: { value: DEFAULT_SETTINGS.theme, updatedAt: NEVER_EDITED },
  accent: { value: DEFAULT_SETTINGS.accent, updatedAt: NEVER_EDITED },
  favorites: {},
  mixes: {},
  links: {},
};

interface Version {
  updatedAt: Stamp;
  deletedAt?: Stamp | null;
}

/** Orders by `updatedAt`, then deletion, then content, so that every device breaks a tie alike. */
function resolveConflict<T extends Version>(a: T, b: T): T {
  if (a.updatedAt !== b.updatedAt) return a.updatedAt > b.updatedAt ? a : b;
  if (a.deletedAt && !b.deletedAt) return a;
  if (b.deletedAt && !a.deletedAt) return b;
  return isEqual(a, b) || stringifyStable(a) < stringifyStable(b) ? a : b;
}

function mergeRecords<T extends Version>(
  a: Record<string, T>,
  b: Record<string, T>,
): Record<string, T> {
  const merged = { ...a };
  for (const [id, record] of Object.entries(b)) {
    merged[id] = id in a ? resolveConflict(a[id], record) : record;
  }
  return merged;
}

/** Last writer wins, per record. Commutative, associative and idempotent. */
export function mergeSnapshots(a: Snapshot, b: Snapshot): Snapshot {
  return {
    theme: resolveConflict(a.theme, b.theme),
    accent: resolveConflict(a.accent, b.accent),
    favorites: mergeRecords(a.favorites, b.favorites),
    mixes: mergeRecords(a.mixes, b.mixes),
    links: mergeRecords(a.links, b.links),
  };
}

/** Whether merging `other` into `snapshot` would leave it unchanged. */
export function isSuperset(snapshot: Snapshot, other: Snapshot): boolean {
  return isEqual(mergeSnapshots(snapshot, other), snapshot);
}
