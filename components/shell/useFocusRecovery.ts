import { useEffect } from 'react';

import { focusStaticElement, getHeadings, isAvailable } from '@/components/ui/domFocus';

function findSectionHeading(element: Element): Element | undefined {
  return getHeadings().findLast(
    (heading) => heading.compareDocumentPosition(element) & Node.DOCUMENT_POSITION_FOLLOWING,
  );
}

function findFallback(sectionHeading: Element | undefined): Element | undefined {
  const topSheet = document.querySelector('[aria-modal="true"]');
  if (topSheet) return topSheet;
  return sectionHeading && isAvailable(sectionHeading) ? sectionHeading : getHeadings().at(0);
}

/**
 * When the focused control is unmounted, disabled or hidden, focuses its sheet or its section's
 * heading. The fallback is never a control, where one more Enter could start sound.
 */
export function useFocusRecovery(): void {
  useEffect(() => {
    let focusedElement: Element | null = null;
    // Not updated inside a sheet, so it also covers an opener that is gone when the sheet closes.
    let sectionHeading: Element | undefined;

    function recordFocus(): void {
      focusedElement = document.activeElement;
      if (focusedElement && !focusedElement.closest('[role="dialog"]')) {
        sectionHeading = findSectionHeading(focusedElement) ?? sectionHeading;
      }
    }

    const observer = new MutationObserver(() => {
      if (focusedElement && !isAvailable(focusedElement)) {
        focusStaticElement(findFallback(sectionHeading));
      }
    });
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      attributeFilter: ['disabled', 'inert'],
    });
    document.addEventListener('focusin', recordFocus);
    return () => {
      observer.disconnect();
      document.removeEventListener('focusin', recordFocus);
    };
  }, []);
}
