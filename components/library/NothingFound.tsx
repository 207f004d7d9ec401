import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { useBottomClearance } from '@/components/ui/bottomClearance';
import { EmptyState } from '@/components/ui/EmptyState';
import { PillButton } from '@/components/ui/PillButton';
import type { SoundFilter } from '@/services/library/sections';
import { usePalette } from '@/theme';

interface Props {
  filter: SoundFilter;
  isSearching: boolean;
  onShowAll: () => void;
}

/** Stands in place of the tiles when a search finds none, or there are no favorites. */
export function NothingFound({ filter, isSearching, onShowAll }: Props): ReactElement {
  const { t } = useTranslation();
  const { heart } = usePalette();
  const paddingBottom = useBottomClearance();
  const isFiltered = filter !== 'all';
  const advice = isFiltered
    ? t('library.noMatch.filtered', { filter: t(`library.filters.${filter}`) })
    : t('library.noMatch.body');

  return (
    <ScrollView
      role="status"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom }}
    >
      {isSearching ? (
        <EmptyState icon="magnify" title={t('library.noMatch.title')} message={advice}>
          {isFiltered && (
            <PillButton variant="glass" label={t('library.noMatch.widen')} onPress={onShowAll} />
          )}
        </EmptyState>
      ) : (
        <EmptyState
          icon="heart-outline"
          tint={heart}
          title={t('library.noFavorites.title')}
          message={t('library.noFavorites.body')}
        />
      )}
    </ScrollView>
  );
}
