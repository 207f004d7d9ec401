import type { GestureResponderEvent } from 'react-native';

import { Tap } from '@/services/tap/Tap';

import { useApp } from './useApp';

/** Makes the `onPress` of a control that starts sound. An effect or a timer has no press to pass. */
export function useTap(play: (tap: Tap) => Promise<void>): (press: GestureResponderEvent) => void {
  const { gate } = useApp().services;
  return () => void play(new Tap(gate));
}
