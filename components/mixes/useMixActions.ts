import { useTranslation } from 'react-i18next';

import { useMixCommands } from '@/hooks/useMixCommands';
import { useSheets } from '@/hooks/useSheets';
import type { IconName } from '@/theme';
import type { Mix } from '@/types/mix';

interface MixAction {
  icon: IconName;
  title: string;
  danger?: boolean;
  onPress: () => void;
}

/** The actions that a card's swipe and its menu both offer. */
export function useMixActions(mix: Mix): MixAction[] {
  const { t } = useTranslation();
  const { open } = useSheets();
  const { editMix, duplicateMix } = useMixCommands();

  return [
    { icon: 'tune-vertical', title: t('mixes.edit'), onPress: () => editMix(mix) },
    { icon: 'pencil', title: t('common.rename'), onPress: () => open({ name: 'mixName', mix }) },
    { icon: 'content-copy', title: t('mixes.duplicate'), onPress: () => duplicateMix(mix) },
    {
      icon: 'trash-can-outline',
      title: t('common.delete'),
      danger: true,
      onPress: () => open({ name: 'deleteMix', mix }),
    },
  ];
}
