import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Icon } from './Icon';

/** A short wait inside a control, which itself tells screen readers that it is busy. */
export function Spinner({ color }: { color: string }): ReactElement {
  return useReducedMotion() ? (
    <Icon name="timer-sand" size={20} color={color} />
  ) : (
    <ActivityIndicator aria-hidden color={color} />
  );
}
