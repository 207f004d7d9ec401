import type { KeyboardEvent } from 'react';

import { focusStaticElement, getHeadings, getTabStops } from './domFocus';

/** Makes a control in the same row or column win over a nearer diagonal one. */
const CROSS_AXIS_WEIGHT = 3;
/** In points. Subpixel layout can make adjacent controls overlap. */
const OVERLAP_TOLERANCE = 1;

function isInDirection(key: string, origin: DOMRect, candidate: DOMRect): boolean {
  if (key === 'ArrowLeft') return candidate.right <= origin.left + OVERLAP_TOLERANCE;
  if (key === 'ArrowRight') return candidate.left >= origin.right - OVERLAP_TOLERANCE;
  if (key === 'ArrowUp') return candidate.bottom <= origin.top + OVERLAP_TOLERANCE;
  return candidate.top >= origin.bottom - OVERLAP_TOLERANCE;
}

function getWeightedDistance(key: string, origin: DOMRect, candidate: DOMRect): number {
  const deltaX = Math.abs(candidate.x + candidate.width / 2 - (origin.x + origin.width / 2));
  const deltaY = Math.abs(candidate.y + candidate.height / 2 - (origin.y + origin.height / 2));
  const isHorizontal = key === 'ArrowLeft' || key === 'ArrowRight';
  return isHorizontal ? deltaX + CROSS_AXIS_WEIGHT * deltaY : deltaY + CROSS_AXIS_WEIGHT * deltaX;
}

function findDestination(key: string, origin: DOMRect, group: Element): HTMLElement | undefined {
  if (key === 'Home') return getTabStops(group).at(0);
  if (key === 'End') return getTabStops(group).at(-1);
  if (!key.startsWith('Arrow')) return undefined;

  const candidates = getTabStops(group)
    .map((element) => ({ element, bounds: element.getBoundingClientRect() }))
    .filter(({ bounds }) => isInDirection(key, origin, bounds))
    .map(({ element, bounds }) => ({
      element,
      distance: getWeightedDistance(key, origin, bounds),
    }));
  return candidates.sort((a, b) => a.distance - b.distance).at(0)?.element;
}

function moveFocus(event: KeyboardEvent): void {
  const { key, target, currentTarget } = event;
  // With Alt or Command, an arrow key is the browser's Back or Forward.
  if (event.altKey || event.metaKey || !(target instanceof Element)) return;
  const destination = findDestination(key, target.getBoundingClientRect(), currentTarget);
  if (!destination) return;
  event.preventDefault();
  destination.focus();
}

/** Props that let arrow keys, Home and End move the focus between the controls in a view. */
export const ARROW_NAVIGATION_PROPS = { onKeyDown: moveFocus };

/** Returns props that stop a view's descendants from taking the focus while `isInert` is true. */
export function getInertProps(isInert: boolean): { inert: boolean } {
  return { inert: isInert };
}

/** Focuses the visible heading that reads `text`, so that Tab continues from its section. */
export function focusHeading(text: string): void {
  focusStaticElement(getHeadings().find((heading) => heading.textContent === text));
}
