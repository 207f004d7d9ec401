import { useRef } from 'react';

import type { PressHandler } from './Tappable';

/** How far a finger may drift, in points, before its press is a swipe. */
const DRIFT_LIMIT = 16;

interface Handlers {
  onPress: PressHandler;
  onPressIn?: PressHandler;
}

type SteadyPress = Required<Handlers> & { onPressMove: PressHandler; delayPressIn: number };

/** Props for a large `Tappable`, which by itself takes a swipe that stays within it for a press. */
export function useSteadyPress({ onPress, onPressIn }: Handlers): SteadyPress {
  const press = useRef({ pageX: 0, pageY: 0, isSwipe: false });

  return {
    // A browser's default is 50 ms, in which a swipe is well under way.
    delayPressIn: 0,
    onPressIn(event) {
      const { pageX, pageY } = event.nativeEvent;
      press.current = { pageX, pageY, isSwipe: false };
      onPressIn?.(event);
    },
    onPressMove({ nativeEvent: { pageX, pageY } }) {
      const drift = Math.hypot(pageX - press.current.pageX, pageY - press.current.pageY);
      if (drift > DRIFT_LIMIT) press.current.isSwipe = true;
    },
    onPress(event) {
      if (!press.current.isSwipe) onPress(event);
      press.current.isSwipe = false;
    },
  };
}
