import { useEffect } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clamp } from '@/rules/numbers';

export const THUMB = 22;

/** A finger that goes this far sideways drags the thumb; this far up or down, it scrolls. */
const DRAG_SLOP = 4;
const SCROLL_SLOP = 8;
const SLOW_TAP_MS = 5000;

interface Options {
  value: number;
  max: number;
  onChange: (value: number) => void;
}

interface SliderDrag {
  gesture: ComposedGesture;
  /** The value under the thumb: the finger's during a drag, and otherwise the one given. */
  shown: SharedValue<number>;
  /** How far the thumb can move, in points. The slider sets it from its layout. */
  travel: SharedValue<number>;
}

/** The integer from 0 to `max` that is nearest to `value`. */
export function snapValue(value: number, max: number): number {
  'worklet';
  return clamp(Math.round(value), 0, max);
}

/** Follows a drag or a tap on the UI thread, and calls back only when the value changes. */
export function useSliderDrag({ value, max, onChange }: Options): SliderDrag {
  const shown = useSharedValue(value);
  const travel = useSharedValue(0);
  const isHeld = useSharedValue(false);

  // After every render, so that the thumb goes back when its owner refuses a value.
  useEffect(() => {
    if (!isHeld.get()) shown.set(value);
  });

  const moveThumb = ({ x }: { x: number }): void => {
    'worklet';
    const fraction = (x - THUMB / 2) / Math.max(1, travel.get());
    const next = snapValue(fraction * max, max);
    if (next === shown.get()) return;
    shown.set(next);
    scheduleOnRN(onChange, next);
  };

  const drag = Gesture.Pan()
    .activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
    .failOffsetY([-SCROLL_SLOP, SCROLL_SLOP])
    .onStart(() => isHeld.set(true))
    .onUpdate(moveThumb)
    .onEnd(() => isHeld.set(false));

  const tap = Gesture.Tap().maxDistance(SCROLL_SLOP).maxDuration(SLOW_TAP_MS).onStart(moveThumb);

  return { gesture: Gesture.Race(drag, tap), shown, travel };
}
