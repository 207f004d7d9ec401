import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Scene } from '@/components/scenes/Scene';
import { AppText } from '@/components/ui/AppText';
import { RoundButton } from '@/components/ui/RoundButton';
import { useSheetSlot } from '@/components/ui/SheetSlot';
import { useSheets } from '@/hooks/useSheets';
import { type IconName, size, space } from '@/theme';
import type { Kind } from '@/types/sound';

import { getMinSceneHeight, getRingLayout, MAX_FONT_SCALE } from './ringLayout';
import { StatusRing } from './StatusRing';

/** The top of Now Playing: the header, the ring and the notices, over the scene of `kind`. */
export function PlayerScene({ kind, icon }: { kind: Kind; icon: IconName }): ReactElement {
  const { t } = useTranslation();
  const { notices, onRequestClose } = useSheetSlot();
  const { open } = useSheets();
  const { fontScale } = useWindowDimensions();
  const paddingTop = Math.max(useSafeAreaInsets().top, space.x2) + space.x3;
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  const metrics = { width, height, paddingTop, fontScale };
  const ring = getRingLayout(metrics);

  return (
    <View
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
      style={[styles.scene, { paddingTop, minHeight: getMinSceneHeight(metrics) }]}
    >
      <Scene kind={kind} variant="full" />
      <View style={[styles.column, styles.header]}>
        <RoundButton icon="chevron-down" label={t('common.close')} onPress={onRequestClose} />
        {!ring.isInHeader && (
          <AppText variant="eyebrow" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t('player.nowPlaying')}
          </AppText>
        )}
        <RoundButton
          icon="weather-night"
          label={t('player.night.title')}
          onPress={() => open({ name: 'night' })}
        />
      </View>
      <View style={[styles.ring, { top: ring.top }]}>
        <StatusRing icon={icon} diameter={ring.diameter} />
      </View>
      <View style={[styles.column, styles.notices]}>{notices}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flexGrow: 1, alignItems: 'center', justifyContent: 'space-between' },
  column: { width: '100%', maxWidth: size.sheetWidth },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.side,
  },
  // The corners of the ring's box can overlap the header's buttons.
  ring: { position: 'absolute', pointerEvents: 'none' },
  notices: { paddingHorizontal: space.x2 },
});
