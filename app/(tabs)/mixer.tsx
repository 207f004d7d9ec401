import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DisplacedDraftCard } from '@/components/mixer/DisplacedDraftCard';
import { EmptyMixer } from '@/components/mixer/EmptyMixer';
import { MixEditor } from '@/components/mixer/MixEditor';
import { MixerActions } from '@/components/mixer/MixerActions';
import { Screen } from '@/components/ui/Screen';
import { useDraft } from '@/hooks/useDraft';
import { MAX_LAYERS } from '@/types/mix';

export default function MixerTab(): ReactElement {
  const { t } = useTranslation();
  const { name, saveState, layerIds } = useDraft();
  const hasLayers = layerIds.length > 0;
  const status = t(`mixer.status.${saveState}`, { count: layerIds.length, max: MAX_LAYERS });

  return (
    <Screen
      scrolls
      title={name ?? t('shell.tabs.mixer')}
      subtitle={hasLayers || name ? status : undefined}
      actions={(hasLayers || name) && <MixerActions />}
    >
      <DisplacedDraftCard />
      {hasLayers ? <MixEditor layerIds={layerIds} /> : <EmptyMixer />}
    </Screen>
  );
}
