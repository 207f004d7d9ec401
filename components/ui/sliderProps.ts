import type { ViewProps } from 'react-native';

import { onKeys } from './keys';

const SCREEN_READER_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SliderOptions {
  label: string;
  value: number;
  valueText?: string;
  min: number;
  max: number;
  step: number;
}

/** Returns the props that expose a view as a slider to keyboards and screen readers. */
export function getSliderProps(
  { label, value, valueText, min, max, step }: SliderOptions,
  setValue: (value: number) => void,
): ViewProps {
  const incrementValue = (): void => setValue(value + step);
  const decrementValue = (): void => setValue(value - step);
  return {
    accessible: true,
    // VoiceOver offers its swipes only for this name of the role; a browser reads it as slider.
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuemin': Math.round(min),
    'aria-valuemax': Math.round(max),
    'aria-valuenow': Math.round(value),
    'aria-valuetext': valueText,
    tabIndex: 0,
    accessibilityActions: SCREEN_READER_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) =>
      nativeEvent.actionName === 'increment' ? incrementValue() : decrementValue(),
    ...onKeys({
      ArrowRight: incrementValue,
      ArrowUp: incrementValue,
      ArrowLeft: decrementValue,
      ArrowDown: decrementValue,
      Home: () => setValue(min),
      End: () => setValue(max),
    }),
  };
}
