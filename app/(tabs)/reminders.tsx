import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReminderList } from '@/components/reminders/ReminderList';
import { RoundButton } from '@/components/ui/RoundButton';
import { Screen } from '@/components/ui/Screen';
import { useSheets } from '@/hooks/useSheets';

export default function RemindersTab(): ReactElement {
  const { t } = useTranslation();
  const { open } = useSheets();
  const openEditor = (): void => open({ name: 'reminderEditor' });

  return (
    <Screen
      title={t('shell.tabs.reminders')}
      actions={<RoundButton icon="plus" label={t('reminders.add')} onPress={openEditor} />}
    >
      <ReminderList onAdd={openEditor} />
    </Screen>
  );
}
