import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Spinner } from '@/components/ui/Spinner';
import { type ControlProps, Tappable } from '@/components/ui/Tappable';
import { durationMs, radius, themedStyles, usePalette } from '@/theme';

const DOT_SIZE = 64;

interface Props extends ControlProps {
  isRecording: boolean;
  isBusy: boolean;
}

/** A red dot in a ring. The dot shrinks to a square while `isRecording` is true. */
export function RecordButton({ isRecording, isBusy, ...control }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { onFill } = usePalette();
  const shape = useAnimatedStyle(() => {
    const timing = { duration: durationMs.quick };
    return {
      borderRadius: withTiming(isRecording ? DOT_SIZE / 4 : DOT_SIZE / 2, timing),
      transform: [{ scale: withTiming(isRecording ? 0.5 : 1, timing) }],
    };
  });

  return (
    <Tappable
      aria-label={t(isRecording ? 'own.record.stop' : 'own.record.start')}
      aria-busy={isBusy}
      {...control}
      style={styles.ring}
    >
      <Animated.View style={[styles.dot, shape]}>
        {isBusy && <Spinner color={onFill} />}
      </Animated.View>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  ring: { padding: 6, borderWidth: 3, borderColor: palette.text, borderRadius: radius.pill },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.dangerFill,
  },
}));
