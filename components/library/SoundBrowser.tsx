import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MyAudioEmptyState } from '@/components/own/MyAudioEmptyState';
import { SegmentedChoice } from '@/components/ui/SegmentedChoice';
import { useLibraryFilter } from '@/hooks/useLibraryFilter';
import { useSoundSections } from '@/hooks/useSoundSections';
import type { KindSection } from '@/services/library/sections';
import { size, space } from '@/theme';

import { NothingFound } from './NothingFound';
import { SoundShelves } from './SoundShelves';

const NO_OWN_AUDIO: KindSection = { kind: 'own', sounds: [] };

/** The filters, and the sounds that pass the chosen one and match the search. */
export function SoundBrowser({ query }: { query: string }): ReactElement {
  const { t } = useTranslation();
  const { filters, filter, setFilter } = useLibraryFilter();
  const found = useSoundSections(query, filter);
  const isMyAudioEmpty =
    filter === 'all' && query === '' && found.every(({ kind }) => kind !== 'own');
  const sections = useMemo(
    () => (isMyAudioEmpty ? [...found, NO_OWN_AUDIO] : found),
    [found, isMyAudioEmpty],
  );

  return (
    <>
      <SegmentedChoice
        label={t('library.filter')}
        options={filters.map((value) => ({ value, label: t(`library.filters.${value}`) }))}
        value={filter}
        onChange={setFilter}
        style={styles.filters}
      />
      {sections.length > 0 ? (
        <SoundShelves
          key={`${filter} ${query}`}
          sections={sections}
          // Search results must fit above the keyboard.
          isFlat={query !== ''}
          footer={isMyAudioEmpty && <MyAudioEmptyState />}
        />
      ) : (
        <NothingFound
          filter={filter}
          isSearching={query !== ''}
          onShowAll={() => setFilter('all')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  filters: { maxWidth: size.sheetWidth, marginHorizontal: space.side, marginBottom: space.x1 },
});
