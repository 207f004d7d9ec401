import { BottomSheetSectionList } from '@gorhom/bottom-sheet';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { ARROW_NAVIGATION_PROPS } from '@/components/ui/focusNavigation';
import { Icon } from '@/components/ui/Icon';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { useCloseThen } from '@/components/ui/SheetSlot';
import { useTargetOptions } from '@/hooks/useReminderTargets';
import { isSameTarget } from '@/rules/reminders';
import { searchFor } from '@/rules/search';
import type { TargetSummary } from '@/services/reminders/targets';
import { space, usePalette } from '@/theme';
import type { ReminderTarget } from '@/types/reminder';

import { TargetRow } from './TargetRow';

const SECTION_KEYS = ['mixes', 'favorites'] as const;

interface Props {
  selected: ReminderTarget | null;
  onSelect: (target: ReminderTarget) => void;
}

/** A searchable list of saved mixes and favorite sounds. Selecting one never starts playback. */
export function TargetPickerSheet({ selected, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const { accent } = usePalette();
  const closeThen = useCloseThen();
  const options = useTargetOptions();
  const [query, setQuery] = useState('');

  const isMatch = searchFor(query);
  const sections = SECTION_KEYS.map((key) => ({
    key,
    data: options[key].filter(({ title, subtitle }) => isMatch(title, subtitle)),
  })).filter(({ data }) => data.length > 0);

  function renderOption({ item }: { item: TargetSummary }): ReactElement {
    const isSelected = isSameTarget(item.target, selected);
    return (
      <TargetRow
        role="radio"
        aria-checked={isSelected}
        summary={item}
        trailing={isSelected && <Icon name="check" color={accent} />}
        onPress={closeThen(() => onSelect(item.target))}
      />
    );
  }

  if (options.mixes.length === 0 && options.favorites.length === 0) {
    return (
      <Sheet title={t('reminders.editor.choose')}>
        <EmptyState
          icon="heart-outline"
          title={t('reminders.picker.emptyTitle')}
          message={t('reminders.picker.empty')}
        />
      </Sheet>
    );
  }

  return (
    <Sheet variant="tall" title={t('reminders.editor.choose')}>
      <SearchField
        label={t('reminders.picker.search')}
        placeholder={t('reminders.picker.searchHint')}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <BottomSheetSectionList
        {...ARROW_NAVIGATION_PROPS}
        sections={sections}
        keyExtractor={({ target }) => target.id}
        renderItem={renderOption}
        renderSectionHeader={({ section }) => (
          <AppText role="heading" aria-level={3} variant="eyebrow" tone="quiet" style={styles.text}>
            {t(`reminders.picker.${section.key}`)}
          </AppText>
        )}
        ListEmptyComponent={
          <EmptyState icon="magnify" message={t('reminders.picker.noMatch', { query })} />
        }
        ListFooterComponent={
          <AppText variant="detail" tone="quiet" align="center" style={styles.text}>
            {t('reminders.picker.favoritesHint')}
          </AppText>
        }
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: space.side, marginVertical: space.x1 },
  content: { paddingHorizontal: space.x1 },
  text: { paddingHorizontal: space.x4, paddingTop: space.x4, paddingBottom: space.x1 },
});
