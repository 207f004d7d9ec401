import { roundToDecimals } from '@/rules/numbers';
import { allLive, live } from '@/rules/stamps';
import type { Favorite } from '@/types/favorite';
import type { Mix, MixLayer } from '@/types/mix';
import type { Settings } from '@/types/settings';
import type { Snapshot, SyncedLayer, SyncedLink, SyncedMix, Tombstone } from '@/types/snapshot';
import type { Stamp } from '@/types/stamp';
import type { UserSound } from '@/types/userSound';

import { isResolvable, isSyncEligible } from './eligibility';
import { mapRecords } from './records';

/** A step of 0.001 is inaudible, and full precision would double an encoded layer's size. */
const COORDINATE_DECIMALS = 3;

/** The device's records that sync reads. */
export interface LocalState {
  settings: Settings;
  favorites: Record<string, Favorite>;
  mixes: Record<string, Mix>;
  userSounds: Record<string, UserSound>;
  /**
   * By mix id, the time at which a synced mix became device-only, which is published as a
   * tombstone. Null marks a deleted device-only mix for which nothing is published.
   */
  withdrawals: Record<string, Stamp | null>;
}

function createTombstone(stamp: Stamp): Tombstone {
  return { updatedAt: stamp, deletedAt: stamp };
}

function exportLayer({ id: _id, x, y, ...layer }: MixLayer): SyncedLayer {
  return {
    ...layer,
    x: roundToDecimals(x, COORDINATE_DECIMALS),
    y: roundToDecimals(y, COORDINATE_DECIMALS),
  };
}

function exportMix(
  mix: Mix,
  { withdrawals, userSounds }: LocalState,
): SyncedMix | Tombstone | null {
  const { id, name, layers, updatedAt } = mix;
  if (id in withdrawals) return withdrawals[id] === null ? null : createTombstone(withdrawals[id]);
  if (!live(mix)) return createTombstone(updatedAt);
  if (!isSyncEligible(layers, userSounds)) return null;
  return { name, layers: layers.map(exportLayer), updatedAt, deletedAt: null };
}

function exportLink(sound: UserSound): SyncedLink | Tombstone | null {
  const { name, sourceUrl, durationSec, trimStartSec, trimEndSec, createdAt, updatedAt } = sound;
  if (sound.origin !== 'link') return null;
  if (!live(sound) || sourceUrl === null) return createTombstone(updatedAt);
  const stamps = { createdAt, updatedAt, deletedAt: null };
  return { name, sourceUrl, durationSec, trimStartSec, trimEndSec, ...stamps };
}

/** Selects what may leave the device. A link sound must be referenced, or already be in `remote`. */
export function buildSnapshot(state: LocalState, remote: Snapshot): Snapshot {
  const { settings, favorites, userSounds } = state;
  const mixes = mapRecords(state.mixes, (mix) => exportMix(mix, state));
  const layers = Object.values(mixes).flatMap((mix) => (mix.deletedAt === null ? mix.layers : []));
  const referencedIds = new Set(
    [...layers, ...allLive(favorites)].map(({ soundRef }) => soundRef.id),
  );
  const links = mapRecords(userSounds, (sound, id) =>
    referencedIds.has(id) || id in remote.links ? exportLink(sound) : null,
  );

  return {
    theme: { value: settings.theme, updatedAt: settings.themeUpdatedAt },
    accent: { value: settings.accent, updatedAt: settings.accentUpdatedAt },
    favorites: mapRecords(favorites, (favorite) =>
      isResolvable(favorite.soundRef, links) ? favorite : null,
    ),
    mixes,
    links,
  };
}
