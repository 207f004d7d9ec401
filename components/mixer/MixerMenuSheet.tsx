import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListRowProps } from '@/components/ui/ListRow';
import { MenuBody } from '@/components/ui/MenuBody';
import { Sheet } from '@/components/ui/Sheet';
import { useApp } from '@/hooks/useApp';
import { useDraft } from '@/hooks/useDraft';
import { useMixCommands } from '@/hooks/useMixCommands';
import { useMix } from '@/hooks/useMixes';
import { useSaveDraft } from '@/hooks/useSaveDraft';
import { useSheets } from '@/hooks/useSheets';
import { draftOfMix } from '@/rules/drafts';

export function MixerMenuSheet(): ReactElement {
  const { t } = useTranslation();
  const { draft } = useApp().services;
  const { open } = useSheets();
  const { mixId, saveState, layerIds } = useDraft();
  const mix = useMix(mixId);
  const { requestSaveAs } = useSaveDraft();
  const { startNewMix } = useMixCommands();

  const items: ListRowProps[] = [];
  if (layerIds.length > 0) {
    items.push({ icon: 'content-save-plus', title: t('mixer.saveAs'), onPress: requestSaveAs });
  }
  if (mix) {
    const onPress = (): void => open({ name: 'mixName', mix });
    items.push({ icon: 'pencil', title: t('common.rename'), onPress });
  }
  if (mix && saveState === 'edited') {
    const onPress = (): void => draft.replace(draftOfMix(mix));
    items.push({ icon: 'restore', title: t('mixer.revert'), onPress });
  }
  items.push({ icon: 'plus', title: t('mixer.newMix'), onPress: startNewMix });

  return (
    <Sheet title={t('mixer.menu')}>
      <MenuBody items={items} />
    </Sheet>
  );
}
