import type { ReactElement, Ref } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { size, themedStyles } from '@/theme';

import { onKeys } from './keys';
import { useTapOnly } from './useTapOnly';

/** Every control passes its event on, since playback takes that as proof of a tap. */
export type PressHandler = (event: GestureResponderEvent) => void;

/** A button that a part of the kit draws for its caller. */
export interface Action {
  label: string;
  onPress: PressHandler;
}

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: PressHandler;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** What a control with a look of its own lets through to its `Tappable`. */
export type ControlProps = Omit<TappableProps, 'children'>;

/** The base of every control: a thumb's size, pressed feedback, a focus ring and key presses. */
export function Tappable({
  role = 'button',
  disabled,
  onPress,
  style,
  ...rest
}: TappableProps): ReactElement {
  const styles = useStyles();
  const tap = useTapOnly(onPress);
  const isStill = useReducedMotion();
  // A browser presses only real buttons with the space bar.
  const needsSpaceKey = role !== 'button' && !disabled;

  return (
    <Pressable
      {...(needsSpaceKey && onKeys({ ' ': onPress }))}
      {...rest}
      role={role}
      disabled={disabled}
      {...tap}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.dimmed,
        pressed && !isStill && styles.sunk,
        disabled && styles.disabled,
      ]}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  target: {
    minWidth: size.target,
    minHeight: size.target,
    outlineColor: palette.accent,
    outlineOffset: 2,
    userSelect: 'none',
  },
  dimmed: { opacity: 0.72 },
  sunk: { transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.45 },
}));
