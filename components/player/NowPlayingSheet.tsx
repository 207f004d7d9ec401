import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Sheet } from '@/components/ui/Sheet';
import { useSource } from '@/hooks/usePlayer';
import { PaletteProvider, size, space } from '@/theme';
import { SCENE_COLORS } from '@/theme/scenes';

import { PlayerControls } from './PlayerControls';
import { PlayerScene } from './PlayerScene';
import { SourceHeading } from './SourceHeading';

/** The full player, under the scene of its loudest sound. It is dark in both themes. */
export function NowPlayingSheet(): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useSafeAreaInsets().bottom + space.x6;
  const { lead } = useSource();
  const kind = lead?.kind ?? 'night';

  return (
    <PaletteProvider theme="dark">
      <Sheet variant="full" title={t('player.nowPlaying')}>
        <StatusBar style="light" />
        <View style={[styles.player, { backgroundColor: SCENE_COLORS[kind].ground }]}>
          <BottomSheetScrollView contentContainerStyle={styles.scroll}>
            <PlayerScene kind={kind} icon={lead?.icon ?? 'tune-vertical'} />
            <View style={styles.column}>
              <SourceHeading />
            </View>
          </BottomSheetScrollView>
          {/* Outside the scroll view, so that Pause is visible at any window and text size. */}
          <View style={[styles.column, styles.controls, { paddingBottom }]}>
            <PlayerControls />
          </View>
        </View>
      </Sheet>
    </PaletteProvider>
  );
}

const styles = StyleSheet.create({
  player: { flex: 1 },
  scroll: { flexGrow: 1 },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.sheetWidth,
    paddingHorizontal: space.side,
  },
  controls: { gap: space.x4, paddingTop: space.x4 },
});
