import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { radius, space, themedStyles } from '@/theme';

/** A focusable sheet body for content without controls, so that a keyboard can scroll it. */
export function ReadingPane({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View tabIndex={0} style={styles.pane}>
      {children}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  pane: {
    gap: space.x4,
    borderRadius: radius.medium,
    outlineColor: palette.accent,
    outlineOffset: 2,
  },
}));
