import { allLive, markDeleted, markEdited } from '@/rules/stamps';
import type { Stores } from '@/stores/createStores';
import type { MixLayer } from '@/types/mix';
import type { SoundRef } from '@/types/sound';
import type { Instant } from '@/types/units';

/**
 * Removes user sounds that were deleted, locally or by sync, from mixes, drafts and favorites.
 * Each change takes the deletion's timestamp, so that every device derives an identical record.
 */
export function cascadeDeletions({ drafts, favorites, mixes, userSounds }: Stores): void {
  function getDeletionTime({ kind, id }: SoundRef): Instant | null {
    const deletedAt = kind === 'user' && userSounds.getState()[id]?.deletedAt;
    return deletedAt ? Date.parse(deletedAt) : null;
  }

  function isLayerDeleted({ soundRef }: MixLayer): boolean {
    return getDeletionTime(soundRef) !== null;
  }

  function removeDeletedLayers<T extends { layers: MixLayer[] }>(source: T): T {
    return { ...source, layers: source.layers.filter((layer) => !isLayerDeleted(layer)) };
  }

  function updateMixes(): void {
    const entries = allLive(mixes.getState()).flatMap((mix) => {
      const deletionTimes = mix.layers.flatMap(({ soundRef }) => getDeletionTime(soundRef) ?? []);
      if (deletionTimes.length === 0) return [];
      return [[mix.id, markEdited(removeDeletedLayers(mix), Math.max(...deletionTimes))]];
    });
    if (entries.length > 0) mixes.setState(Object.fromEntries(entries));
  }

  function updateFavorites(): void {
    const entries = Object.entries(favorites.getState()).flatMap(([key, favorite]) => {
      const deletionTime = getDeletionTime(favorite.soundRef);
      if (favorite.deletedAt || deletionTime === null) return [];
      return [[key, markDeleted(favorite, deletionTime)]];
    });
    if (entries.length > 0) favorites.setState(Object.fromEntries(entries));
  }

  function updateDrafts(): void {
    const { current, displaced } = drafts.getState();
    if (!current.layers.some(isLayerDeleted) && !displaced?.layers.some(isLayerDeleted)) return;
    const nextDisplaced = displaced && removeDeletedLayers(displaced);
    drafts.setState({
      current: removeDeletedLayers(current),
      displaced: nextDisplaced?.layers.length ? nextDisplaced : null,
    });
  }

  function updateDependents(): void {
    updateMixes();
    updateFavorites();
    updateDrafts();
  }

  // The process may have been killed between a deletion and its cascade.
  updateDependents();
  userSounds.subscribe(updateDependents);
  // Sync or Undo can bring back a reference to a sound that is already deleted.
  mixes.subscribe(updateMixes);
  favorites.subscribe(updateFavorites);
  drafts.subscribe(updateDrafts);
}
