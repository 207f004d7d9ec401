import { useRef } from 'react';

import { TAP_SLOP, type TapProps } from './tap';

/**
 * Props that call `onPress` only for a tap. A browser also clicks at the end of a mouse drag that
 * carried the control along, and on whatever a long press has opened under the finger.
 */
export function useTapOnly(onPress: TapProps['onPress']): TapProps {
  const landing = useRef<{ clientX: number; clientY: number; pointerType: string }>(null);

  function isTap(click: MouseEvent): boolean {
    const down = landing.current;
    landing.current = null;
    if (!down) return false;
    const distance = Math.hypot(click.clientX - down.clientX, click.clientY - down.clientY);
    return down.pointerType === 'touch' || distance <= TAP_SLOP;
  }

  return {
    // As on a phone. A tile begins to load its sound as the press begins.
    delayPressIn: 0,
    onPointerDown({ nativeEvent }) {
      landing.current = nativeEvent;
    },
    onPress(event) {
      const { nativeEvent } = event;
      // Keys and screen readers click with a count of zero.
      const isByPointer = nativeEvent instanceof MouseEvent && nativeEvent.detail > 0;
      if (!isByPointer || isTap(nativeEvent)) onPress?.(event);
    },
  };
}
