import { useStore } from 'zustand';

import { soundKey } from '@/rules/soundKey';
import { live } from '@/rules/stamps';
import type { SoundRef } from '@/types/sound';

import { useApp } from './useApp';

/** One sound's heart. Other sounds' hearts do not redraw its user. */
export function useFavorite(ref: SoundRef): { isFavorite: boolean; toggle: () => void } {
  const { device, services, stores } = useApp();
  return {
    isFavorite: useStore(stores.favorites, (all) => Boolean(live(all[soundKey(ref)]))),
    toggle() {
      device.vibrate('tick');
      services.favorites.toggle(ref);
    },
  };
}
