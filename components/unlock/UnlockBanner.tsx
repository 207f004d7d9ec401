import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Scene } from '@/components/scenes/Scene';
import { AppText } from '@/components/ui/AppText';
import { PREMIUM_SOUNDS } from '@/data/catalogue';
import { PaletteProvider, radius, space, withAlpha } from '@/theme';
import { SCENE_COLORS } from '@/theme/scenes';

const PANELS = ['thunder', 'fire', 'water'] as const;
const GROUND = SCENE_COLORS.thunder.ground;

/** Three scenes side by side, over how many sounds the purchase brings. */
export function UnlockBanner(): ReactElement {
  const { t } = useTranslation();
  return (
    <PaletteProvider theme="dark">
      <View style={styles.banner}>
        <View style={styles.panels}>
          {PANELS.map((kind) => (
            <View key={kind} style={styles.panel}>
              <Scene kind={kind} variant="square" />
            </View>
          ))}
          <LinearGradient colors={[withAlpha(GROUND, 0), GROUND]} style={styles.dusk} />
        </View>
        <View style={styles.words}>
          <AppText variant="section" align="center">
            {t('unlock.headline', { count: PREMIUM_SOUNDS.length })}
          </AppText>
          <AppText variant="detail" tone="quiet" align="center">
            {t('unlock.promise')}
          </AppText>
        </View>
      </View>
    </PaletteProvider>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radius.medium, overflow: 'hidden', backgroundColor: GROUND },
  panels: { flexDirection: 'row', gap: 2 },
  panel: { flex: 1, aspectRatio: 1 },
  dusk: { position: 'absolute', left: 0, right: 0, bottom: 0, height: space.x6 },
  words: { paddingHorizontal: space.x3, paddingBottom: space.x4 },
});
