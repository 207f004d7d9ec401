import { useState } from 'react';
import { useStore } from 'zustand';

import type { SoundFilter } from '@/services/library/sections';

import { useApp } from './useApp';

const WHEN_UNLOCKED: SoundFilter[] = ['all', 'favorites'];
const WHILE_LOCKED: SoundFilter[] = [...WHEN_UNLOCKED, 'free', 'premium'];

interface LibraryFilter {
  filters: SoundFilter[];
  filter: SoundFilter;
  setFilter(filter: SoundFilter): void;
}

/** The Library's filter. Free and Premium go with the unlock, even while one of them is chosen. */
export function useLibraryFilter(): LibraryFilter {
  const filters = useStore(useApp().stores.entitlement, ({ premiumUnlocked }) =>
    premiumUnlocked ? WHEN_UNLOCKED : WHILE_LOCKED,
  );
  const [chosen, setFilter] = useState<SoundFilter>('all');
  return { filters, filter: filters.includes(chosen) ? chosen : 'all', setFilter };
}
