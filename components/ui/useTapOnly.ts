import type { PressableProps } from 'react-native';

export type TapProps = Pick<PressableProps, 'onPress' | 'onPointerDown'>;

/** Props that call `onPress` only for a tap. On a phone, a drag or a swipe cancels a press itself. */
export function useTapOnly(onPress: TapProps['onPress']): TapProps {
  return { onPress };
}
