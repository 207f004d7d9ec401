import type { Favorite } from '@/types/favorite';
import type { Snapshot, SyncedLayer, SyncedLink, SyncedMix, Tombstone } from '@/types/snapshot';
import type { Instant } from '@/types/units';

/** Increment for any change that the previous release would misread, including a new accent. */
export const SNAPSHOT_VERSION = 1;

function encodeLayer(layer: SyncedLayer): unknown[] {
  const { soundRef, volume, x, y, mode, spacingMinSec, spacingMaxSec } = layer;
  return [soundRef.id, volume, x, y, Number(mode === 'spaced'), spacingMinSec, spacingMaxSec];
}

function encodeMix([id, mix]: [string, SyncedMix | Tombstone]): unknown[] {
  const header = [id, Date.parse(mix.updatedAt)];
  return mix.deletedAt === null ? [...header, mix.name, mix.layers.map(encodeLayer)] : header;
}

function encodeLink([id, link]: [string, SyncedLink | Tombstone]): unknown[] {
  const header = [id, Date.parse(link.updatedAt)];
  if (link.deletedAt !== null) return header;
  const { name, sourceUrl, durationSec, trimStartSec, trimEndSec, createdAt } = link;
  return [...header, name, sourceUrl, durationSec, trimStartSec, trimEndSec, Date.parse(createdAt)];
}

function encodeFavorite({ soundRef, updatedAt, addedAt, deletedAt }: Favorite): unknown[] {
  return [
    soundRef.id,
    Date.parse(updatedAt),
    Date.parse(addedAt),
    deletedAt && Date.parse(deletedAt),
  ];
}

/** Serializes records as positional rows, because all devices share one 1 MiB iCloud quota. */
export function encodeSnapshot(snapshot: Snapshot, now: Instant): string {
  const { theme, accent, favorites, mixes, links } = snapshot;
  return JSON.stringify({
    version: SNAPSHOT_VERSION,
    // Date only, so that rewriting an unchanged snapshot fires no change event on other devices.
    writtenOn: new Date(now).toISOString().split('T')[0],
    theme: [theme.value, Date.parse(theme.updatedAt)],
    accent: [accent.value, Date.parse(accent.updatedAt)],
    favorites: Object.values(favorites).map(encodeFavorite),
    mixes: Object.entries(mixes).map(encodeMix),
    links: Object.entries(links).map(encodeLink),
  });
}
