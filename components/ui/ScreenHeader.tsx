import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { size, space } from '@/theme';

import { AppText } from './AppText';
import { RoundButton } from './RoundButton';
import type { PressHandler } from './Tappable';

/** The title is large already, and the header does not scroll away. */
const TITLE_SCALE_LIMIT = 1.4;
const LONG_TITLE_LENGTH = 18;

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Buttons at the title's right. */
  actions?: ReactNode;
  /** Shows a Back button. */
  onBack?: PressHandler;
}

export function ScreenHeader({
  title,
  subtitle,
  actions,
  onBack,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const variant = title.length > LONG_TITLE_LENGTH ? 'section' : 'title';

  return (
    <View style={styles.header}>
      {onBack && <RoundButton icon="chevron-left" label={t('common.back')} onPress={onBack} />}
      <View style={styles.titles}>
        <AppText role="heading" variant={variant} maxFontSizeMultiplier={TITLE_SCALE_LIMIT}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="detail" tone="quiet">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.x3,
    paddingHorizontal: space.side,
    paddingVertical: space.x3,
  },
  titles: { flex: 1, minHeight: size.target, justifyContent: 'center' },
  actions: { flexDirection: 'row', alignItems: 'center', gap: space.x2 },
});
