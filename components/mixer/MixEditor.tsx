import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { InlineNotice } from '@/components/ui/InlineNotice';
import { PillButton } from '@/components/ui/PillButton';
import { SegmentedChoice } from '@/components/ui/SegmentedChoice';
import { useIsDraftDeviceOnly } from '@/hooks/useDraft';
import { useSaveDraft } from '@/hooks/useSaveDraft';
import { useSheets } from '@/hooks/useSheets';
import { space } from '@/theme';

import { LayerCard } from './LayerCard';
import { PadView } from './pad/PadView';

const VIEWS = ['layers', 'pad'] as const;

/** A draft that has layers, as a list or on the Spatial Pad. */
export function MixEditor({ layerIds }: { layerIds: string[] }): ReactElement {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('layers');
  const isDeviceOnly = useIsDraftDeviceOnly();

  return (
    <View style={styles.column}>
      <SegmentedChoice
        label={t('mixer.views.label')}
        options={VIEWS.map((value) => ({ value, label: t(`mixer.views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {view === 'pad' && <PadView layerIds={layerIds} />}
      {isDeviceOnly && <InlineNotice icon="cellphone" message={t('mixer.deviceOnly')} />}
      {view === 'layers' && <LayerList layerIds={layerIds} />}
    </View>
  );
}

function LayerList({ layerIds }: { layerIds: string[] }): ReactElement {
  const { t } = useTranslation();
  const { open } = useSheets();
  const { requestSaveAs } = useSaveDraft();

  return (
    <>
      {layerIds.map((layerId) => (
        <LayerCard key={layerId} layerId={layerId} />
      ))}
      <View style={styles.buttons}>
        <PillButton
          variant="glass"
          icon="plus"
          label={t('mixer.addSound')}
          onPress={() => open({ name: 'addSound' })}
          style={styles.button}
        />
        <PillButton
          variant="glass"
          label={t('mixer.saveAs')}
          onPress={requestSaveAs}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  column: { gap: space.x3 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.x2 },
  button: { flexGrow: 1 },
});
