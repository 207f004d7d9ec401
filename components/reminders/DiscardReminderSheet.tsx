import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmBody } from '@/components/ui/ConfirmBody';
import { Sheet } from '@/components/ui/Sheet';
import { useSheets } from '@/hooks/useSheets';

/** Confirms closing the editor with unsaved changes. */
export function DiscardReminderSheet(): ReactElement {
  const { t } = useTranslation();
  const { close } = useSheets();

  return (
    <Sheet title={t('reminders.discard.title')}>
      <ConfirmBody
        danger
        message={t('reminders.discard.message')}
        confirm={{ label: t('reminders.discard.confirm'), onPress: () => close('reminderEditor') }}
        cancelLabel={t('reminders.discard.cancel')}
      />
    </Sheet>
  );
}
