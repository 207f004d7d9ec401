import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { GlassPanel } from '@/components/ui/GlassPanel';
import { PlayButton } from '@/components/ui/PlayButton';
import { usePreview } from '@/hooks/usePreview';
import { useTap } from '@/hooks/useTap';
import { getTrimmedDuration } from '@/rules/own/trim';
import { createOwnSound } from '@/stores/library';
import { space } from '@/theme';
import type { UserSound } from '@/types/userSound';

import { TrimEditor } from './TrimEditor';
import { formatTrimTime } from './formatTrimTime';

/** The play control and trim editor of Preview & Name. */
export function PreviewPlayer({ sound }: { sound: UserSound }): ReactElement {
  const { t } = useTranslation();
  const { peaks, isPlaying, pausePreview, playPreview, setTrim } = usePreview();
  const onPlay = useTap(playPreview);

  return (
    <GlassPanel style={styles.panel}>
      <View style={styles.row}>
        <PlayButton
          isPlaying={isPlaying}
          aria-label={t(isPlaying ? 'own.preview.pause' : 'own.preview.play')}
          onPress={isPlaying ? pausePreview : onPlay}
        />
        <View style={styles.labels}>
          <AppText variant="name">
            {t('own.preview.loop', {
              length: formatTrimTime(getTrimmedDuration(sound), sound.durationSec),
            })}
          </AppText>
          <AppText variant="detail" tone="quiet">
            {t(createOwnSound(sound).isShort ? 'own.preview.short' : 'own.preview.long')}
          </AppText>
        </View>
      </View>
      <TrimEditor sound={sound} peaks={peaks} onChange={setTrim} />
    </GlassPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.x4, paddingHorizontal: 0, paddingBottom: space.x2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.x3, paddingHorizontal: space.x4 },
  labels: { flex: 1 },
});
