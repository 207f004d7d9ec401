import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { useBottomClearance } from '@/components/ui/bottomClearance';
import { EmptyState } from '@/components/ui/EmptyState';
import { ARROW_NAVIGATION_PROPS } from '@/components/ui/focusNavigation';
import { PillButton } from '@/components/ui/PillButton';
import { useReminders } from '@/hooks/useReminders';
import { space } from '@/theme';

import { ReminderCard } from './ReminderCard';
import { ReminderNotices } from './ReminderNotices';

export function ReminderList({ onAdd }: { onAdd: () => void }): ReactElement {
  const { t } = useTranslation();
  const reminders = useReminders();
  const paddingBottom = useBottomClearance();

  return (
    <FlatList
      {...ARROW_NAVIGATION_PROPS}
      data={reminders}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ReminderCard reminder={item} />}
      ListHeaderComponent={<ReminderNotices reminders={reminders} />}
      ListEmptyComponent={
        <EmptyState
          icon="bell-outline"
          title={t('reminders.empty.title')}
          message={t('reminders.empty.message')}
        >
          <PillButton icon="plus" label={t('reminders.editor.newTitle')} onPress={onAdd} />
        </EmptyState>
      }
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.x3, paddingHorizontal: space.side },
});
