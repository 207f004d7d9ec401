import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { GlassPanel } from '@/components/ui/GlassPanel';
import { Icon } from '@/components/ui/Icon';
import { RoundButton } from '@/components/ui/RoundButton';
import { Tappable } from '@/components/ui/Tappable';
import { useLayer } from '@/hooks/useLayer';
import { useSheets } from '@/hooks/useSheets';
import { radius, space, usePalette } from '@/theme';

import { LayerModeChoice } from './LayerModeChoice';
import { LayerVolume } from './LayerVolume';

interface Props {
  layerId: string;
}

/** One layer's controls. Only a short sound has the Continuous / Spaced row. */
export const LayerCard = memo(function LayerCard({ layerId }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { quiet } = usePalette();
  const { open } = useSheets();
  const layer = useLayer(layerId);
  if (!layer) return null;

  const { name, isShort } = layer.sound;
  const range = { min: layer.spacingMinSec, max: layer.spacingMaxSec };
  const openSettings = (): void => open({ name: 'layerSettings', layerId });

  return (
    <GlassPanel role="group" aria-label={name} style={styles.card}>
      <View style={styles.volumeRow}>
        <LayerVolume layer={layer} />
        <RoundButton
          variant="plain"
          icon="dots-vertical"
          color={quiet}
          label={t('mixer.settings.open', { name })}
          onPress={openSettings}
        />
      </View>
      {isShort && (
        <View style={styles.modeRow}>
          <LayerModeChoice layer={layer} style={styles.modes} />
          {layer.mode === 'spaced' && (
            <Tappable
              aria-label={t('mixer.spacing.open', { ...range, name })}
              onPress={openSettings}
              style={styles.spacing}
            >
              <AppText variant="detail" tone="quiet">
                {t('mixer.spacing.range', range)}
              </AppText>
              <Icon name="chevron-right" color={quiet} />
            </Tappable>
          )}
        </View>
      )}
    </GlassPanel>
  );
});

const styles = StyleSheet.create({
  card: { paddingLeft: 14, paddingRight: space.x1, paddingTop: 14, paddingBottom: 1 },
  volumeRow: { flexDirection: 'row' },
  modeRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.x1,
    paddingRight: 10,
    paddingBottom: 13,
  },
  modes: { flexGrow: 1, maxWidth: '100%' },
  spacing: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.x1,
    marginRight: -space.x2,
    borderRadius: radius.small,
  },
});
