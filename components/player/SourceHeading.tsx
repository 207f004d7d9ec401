import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { HeartButton } from '@/components/library/HeartButton';
import { AppText } from '@/components/ui/AppText';
import { RoundButton } from '@/components/ui/RoundButton';
import { useSoloSound, useSource } from '@/hooks/usePlayer';
import { useSoundTile } from '@/hooks/useSoundTile';
import type { LibrarySound } from '@/stores/library';
import { size, space, usePalette } from '@/theme';

/** The mean width of a character in the `title` text style. */
const CHARACTER_WIDTH = 14;
const MAX_TITLE_SCALE = 1.5;

/** The source's name and sounds. A name that would wrap uses a smaller text style. */
export function SourceHeading(): ReactElement {
  const { title, subtitle } = useSource();
  const solo = useSoloSound();
  const { width, fontScale } = useWindowDimensions();
  const buttonsWidth = solo ? 2 * size.target : 0;
  const availableWidth = Math.min(width, size.sheetWidth) - 2 * space.side - buttonsWidth;
  const isLong = title.length * CHARACTER_WIDTH * fontScale > availableWidth;

  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText
          role="heading"
          variant={isLong ? 'section' : 'title'}
          maxFontSizeMultiplier={MAX_TITLE_SCALE}
        >
          {title}
        </AppText>
        <AppText variant="detail" tone="quiet" numberOfLines={2}>
          {subtitle}
        </AppText>
      </View>
      {solo && <SoloButtons sound={solo} />}
    </View>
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
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
