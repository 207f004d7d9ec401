import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HeartButton } from '@/components/library/HeartButton';
import { Scene } from '@/components/scenes/Scene';
import { AppText } from '@/components/ui/AppText';
import { RoundButton } from '@/components/ui/RoundButton';
import { Sheet } from '@/components/ui/Sheet';
import { useSheetSlot } from '@/components/ui/SheetSlot';
import { useSoloSound, useSource } from '@/hooks/usePlayer';
import { useSheets } from '@/hooks/useSheets';
import { useSoundTile } from '@/hooks/useSoundTile';
import type { LibrarySound } from '@/stores/library';
import { PaletteProvider, size, space, usePalette } from '@/theme';

import { PlayerControls } from './PlayerControls';
import { StatusRing } from './StatusRing';

/** The full player, over the scene of its loudest sound. It is dark in both themes. */
export function NowPlayingSheet(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { notices, onRequestClose } = useSheetSlot();
  const { open } = useSheets();
  const { title, subtitle, lead } = useSource();
  const solo = useSoloSound();
  const clear = {
    paddingTop: Math.max(insets.top, space.x2) + space.x3,
    paddingBottom: insets.bottom + space.x6,
  };

  return (
    <PaletteProvider theme="dark">
      <Sheet variant="full" title={t('player.nowPlaying')}>
        <StatusBar style="light" />
        <Scene kind={lead?.kind ?? 'night'} variant="full" />
        <BottomSheetScrollView contentContainerStyle={styles.scroll}>
          <View style={[styles.column, clear]}>
            <View style={styles.row}>
              <RoundButton icon="chevron-down" label={t('common.close')} onPress={onRequestClose} />
              <AppText variant="eyebrow" align="center" style={styles.grow}>
                {t('player.nowPlaying')}
              </AppText>
              <RoundButton
                icon="weather-night"
                label={t('player.night.title')}
                onPress={() => open({ name: 'night' })}
              />
            </View>
            <View style={styles.sky}>
              <StatusRing icon={lead?.icon ?? 'tune-vertical'} />
              <View style={styles.notices}>{notices}</View>
            </View>
            <View style={styles.row}>
              <View style={styles.grow}>
                <AppText role="heading" variant="title">
                  {title}
                </AppText>
                <AppText variant="detail" tone="quiet">
                  {subtitle}
                </AppText>
              </View>
              {solo && <SoloButtons sound={solo} />}
            </View>
            <PlayerControls />
          </View>
        </BottomSheetScrollView>
      </Sheet>
    </PaletteProvider>
  );
}

function SoloButtons({ sound }: { sound: LibrarySound }): ReactElement {
  const { t } = useTranslation();
  const { quiet } = usePalette();
  const { showDetails } = useSoundTile(sound);
  return (
    <>
      <RoundButton
        variant="plain"
        icon="information-outline"
        iconSize={24}
        color={quiet}
        label={t('library.detailsOf', { name: sound.name })}
        onPress={showDetails}
      />
      <HeartButton sound={sound} iconSize={24} />
    </>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 1, alignItems: 'center' },
  column: {
    flexGrow: 1,
    gap: space.x4,
    width: '100%',
    maxWidth: size.sheetWidth,
    paddingHorizontal: space.side,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1 },
  sky: { flexGrow: 1, alignItems: 'center' },
  notices: { position: 'absolute', left: -space.x3, right: -space.x3, bottom: -space.x2 },
});
