import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { PillButton } from '@/components/ui/PillButton';
import { useSheets } from '@/hooks/useSheets';
import { space } from '@/theme';

import { PadSurface } from './pad/PadSurface';

const PAD_DIAMETER = 220;

export function EmptyMixer(): ReactElement {
  const { t } = useTranslation();
  const { open } = useSheets();

  return (
    <View style={styles.container}>
      <PadSurface diameter={PAD_DIAMETER} />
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
