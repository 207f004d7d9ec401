import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/ui/PillButton';
import { RoundButton } from '@/components/ui/RoundButton';
import { useScaledWindow } from '@/components/ui/useScaledWindow';
import { useDraft } from '@/hooks/useDraft';
import { useSaveDraft } from '@/hooks/useSaveDraft';
import { useSheets } from '@/hooks/useSheets';

/** Below this scaled window width, Save is an icon, to leave room for the title. */
const MIN_WIDTH_FOR_LABEL = 280;

/** The Mixer's header buttons: Save and the menu. */
export function MixerActions(): ReactElement {
  const { t } = useTranslation();
  const { open } = useSheets();
  const { saveState, layerIds } = useDraft();

  return (
    <>
      {layerIds.length > 0 && <SaveButton isSaved={saveState === 'saved'} />}
      <RoundButton
        icon="dots-horizontal"
        label={t('mixer.menu')}
        onPress={() => open({ name: 'mixerMenu' })}
      />
    </>
  );
}

function SaveButton({ isSaved }: { isSaved: boolean }): ReactElement {
  const { t } = useTranslation();
  const { width } = useScaledWindow();
  const { requestSave } = useSaveDraft();
  const buttonProps = { label: t('common.save'), disabled: isSaved, onPress: requestSave };

  return width < MIN_WIDTH_FOR_LABEL ? (
    <RoundButton icon="content-save" {...buttonProps} />
  ) : (
    <PillButton compact variant={isSaved ? 'glass' : 'primary'} {...buttonProps} />
  );
}
