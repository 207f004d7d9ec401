import { useEffect } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

export const THUMB = 22;

/** A finger that goes this far sideways drags the thumb; this far up or down, it scrolls. */
const DRAG_SLOP = 4;
const SCROLL_SLOP = 8;
const SLOW_TAP_MS = 5000;

interface Scale {
  min: number;
  max: number;
  step: number;
}

interface Options extends Scale {
  value: number;
  disabled: boolean;
  onChange?: (value: number) => void;
  onCommit?: (value: number) => void;
}

interface SliderDrag {
  gesture: ComposedGesture;
  /** The value under the thumb: the finger's during a drag, and otherwise the one given. */
  shown: SharedValue<number>;
  /** How far the thumb can move, in points. The slider sets it from its layout. */
  travel: SharedValue<number>;
}

/** The nearest value on a slider's scale. */
export function snap(value: number, { min, max, step }: Scale): number {
  'worklet';
  const stepped = Number((min + Math.round((value - min) / step) * step).toFixed(6));
  return Math.min(max, Math.max(min, stepped));
}

/** Follows a drag or a tap on the UI thread, and calls back only when the value changes. */
export function useSliderDrag({
  value,
  disabled,
  onChange,
  onCommit,
  ...scale
}: Options): SliderDrag {
  const shown = useSharedValue(value);
  const travel = useSharedValue(0);
  const isHeld = useSharedValue(false);

  // After every render, so that the thumb goes back when its owner refuses a value.
  useEffect(() => {
    if (!isHeld.get()) shown.set(value);
  });

  const follow = ({ x }: { x: number }): void => {
    'worklet';
    const share = (x - THUMB / 2) / Math.max(1, travel.get());
    const next = snap(scale.min + share * (scale.max - scale.min), scale);
    if (next === shown.get()) return;
    shown.set(next);
    if (onChange) scheduleOnRN(onChange, next);
  };

  const commit = (): void => {
    'worklet';
    isHeld.set(false);
    if (onCommit) scheduleOnRN(onCommit, shown.get());
  };

  const drag = Gesture.Pan()
    .enabled(!disabled)
    .activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
    .failOffsetY([-SCROLL_SLOP, SCROLL_SLOP])
    .onStart(() => isHeld.set(true))
    .onUpdate(follow)
    .onEnd(commit);

  const tap = Gesture.Tap()
    .enabled(!disabled)
    .maxDistance(SCROLL_SLOP)
    .maxDuration(SLOW_TAP_MS)
    .onStart((event) => {
      follow(event);
      commit();
    });

  return { gesture: Gesture.Race(drag, tap), shown, travel };
}
