import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import {
  byKind,
  type KindSection,
  passesFilter,
  searchSounds,
  type SoundFilter,
} from '@/services/library/sections';

import { useApp } from './useApp';

const NOT_NEEDED = {};

/** The sounds that pass a filter and match a search, by kind. */
export function useSoundSections(query: string, filter: SoundFilter = 'all'): KindSection[] {
  const { t } = useTranslation();
  const { stores } = useApp();
  const library = useStore(stores.library);
  // Under any other filter, a heart must not redraw the list.
  const favorites = useStore(stores.favorites, (all) =>
    filter === 'favorites' ? all : NOT_NEEDED,
  );

  return useMemo(() => {
    const passing = [...library.values()].filter((sound) => passesFilter(sound, filter, favorites));
    return byKind(searchSounds(passing, query, t));
  }, [favorites, filter, library, query, t]);
}
