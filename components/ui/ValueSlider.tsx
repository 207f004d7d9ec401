import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { knobSurface, radius, size, themedStyles, usePalette } from '@/theme';

import { getSliderProps } from './sliderProps';
import { snap, THUMB, useSliderDrag } from './useSliderDrag';

const NUDGES_END_TO_END = 20;

interface Props {
  /** The name that a screen reader says. */
  label: string;
  value: number;
  /** The value in words, where the number alone would not do. */
  valueText?: string;
  min?: number;
  max?: number;
  step?: number;
  /** How far an arrow key or a screen reader's swipe goes: a twentieth of the range, unless given. */
  nudge?: number;
  tint?: string;
  disabled?: boolean;
  /** Each new value, while the finger moves. */
  onChange?: (value: number) => void;
  /** The last value, when the finger lifts or after a key. */
  onCommit?: (value: number) => void;
  style?: StyleProp<ViewStyle>;
}

export function ValueSlider({
  label,
  value,
  valueText,
  min = 0,
  max = 100,
  step = 1,
  nudge = Math.max(step, (max - min) / NUDGES_END_TO_END),
  tint,
  disabled = false,
  onChange,
  onCommit,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const scale = { min, max, step };
  const { gesture, shown, travel } = useSliderDrag({
    ...scale,
    value,
    disabled,
    onChange,
    onCommit,
  });

  // Fill and thumb both only translate, so a drag costs no layout.
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: (travel.get() * (shown.get() - min)) / Math.max(step, max - min) }],
  }));

  function jumpTo(target: number): void {
    const next = snap(target, scale);
    if (disabled || next === value) return;
    onChange?.(next);
    onCommit?.(next);
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        {...getSliderProps({ label, value, valueText, min, max, step: nudge, disabled }, jumpTo)}
        onLayout={({ nativeEvent }) => travel.set(nativeEvent.layout.width - THUMB)}
        style={[styles.slider, disabled && styles.disabled, style]}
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
  disabled: { opacity: 0.45 },
  track: {
    height: 6,
    borderRadius: radius.pill,
    overflow: 'hidden',
    backgroundColor: palette.track,
  },
  fill: { width: '100%', height: '100%', left: '-100%', marginLeft: THUMB / 2 },
  thumb: { ...knobSurface(palette, THUMB), position: 'absolute', left: 0 },
}));
