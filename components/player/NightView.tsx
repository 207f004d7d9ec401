import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { RoundButton } from '@/components/ui/RoundButton';
import { Sheet } from '@/components/ui/Sheet';
import { useSheetSlot } from '@/components/ui/SheetSlot';
import { Tappable } from '@/components/ui/Tappable';
import { useNightControls } from '@/hooks/useNightControls';
import { useIsPlaying } from '@/hooks/usePlayer';
import { useScreenOn } from '@/hooks/useScreenOn';
import { useSheets } from '@/hooks/useSheets';
import { NIGHT_COLORS, PaletteProvider, space } from '@/theme';

import { MainPlayButton } from './MainPlayButton';
import { MAX_FONT_SCALE, NightClock } from './NightClock';

/** Reserved while the controls are hidden, so that revealing them moves nothing. */
const CONTROLS_HEIGHT = 114;

/** A black screen with a dim clock. A touch only reveals the controls, and presses none of them. */
export function NightView(): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useSafeAreaInsets().bottom + space.x6;
  const { notices, onRequestClose } = useSheetSlot();
  const { open } = useSheets();
  const { areShown, areLive, reveal } = useNightControls();
  useScreenOn(useIsPlaying());

  return (
    <PaletteProvider theme="dark" accent="amber">
      <Sheet variant="full" title={t('player.night.title')} onDismiss={onRequestClose}>
        <StatusBar hidden />
        <View style={styles.ground}>
          <Tappable aria-label={t('player.night.reveal')} onPress={reveal} style={styles.dark} />
        </View>
        <View style={[styles.content, { paddingBottom }]}>
          <View style={styles.spacer} />
          <NightClock isAsked={areShown} />
          {notices}
          <View style={styles.controlsSlot}>
            {areShown && (
              <View
                onFocus={reveal}
                onTouchStart={reveal}
                style={[styles.controls, !areLive && styles.waking]}
              >
                <View style={styles.buttons}>
                  <RoundButton
                    icon="timer-outline"
                    label={t('timer.title')}
                    onPress={() => open({ name: 'sleepTimer' })}
                  />
                  <MainPlayButton size="large" />
                  <RoundButton
                    icon="close"
                    label={t('player.night.leave')}
                    onPress={onRequestClose}
                  />
                </View>
                <AppText
                  variant="detail"
                  align="center"
                  maxFontSizeMultiplier={MAX_FONT_SCALE}
                  style={styles.note}
                >
                  {t('player.night.staysOn')}
                </AppText>
              </View>
            )}
          </View>
        </View>
      </Sheet>
    </PaletteProvider>
  );
}

const styles = StyleSheet.create({
  ground: { position: 'absolute', inset: 0, backgroundColor: NIGHT_COLORS.ground },
  dark: { flex: 1, outlineOffset: -4 },
  content: { flex: 1, justifyContent: 'flex-end', gap: space.x4, pointerEvents: 'box-none' },
  spacer: { flexShrink: 1, height: CONTROLS_HEIGHT, pointerEvents: 'none' },
  controlsSlot: { minHeight: CONTROLS_HEIGHT, pointerEvents: 'box-none' },
  controls: { gap: space.x4, paddingHorizontal: space.side },
  waking: { pointerEvents: 'none' },
  buttons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.x8 },
  note: { color: NIGHT_COLORS.detail },
});
