import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { themedStyles } from '@/theme';

import { useTapOnly } from './useTapOnly';

/** Until the sheet is this far in, a tap is the second half of the double tap that opened it. */
const NEARLY_OPEN = -0.1;

interface Props {
  /** The sheet's position, from -1 when closed to 0 when open. */
  index: SharedValue<number>;
  onDismiss: () => void;
}

/** Dims what lies behind a sheet. Screen readers skip it, and use the sheet's own Close. */
export function SheetBackdrop({ index, onDismiss }: Props): ReactElement {
  const styles = useStyles();
  const fade = useAnimatedStyle(() => ({ opacity: index.get() + 1 }));
  const tap = useTapOnly(() => index.get() > NEARLY_OPEN && onDismiss());

  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, fade]}>
      <Pressable
        accessible={false}
        importantForAccessibility="no"
        tabIndex={-1}
        {...tap}
        style={styles.outside}
      />
    </Animated.View>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: { backgroundColor: palette.scrim },
  outside: { flex: 1, cursor: 'auto' },
}));
