import isEqual from 'fast-deep-equal';

import { computeLocalChanges } from '@/rules/sync/incoming';
import { mergeSnapshots } from '@/rules/sync/merge';
import { buildSnapshot, type LocalState } from '@/rules/sync/outgoing';
import type { Core } from '@/services/core';
import type { Collection } from '@/stores/archive/archive';
import type { Snapshot } from '@/types/snapshot';

/** Skips unchanged records: every store update schedules another cycle, so they would loop. */
function upsertRecords<T>(collection: Collection<T>, records: Record<string, T>): void {
  const stored = collection.getState();
  const changed = Object.entries(records).filter(([id, record]) => !isEqual(record, stored[id]));
  if (changed.length > 0) collection.setState(Object.fromEntries(changed));
}

/** Merges `remote` into the stores synchronously, and returns the merged snapshot. */
export function applyRemoteSnapshot({ chance, stores }: Core, remote: Snapshot): Snapshot {
  const { favorites, mixes, settings, syncMetadata, syncProgress, userSounds } = stores;
  const state: LocalState = {
    settings: settings.getState(),
    favorites: favorites.getState(),
    mixes: mixes.getState(),
    userSounds: userSounds.getState(),
    withdrawals: syncMetadata.getState().withdrawals,
  };
  const local = buildSnapshot(state, remote);
  const merged = mergeSnapshots(local, remote);
  const changes = computeLocalChanges(state, local, merged, chance.uuid);

  syncProgress.setState({ isApplyingRemote: true });
  try {
    // Sounds come first: a mix that references an unknown link sound counts as device-only.
    upsertRecords(userSounds, changes.userSounds);
    upsertRecords(mixes, changes.mixes);
    upsertRecords(favorites, changes.favorites);
    if (!isEqual(changes.settings, state.settings)) settings.setState(changes.settings);
  } finally {
    syncProgress.setState({ isApplyingRemote: false });
  }
  return merged;
}
