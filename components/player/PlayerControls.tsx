import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { GlassPanel } from '@/components/ui/GlassPanel';
import { Icon } from '@/components/ui/Icon';
import { PillButton } from '@/components/ui/PillButton';
import { RoundButton } from '@/components/ui/RoundButton';
import { ValueSlider } from '@/components/ui/ValueSlider';
import { useMasterVolume } from '@/hooks/usePlayer';
import { useSheets } from '@/hooks/useSheets';
import { type IconName, radius, size, space, usePalette } from '@/theme';

import { MainPlayButton } from './MainPlayButton';

/** In a narrower window, the buttons beside Play have room for their icons alone. */
const WIDTH_FOR_WORDS = 356;

/** The master volume, and Play between the ways to the Sleep Timer and the Mixer. */
export function PlayerControls(): ReactElement {
  const { t } = useTranslation();
  const { open, close } = useSheets();

  function openMixer(): void {
    close();
    router.navigate('/mixer');
  }

  return (
    <>
      <MasterVolume />
      <View style={styles.buttons}>
        <SideButton
          icon="timer-outline"
          label={t('timer.title')}
          word={t('timer.short')}
          onPress={() => open({ name: 'sleepTimer' })}
        />
        <MainPlayButton size="large" />
        <SideButton icon="tune-vertical" label={t('shell.tabs.mixer')} onPress={openMixer} />
      </View>
    </>
  );
}

function MasterVolume(): ReactElement {
  const { t } = useTranslation();
  const { quiet } = usePalette();
  const { volume, setVolume } = useMasterVolume();
  return (
    <GlassPanel style={styles.volume}>
      <Icon name={volume === 0 ? 'volume-off' : 'volume-low'} color={quiet} />
      <ValueSlider
        label={t('player.volume')}
        value={volume}
        onChange={setVolume}
        style={styles.slider}
      />
      <Icon name="volume-high" color={quiet} />
    </GlassPanel>
  );
}

interface SideButtonProps {
  icon: IconName;
  label: string;
  /** A shorter form of the label, to show. */
  word?: string;
  onPress: () => void;
}

function SideButton({ label, word = label, ...button }: SideButtonProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  return Math.min(width, size.sheetWidth) < WIDTH_FOR_WORDS * fontScale ? (
    <RoundButton label={label} {...button} style={styles.side} />
  ) : (
    <PillButton
      compact
      variant="glass"
      label={word}
      aria-label={label}
      {...button}
      style={styles.side}
    />
  );
}

const styles = StyleSheet.create({
  volume: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.x2,
    paddingVertical: 6,
    borderRadius: radius.large,
  },
  slider: { flex: 1 },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  side: { flex: 1, minHeight: size.control, paddingHorizontal: space.x2 },
});
