import { soundKey } from '@/rules/soundKey';
import { live, markDeleted, nextStamp } from '@/rules/stamps';
import type { Core } from '@/services/core';
import type { Favorite } from '@/types/favorite';
import type { SoundRef } from '@/types/sound';

export interface Favorites {
  toggle(soundRef: SoundRef): void;
}

export function createFavorites({ clock, stores: { favorites } }: Core): Favorites {
  return {
    toggle(soundRef) {
      const key = soundKey(soundRef);
      const last: Favorite | undefined = favorites.getState()[key];
      const stamp = nextStamp(clock.now(), last?.updatedAt);
      const added = { soundRef, addedAt: stamp, updatedAt: stamp, deletedAt: null };
      favorites.setState({ [key]: live(last) ? markDeleted(last, clock.now()) : added });
    },
  };
}
