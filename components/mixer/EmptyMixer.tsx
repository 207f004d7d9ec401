import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { PillButton } from '@/components/ui/PillButton';
import { useScaledWindow } from '@/components/ui/useScaledWindow';
import { useSheets } from '@/hooks/useSheets';
import { space } from '@/theme';

import { PadSurface } from './pad/PadSurface';

const PAD_DIAMETERS = { full: 220, compact: 160 };
/** Below this scaled window height, the full size can push Add sound under the tab bar. */
const MIN_HEIGHT_FOR_FULL_SIZE = 660;

export function EmptyMixer(): ReactElement {
  const { t } = useTranslation();
  const { open } = useSheets();
  const padSize = useScaledWindow().height < MIN_HEIGHT_FOR_FULL_SIZE ? 'compact' : 'full';

  return (
    <View style={styles.container}>
      <PadSurface diameter={PAD_DIAMETERS[padSize]} />
      <AppText variant="name" align="center">
        {t('mixer.empty')}
      </AppText>
      <PillButton
        icon="plus"
        label={t('mixer.addSound')}
        onPress={() => open({ name: 'addSound' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.x6 },
});
