import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { RoundButton } from '@/components/ui/RoundButton';
import { useSheets } from '@/hooks/useSheets';
import { clamp } from '@/rules/numbers';
import { size, space } from '@/theme';

import { LayerCard } from '../LayerCard';
import { getPadGeometry } from './geometry';
import { PadLayer } from './PadLayer';
import { PadSurface } from './PadSurface';

const MIN_DIAMETER = 280;
const MAX_DIAMETER = 520;
/** A short sound's card. Reserving it keeps a new selection from scrolling the pad mid-drag. */
const CARD_HEIGHT = 134;
/** The header, the view toggle, the hint, the mini bar and the tab bar. */
const CHROME_HEIGHT = 350;

/** The Spatial Pad, with the selected layer's controls below it. */
export function PadView({ layerIds }: { layerIds: string[] }): ReactElement {
  const { t } = useTranslation();
  const { open } = useSheets();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [lastSelectedId, setLastSelectedId] = useState(layerIds[0]);
  const [previousLayerIds, setPreviousLayerIds] = useState(layerIds);
  if (layerIds !== previousLayerIds) {
    setPreviousLayerIds(layerIds);
    const addedId = layerIds.find((layerId) => !previousLayerIds.includes(layerId));
    if (addedId) setLastSelectedId(addedId);
  }

  const selectedId = layerIds.includes(lastSelectedId) ? lastSelectedId : layerIds[0];
  const freeHeight = height - insets.top - insets.bottom - CHROME_HEIGHT - CARD_HEIGHT;
  const diameter = clamp(Math.min(width - 2 * space.side, freeHeight), MIN_DIAMETER, MAX_DIAMETER);

  return (
    <>
      <View
        role="group"
        aria-label={t('mixer.views.pad')}
        style={[styles.pad, { maxWidth: diameter + 2 * size.target }]}
      >
        <PadSurface diameter={diameter}>
          {layerIds.map((layerId) => (
            <PadLayer
              key={layerId}
              layerId={layerId}
              isSelected={layerId === selectedId}
              onSelect={setLastSelectedId}
              {...getPadGeometry(diameter)}
            />
          ))}
        </PadSurface>
        <RoundButton
          icon="plus"
          label={t('mixer.addSound')}
          onPress={() => open({ name: 'addSound' })}
          style={styles.addButton}
        />
        <AppText variant="detail" tone="quiet" align="center">
          {t('mixer.pad.hint')}
        </AppText>
      </View>
      <View style={styles.card}>
        <LayerCard key={selectedId} layerId={selectedId} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pad: { width: '100%', alignSelf: 'center', alignItems: 'center', gap: space.x2 },
  addButton: { position: 'absolute', top: 0, right: 0 },
  card: { minHeight: CARD_HEIGHT },
});
