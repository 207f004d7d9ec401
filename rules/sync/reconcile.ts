import { foldCase, uniqueName } from '@/rules/names';
import type { Snapshot, SyncedMix } from '@/types/snapshot';
import type { SoundRef } from '@/types/sound';

import { mapRecords } from './records';

/** Among mixes with the same name, the lowest id keeps it. Returns the others, with suffixes. */
function renameDuplicates(
  mixes: Record<string, SyncedMix>,
  reservedNames: string[],
): Record<string, SyncedMix> {
  const usedNames = new Set(reservedNames.map(foldCase));
  const duplicates: Record<string, SyncedMix> = {};
  for (const id of Object.keys(mixes).sort()) {
    const foldedName = foldCase(mixes[id].name);
    if (usedNames.has(foldedName)) duplicates[id] = mixes[id];
    usedNames.add(foldedName);
  }
  return mapRecords(duplicates, (mix) => {
    const name = uniqueName(mix.name, [...usedNames]);
    usedNames.add(foldCase(name));
    return { ...mix, name };
  });
}

/**
 * Restores the cross-record invariants that a merge can break: nothing references a deleted link
 * sound, and mix names are unique and not in `reservedNames`. `updatedAt` is left unchanged, so a
 * concurrent user edit wins over a repair.
 */
export function reconcileSnapshot(snapshot: Snapshot, reservedNames: string[]): Snapshot {
  const isDeleted = ({ kind, id }: SoundRef): boolean =>
    kind === 'user' && snapshot.links[id].deletedAt !== null;

  const favorites = mapRecords(snapshot.favorites, (favorite) =>
    isDeleted(favorite.soundRef) ? { ...favorite, deletedAt: favorite.updatedAt } : favorite,
  );
  const liveMixes = mapRecords(snapshot.mixes, (mix) =>
    mix.deletedAt === null
      ? { ...mix, layers: mix.layers.filter((layer) => !isDeleted(layer.soundRef)) }
      : null,
  );
  const mixes = { ...snapshot.mixes, ...liveMixes, ...renameDuplicates(liveMixes, reservedNames) };
  return { ...snapshot, favorites, mixes };
}
