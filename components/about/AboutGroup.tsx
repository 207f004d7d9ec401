import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BrandMark } from '@/components/scenes/BrandMark';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useSheets } from '@/hooks/useSheets';
import { space, usePalette } from '@/theme';

export function AboutGroup(): ReactElement {
  const { t } = useTranslation();
  const { open } = useSheets();
  const { accent } = usePalette();

  return (
    <>
      <RowGroup title={t('about.heading')}>
        <ListRow
          chevron
          icon="shield-lock"
          title={t('about.privacy.title')}
          onPress={() => open({ name: 'privacy' })}
        />
        <ListRow
          chevron
          icon="script-text"
          title={t('about.licenses.title')}
          onPress={() => open({ name: 'licenses' })}
        />
      </RowGroup>
      <View style={styles.footer}>
        <BrandMark size={56} color={accent} />
        <AppText variant="name">{t('about.name')}</AppText>
        <AppText variant="detail" tone="quiet">
          {t('about.version', { version: Constants.expoConfig?.version })}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ footer: { alignItems: 'center', paddingTop: space.x2 } });
