import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, space, type IconName } from '@/theme';

import { AppText } from './AppText';
import { IconBadge } from './IconBadge';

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
  return (
    <View style={styles.empty}>
      <IconBadge icon={icon} tint={tint} size={72} />
      <View style={styles.words}>
        {title ? (
          <AppText role="heading" aria-level={2} variant="section" align="center">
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
  words: { width: '100%', maxWidth: size.sheetWidth, gap: space.x2 },
});
