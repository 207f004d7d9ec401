import type { PressableProps } from 'react-native';

/** How far a finger or a mouse may move, in points, and still tap. */
export const TAP_SLOP = 16;

/** What each platform's `useTapOnly` gives. Only a browser knows `delayPressIn`. */
export type TapProps = Pick<
  PressableProps,
  'onPress' | 'onPointerDown' | 'onPointerMove' | 'onTouchStart' | 'onTouchMove'
> & {
  delayPressIn?: number;
};
