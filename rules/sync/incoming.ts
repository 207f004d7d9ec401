import isEqual from 'fast-deep-equal';

import { live } from '@/rules/stamps';
import type { Mix } from '@/types/mix';
import type { Snapshot, SyncedLink, SyncedMix, Tombstone } from '@/types/snapshot';
import type { UserSound } from '@/types/userSound';

import { canTravel, isDeviceOnly } from './eligibility';
import type { LocalState } from './outgoing';
import { reconcileSnapshot } from './reconcile';
import { mapRecords } from './records';

/** The complete new settings, and only the records that differ. */
type LocalChanges = Omit<LocalState, 'withdrawals'>;

function importLink(
  id: string,
  link: SyncedLink | Tombstone,
  stored?: UserSound,
): UserSound | null {
  if (stored && stored.origin !== 'link') return null;
  if (link.deletedAt !== null) return stored ? { ...stored, ...link } : null;
  if (stored && live(stored)?.sourceUrl === link.sourceUrl) return { ...stored, ...link };
  return { ...link, id, origin: 'link', localPath: null, status: 'missing' };
}

function importMix(
  id: string,
  mix: SyncedMix | Tombstone,
  createId: () => string,
  stored?: Mix,
): Mix | null {
  // The deletion of a device-only mix is in no snapshot, so the merge has not compared its stamp.
  if (stored && stored.updatedAt > mix.updatedAt) return null;
  if (mix.deletedAt !== null) return stored ? { ...stored, ...mix, layers: [] } : null;

  // Playback identifies layers by id, so reusing the ids avoids restarting them.
  const layerIds = new Map(stored?.layers.map((layer) => [layer.soundRef.id, layer.id]));
  const layers = mix.layers.map((layer) => ({
    ...layer,
    id: layerIds.get(layer.soundRef.id) ?? createId(),
  }));
  return { ...mix, id, layers, isStarter: stored?.isStarter ?? false };
}

/** Returns the changes that bring `state`, whose own snapshot is `local`, up to `merged`. */
export function computeLocalChanges(
  state: LocalState,
  local: Snapshot,
  merged: Snapshot,
  createId: () => string,
): LocalChanges {
  const { settings, mixes, userSounds } = state;
  const deviceOnlyNames = mapRecords(mixes, (mix) =>
    isDeviceOnly(mix, userSounds) ? mix.name : null,
  );
  const writableMixes = mapRecords(merged.mixes, (mix, id) => (id in deviceOnlyNames ? null : mix));
  const target = reconcileSnapshot(
    { ...merged, mixes: writableMixes },
    Object.values(deviceOnlyNames),
  );

  const changedLinks = mapRecords(target.links, (link, id) =>
    isEqual(link, local.links[id]) ? null : importLink(id, link, userSounds[id]),
  );
  const nextSounds = { ...userSounds, ...changedLinks };

  return {
    settings: {
      ...settings,
      theme: target.theme.value,
      themeUpdatedAt: target.theme.updatedAt,
      accent: target.accent.value,
      accentUpdatedAt: target.accent.updatedAt,
    },
    userSounds: changedLinks,
    mixes: mapRecords(target.mixes, (mix, id) =>
      isEqual(mix, local.mixes[id]) ? null : importMix(id, mix, createId, mixes[id]),
    ),
    favorites: mapRecords(target.favorites, (favorite, key) =>
      canTravel(favorite.soundRef, nextSounds) && !isEqual(favorite, local.favorites[key])
        ? favorite
        : null,
    ),
  };
}
