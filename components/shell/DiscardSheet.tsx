import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmBody } from '@/components/ui/ConfirmBody';
import { Sheet } from '@/components/ui/Sheet';
import type { DiscardSubject } from '@/stores/sheets';

interface Props {
  subject: DiscardSubject;
  onDiscard: () => void;
}

/** Confirms closing a sheet that has unsaved input. */
export function DiscardSheet({ subject, onDiscard }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t(`common.discard.${subject}.title`)}>
      <ConfirmBody
        danger
        message={t(`common.discard.${subject}.body`)}
        confirm={{ label: t('common.discard.confirm'), onPress: onDiscard }}
        cancelLabel={t('common.discard.cancel')}
      />
    </Sheet>
  );
}
