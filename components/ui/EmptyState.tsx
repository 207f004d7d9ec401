import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, space, type IconName } from '@/theme';

import { AppText } from './AppText';
import { IconBadge } from './IconBadge';
import { useScaledWindow } from './useScaledWindow';

/** Below this scaled height, the full size puts the message under the keyboard or the mini bar. */
const MIN_HEIGHT_FOR_FULL_SIZE = 700;
const MAX_TITLE_SCALE = 1.5;

interface Props {
  icon: IconName;
  tint?: string;
  title?: string;
  /** What to do next. */
  message: string;
  /** The buttons that do it. */
  children?: ReactNode;
}

export function EmptyState({ icon, tint, title, message, children }: Props): ReactElement {
  const isCompact = useScaledWindow().height < MIN_HEIGHT_FOR_FULL_SIZE;
  return (
    <View style={[styles.empty, isCompact && styles.compact]}>
      <IconBadge icon={icon} tint={tint} size={isCompact ? 48 : 72} />
      <View style={styles.words}>
        {title ? (
          <AppText
            role="heading"
            aria-level={2}
            variant="section"
            align="center"
            maxFontSizeMultiplier={MAX_TITLE_SCALE}
          >
            {title}
          </AppText>
        ) : null}
        <AppText tone="quiet" align="center">
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.x5,
    paddingHorizontal: space.side,
    paddingVertical: space.x8,
  },
  compact: { gap: space.x3, paddingVertical: space.x3 },
  words: { width: '100%', maxWidth: size.sheetWidth, gap: space.x2 },
});
