import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SegmentedChoice } from '@/components/ui/SegmentedChoice';
import { useAppearance } from '@/hooks/useAppearance';
import { space } from '@/theme';
import { THEMES } from '@/types/settings';

import { AccentPicker } from './AccentPicker';

export function AppearanceGroup(): ReactElement {
  const { t } = useTranslation();
  const { theme, accent, setTheme, setAccent } = useAppearance();

  return (
    <RowGroup title={t('settings.appearance')}>
      <View style={styles.choice}>
        <ListRow icon="theme-light-dark" title={t('settings.theme')} />
        <SegmentedChoice
          label={t('settings.theme')}
          options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
          value={theme}
          onChange={setTheme}
          style={styles.themes}
        />
      </View>
      <View style={styles.choice}>
        <ListRow
          icon="palette"
          title={t('settings.accent')}
          detail={t(`settings.accents.${accent}`)}
        />
        <View style={styles.accents}>
          <AccentPicker value={accent} onChange={setAccent} />
        </View>
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  choice: { paddingBottom: space.x4 },
  accents: { paddingHorizontal: space.x3 },
  themes: { marginHorizontal: space.x4 },
});
