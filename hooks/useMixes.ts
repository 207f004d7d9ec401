import { useMemo } from 'react';
import { useStore } from 'zustand';

import { searchFor } from '@/rules/search';
import { allLive, live } from '@/rules/stamps';
import { getSoundNames } from '@/services/mixer/describeLayer';
import type { Mix } from '@/types/mix';

import { useApp } from './useApp';

/** The saved mixes whose name or sounds match `query`, most recently saved first. */
export function useMixes(query: string): Mix[] {
  const { stores } = useApp();
  const records = useStore(stores.mixes);
  const library = useStore(stores.library);

  return useMemo(() => {
    const mixes = allLive(records).sort(
      (a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt),
    );
    if (query === '') return mixes;
    const isMatch = searchFor(query);
    return mixes.filter(({ name, layers }) =>
      isMatch(name, getSoundNames(layers, library).join(' ')),
    );
  }, [library, query, records]);
}

/** Undefined if `mixId` is null or the mix is deleted. */
export function useMix(mixId: string | null): Mix | undefined {
  return useStore(useApp().stores.mixes, (records) => (mixId ? live(records[mixId]) : undefined));
}
