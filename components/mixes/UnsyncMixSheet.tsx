import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmBody } from '@/components/ui/ConfirmBody';
import { Sheet } from '@/components/ui/Sheet';
import { useDraft } from '@/hooks/useDraft';
import { useSaveDraft } from '@/hooks/useSaveDraft';

/** Asks before a save makes a synced mix device-only. */
export function UnsyncMixSheet(): ReactElement {
  const { t } = useTranslation();
  const { name } = useDraft();
  const { requestSaveAs, overwriteMix } = useSaveDraft();

  return (
    <Sheet title={t('mixes.unsync.title')}>
      <ConfirmBody
        message={t('mixes.unsync.body', { name })}
        confirm={{ label: t('mixer.saveAs'), onPress: requestSaveAs }}
        alternative={{ label: t('mixes.unsync.overwrite'), onPress: overwriteMix }}
      />
    </Sheet>
  );
}
