import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ConfirmBody } from '@/components/ui/ConfirmBody';
import { Sheet } from '@/components/ui/Sheet';
import { useSheets } from '@/hooks/useSheets';

/** Asks before the name sheet closes with unsaved text. */
export function DiscardMixNameSheet(): ReactElement {
  const { t } = useTranslation();
  const { close } = useSheets();
  // The name field's keyboard would cover this sheet's buttons.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Sheet title={t('mixes.discardName.title')}>
      <ConfirmBody
        danger
        message={t('mixes.discardName.body')}
        confirm={{ label: t('mixes.discardName.confirm'), onPress: () => close('mixName') }}
        cancelLabel={t('mixes.discardName.cancel')}
      />
    </Sheet>
  );
}
