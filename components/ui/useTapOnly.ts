import { useContext, useRef } from 'react';

import { CoveredBySheetContext } from './coveredBySheet';
import { TAP_SLOP, type TapProps } from './tap';

/** Props that call `onPress` only for a tap. A phone also presses after a swipe within the control. */
export function useTapOnly(onPress: TapProps['onPress']): TapProps {
  const touch = useRef({ pageX: 0, pageY: 0, isSwipe: false });
  const isCoveredBySheet = useContext(CoveredBySheetContext);

  return {
    onTouchStart({ nativeEvent: { pageX, pageY } }) {
      touch.current = { pageX, pageY, isSwipe: false };
    },
    onTouchMove({ nativeEvent: { pageX, pageY } }) {
      const distance = Math.hypot(pageX - touch.current.pageX, pageY - touch.current.pageY);
      if (distance > TAP_SLOP) touch.current.isSwipe = true;
    },
    onPress(event) {
      // Android leaves a hardware keyboard's focus on the controls behind a sheet.
      if (isCoveredBySheet()) return;
      // Keys and screen readers press with no touch, whatever the last one was.
      const endsSwipe = touch.current.isSwipe && 'changedTouches' in event.nativeEvent;
      if (!endsSwipe) onPress?.(event);
    },
  };
}
