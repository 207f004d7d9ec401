import { useEffect } from 'react';

import { space } from '@/theme';

/** Leaves room for the focus ring. */
const MARGIN = space.x2;

function findScrollParent({ parentElement }: Element): Element | null {
  if (!parentElement) return null;
  const isScrollable = getComputedStyle(parentElement).overflow.includes('auto');
  return isScrollable ? parentElement : findScrollParent(parentElement);
}

/** Returns the least scroll that puts `start`..`end` within `min`..`max`. `start` has priority. */
function getScrollDelta(start: number, end: number, min: number, max: number): number {
  return Math.min(start - MARGIN - min, Math.max(0, end + MARGIN - max));
}

/**
 * Keeps the control with the keyboard focus fully visible. A browser does not scroll to one that is
 * partly clipped, or that lies under the bottom `coveredHeight` points of its list.
 */
export function useScrollToFocus(coveredHeight: number): void {
  useEffect(() => {
    function scrollToFocus(): void {
      const control = document.querySelector(':focus-visible');
      const scrollParent = control && findScrollParent(control);
      if (!scrollParent) return;
      const { left, right, top, bottom } = control.getBoundingClientRect();
      const viewport = scrollParent.getBoundingClientRect();
      scrollParent.scrollBy(
        getScrollDelta(left, right, viewport.left, viewport.right),
        getScrollDelta(top, bottom, viewport.top, viewport.bottom - coveredHeight),
      );
    }

    // The mini bar or a toast may have just appeared over the control.
    scrollToFocus();
    document.addEventListener('focusin', scrollToFocus);
    return () => document.removeEventListener('focusin', scrollToFocus);
  }, [coveredHeight]);
}
