import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { size, space, type TextVariant } from '@/theme';

import { AppText } from './AppText';

/** The header does not scroll, so these limits bound its height. */
const TITLE_SCALE_LIMIT = 1.4;
const MAX_TITLE_LINES = 2;
/** With less of the window's width than this for each character, the title is set smaller. */
const POINTS_PER_CHARACTER = 27;

/** `widthRatio` is the width that the title needs over the window's. */
function getTitleVariant(widthRatio: number): TextVariant {
  if (widthRatio <= 1) return 'title';
  return widthRatio <= 2 ? 'section' : 'name';
}

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Buttons at the title's right. */
  actions?: ReactNode;
}

export function ScreenHeader({ title, subtitle, actions }: ScreenHeaderProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const variant = getTitleVariant((title.length * POINTS_PER_CHARACTER * fontScale) / width);

  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant={variant}
          numberOfLines={MAX_TITLE_LINES}
          maxFontSizeMultiplier={TITLE_SCALE_LIMIT}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="detail" tone="quiet" maxFontSizeMultiplier={TITLE_SCALE_LIMIT}>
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
