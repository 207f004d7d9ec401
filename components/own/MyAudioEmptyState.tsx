import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { GlassPanel } from '@/components/ui/GlassPanel';
import { IconBadge } from '@/components/ui/IconBadge';
import { PillButton } from '@/components/ui/PillButton';
import { useSheets } from '@/hooks/useSheets';
import { ORIGIN_ICONS } from '@/stores/library';
import { size, space, usePalette } from '@/theme';

export function MyAudioEmptyState(): ReactElement {
  const { t } = useTranslation();
  const { open } = useSheets();
  const tint = usePalette().kinds.own;
  return (
    <GlassPanel style={styles.panel}>
      <View style={styles.icons}>
        {Object.values(ORIGIN_ICONS).map((icon) => (
          <IconBadge key={icon} icon={icon} tint={tint} size={56} />
        ))}
      </View>
      <AppText tone="quiet" align="center">
        {t('own.emptyState')}
      </AppText>
      <PillButton
        icon="plus"
        label={t('own.addFirst')}
        onPress={() => open({ name: 'addAudio' })}
      />
    </GlassPanel>
  );
}

const styles = StyleSheet.create({
  panel: { maxWidth: size.sheetWidth, gap: space.x4, padding: space.x5 },
  icons: { flexDirection: 'row', justifyContent: 'center', gap: space.x3 },
});
