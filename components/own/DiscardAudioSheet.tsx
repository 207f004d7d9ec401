import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ConfirmBody } from '@/components/ui/ConfirmBody';
import { Sheet } from '@/components/ui/Sheet';

interface Props {
  isNewSound: boolean;
  onDiscard: () => void;
}

/** Confirms closing Preview & Name or Rename with unsaved changes. */
export function DiscardAudioSheet({ isNewSound, onDiscard }: Props): ReactElement {
  const { t } = useTranslation();
  const variant = isNewSound ? 'new' : 'changes';
  // The name field's keyboard would cover the buttons.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Sheet title={t(`own.discard.${variant}.title`)}>
      <ConfirmBody
        danger
        message={t(`own.discard.${variant}.body`)}
        confirm={{ label: t('own.discard.confirm'), onPress: onDiscard }}
        cancelLabel={t('own.discard.cancel')}
      />
    </Sheet>
  );
}
