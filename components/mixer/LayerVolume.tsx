import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useScaledWindow } from '@/components/ui/useScaledWindow';
import { ValueSlider } from '@/components/ui/ValueSlider';
import type { EditableLayer } from '@/hooks/useLayer';
import { space, usePalette } from '@/theme';

import { LayerBadge } from './LayerBadge';

/** Below this scaled window width, a name between the badge and the volume breaks mid-word. */
const MIN_WIDTH_FOR_ONE_ROW = 240;

/** A layer's icon and name, with its volume slider. */
export function LayerVolume({ layer }: { layer: EditableLayer }): ReactElement {
  const { t } = useTranslation();
  const { kinds } = usePalette();
  const { sound } = layer;
  const isStacked = useScaledWindow().width < MIN_WIDTH_FOR_ONE_ROW;

  return (
    <View style={styles.row}>
      {!isStacked && <LayerBadge sound={sound} />}
      <View style={styles.fill}>
        <View style={!isStacked && styles.heading}>
          <AppText variant="strong" style={!isStacked && styles.name}>
            {sound.name}
          </AppText>
          <AppText aria-hidden variant="detail" tone="quiet" style={styles.value}>
            {layer.volume}
          </AppText>
        </View>
        {sound.availability !== 'ready' && (
          <AppText variant="detail" tone="caution">
            {t(`mixer.unavailable.${sound.availability}`)}
          </AppText>
        )}
        <ValueSlider
          label={t('mixer.volume', { name: sound.name })}
          value={layer.volume}
          tint={kinds[sound.kind]}
          onChange={(volume) => layer.applyChange({ volume })}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.x3,
  },
  fill: { flex: 1 },
  heading: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: space.x2,
  },
  name: { flex: 1, minWidth: 0 },
  value: { fontVariant: ['tabular-nums'] },
  // The touch target is much taller than the track, so it may overlap the heading.
  // The focus ring is inset to clear that text.
  slider: { marginTop: -space.x2, outlineOffset: -space.x2 },
});
