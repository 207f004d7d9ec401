import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/ui/PillButton';
import { RoundButton } from '@/components/ui/RoundButton';
import { useDraft } from '@/hooks/useDraft';
import { useSaveDraft } from '@/hooks/useSaveDraft';
import { useSheets } from '@/hooks/useSheets';

/** The Mixer's header buttons: Save and the menu. */
export function MixerActions(): ReactElement {
  const { t } = useTranslation();
  const { open } = useSheets();
  const { saveState, layerIds } = useDraft();
  const { requestSave } = useSaveDraft();
  const isSaved = saveState === 'saved';

  return (
    <>
      {layerIds.length > 0 && (
        <PillButton
          compact
          variant={isSaved ? 'glass' : 'primary'}
          label={t('common.save')}
          disabled={isSaved}
          onPress={requestSave}
        />
      )}
      <RoundButton
        icon="dots-horizontal"
        label={t('mixer.menu')}
        onPress={() => open({ name: 'mixerMenu' })}
      />
    </>
  );
}
