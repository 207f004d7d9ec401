import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { knobSurface, radius, size, themedStyles, usePalette } from '@/theme';

import { getSliderProps } from './sliderProps';
import { snapValue, THUMB, useSliderDrag } from './useSliderDrag';

const NUDGES_END_TO_END = 20;

interface Props {
  /** The name that a screen reader says. */
  label: string;
  value: number;
  /** The value in words, where the number alone would not do. */
  valueText?: string;
  max?: number;
  /** How far an arrow key or a screen reader's swipe goes: a twentieth of the range, unless given. */
  nudge?: number;
  tint?: string;
  /** Each new value, while the finger moves. */
  onChange: (value: number) => void;
  style?: StyleProp<ViewStyle>;
}

/** A slider over the integers from 0 to `max`. */
export function ValueSlider({
  label,
  value,
  valueText,
  max = 100,
  nudge = max / NUDGES_END_TO_END,
  tint,
  onChange,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const { gesture, shown, travel } = useSliderDrag({ value, max, onChange });

  // Fill and thumb both only translate, so a drag costs no layout.
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: (travel.get() * shown.get()) / max }],
  }));

  function setValue(target: number): void {
    const next = snapValue(target, max);
    if (next !== value) onChange(next);
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        {...getSliderProps({ label, value, valueText, min: 0, max, step: nudge }, setValue)}
        onLayout={({ nativeEvent }) => travel.set(nativeEvent.layout.width - THUMB)}
        style={[styles.slider, style]}
      >
        <View style={styles.track}>
          <Animated.View
            style={[styles.fill, { backgroundColor: tint ?? palette.accentFill }, slide]}
          />
        </View>
        <Animated.View style={[styles.thumb, slide]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles((palette) => ({
  slider: {
    height: size.target,
    justifyContent: 'center',
    borderRadius: radius.small,
    outlineColor: palette.accent,
    cursor: 'pointer',
  },
  track: {
    height: 6,
    borderRadius: radius.pill,
    overflow: 'hidden',
    backgroundColor: palette.track,
  },
  fill: { width: '100%', height: '100%', left: '-100%', marginLeft: THUMB / 2 },
  thumb: { ...knobSurface(palette, THUMB), position: 'absolute', left: 0 },
}));
