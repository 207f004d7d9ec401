import { type ReactElement, useEffect } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { usePreviewPosition } from '@/hooks/usePreview';
import { BEAT_SEC } from '@/ports/audioOutput';
import { radius, themedStyles } from '@/theme';
import type { Trim } from '@/types/userSound';

/** Extrapolates each position update for `BEAT_SEC`, so the animation ends with playback. */
export function Playhead({
  trimStartSec,
  trimEndSec,
  pointsPerSec,
}: Trim & { pointsPerSec: number }): ReactElement | null {
  const styles = useStyles();
  const position = usePreviewPosition();
  const elapsed = useSharedValue(0);

  useEffect(() => {
    const from = position === null ? 0 : position - trimStartSec;
    const extrapolation = withTiming(from + BEAT_SEC, {
      duration: BEAT_SEC * 1000,
      easing: Easing.linear,
    });
    elapsed.set(
      position === null ? 0 : withSequence(withTiming(from, { duration: 0 }), extrapolation),
    );
  }, [elapsed, position, trimStartSec]);

  const translation = useAnimatedStyle(() => {
    const time = trimStartSec + (elapsed.get() % (trimEndSec - trimStartSec));
    return { transform: [{ translateX: time * pointsPerSec }] };
  });

  return position === null ? null : <Animated.View style={[styles.line, translation]} />;
}

const useStyles = themedStyles((palette) => ({
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 2,
    borderRadius: radius.pill,
    backgroundColor: palette.text,
  },
}));
