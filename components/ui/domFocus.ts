// DOM helpers for the `.web` modules that manage keyboard focus.

/** False for an element that is unmounted, disabled, in a hidden tab or behind a sheet. */
export function isAvailable(element: Element): boolean {
  return element.isConnected && !element.closest(':disabled, [inert], [aria-hidden="true"]');
}

/** Returns the elements in `container` that Tab stops on, in document order. */
export function getTabStops(container: Element): HTMLElement[] {
  const candidates = container.querySelectorAll<HTMLElement>('a, button, input, [tabindex]');
  return [...candidates].filter((element) => element.tabIndex >= 0 && element.offsetParent);
}

/** Returns the headings of the top sheet, or of the visible screen if no sheet is open. */
export function getHeadings(): HTMLElement[] {
  return [...document.querySelectorAll<HTMLElement>('[role="heading"]')].filter(isAvailable);
}

/** A sheet is outside the viewport while it slides, and a plain `focus()` would scroll to it. */
export function focusWithoutScrolling(element: Element | null | undefined): void {
  if (element instanceof HTMLElement) element.focus({ preventScroll: true });
}

/** Focuses a heading or a dialog without making it a tab stop. */
export function focusStaticElement(element: Element | undefined): void {
  element?.setAttribute('tabindex', '-1');
  focusWithoutScrolling(element);
}
