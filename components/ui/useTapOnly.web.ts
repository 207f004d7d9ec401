import { useRef } from 'react';

import { TAP_SLOP, type TapProps } from './tap';

/**
 * Props that call `onPress` only for a tap. A browser also clicks at the end of a mouse drag that
 * carried the control along, and on whatever a long press has opened under the finger.
 */
export function useTapOnly(onPress: TapProps['onPress']): TapProps {
  /** Null once the pointer has clicked, or a mouse has moved further than `TAP_SLOP`. */
  const pointerDown = useRef<{ clientX: number; clientY: number; pointerType: string }>(null);

  function cancelTapIfMoved({ clientX, clientY }: { clientX: number; clientY: number }): void {
    const start = pointerDown.current;
    if (!start || start.pointerType === 'touch') return;
    const distance = Math.hypot(clientX - start.clientX, clientY - start.clientY);
    if (distance > TAP_SLOP) pointerDown.current = null;
  }

  function consumeTap(click: MouseEvent): boolean {
    cancelTapIfMoved(click);
    const isTap = pointerDown.current !== null;
    pointerDown.current = null;
    return isTap;
  }

  return {
    // As on a phone. A tile begins to load its sound as the press begins.
    delayPressIn: 0,
    onPointerDown({ nativeEvent }) {
      pointerDown.current = nativeEvent;
    },
    onPointerMove: ({ nativeEvent }) => cancelTapIfMoved(nativeEvent),
    onPress(event) {
      const { nativeEvent } = event;
      // Keys and screen readers click with a count of zero.
      const isByPointer = nativeEvent instanceof MouseEvent && nativeEvent.detail > 0;
      if (!isByPointer || consumeTap(nativeEvent)) onPress?.(event);
    },
  };
}
