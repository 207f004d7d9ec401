import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';

import { useSheetSlot } from './SheetSlot';

/** A sheet is off the page while it slides, and a plain `focus()` would scroll after it. */
function focusInPlace(element: Element | null | undefined): void {
  if (element instanceof HTMLElement) element.focus({ preventScroll: true });
}

/** Adds an unseen stop at each end of a dialog, which sends Tab round to the other end. */
function fenceIn(dialog: HTMLElement): () => void {
  const posts = [-1, 0].map((farEnd) => {
    const post = Object.assign(document.createElement('span'), { tabIndex: 0 });
    post.addEventListener('focus', () => {
      const candidates = dialog.querySelectorAll<HTMLElement>(
        'a, button, input, textarea, [tabindex]',
      );
      const stops = [...candidates].filter((stop) => stop.tabIndex >= 0 && stop.offsetParent);
      (stops.at(farEnd) ?? dialog).focus();
    });
    return post;
  });
  dialog.before(posts[0]);
  dialog.after(posts[1]);
  return () => posts.forEach((post) => post.remove());
}

/** An active dialog takes the focus, keeps Tab inside and closes on Escape. Closing returns it. */
export function useDialog(isActive: boolean, onDismiss: () => void): RefObject<HTMLElement | null> {
  const dialog = useRef<HTMLElement>(null);
  const { isOpen } = useSheetSlot();
  const dismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    if (!isOpen) return;
    const opener = document.activeElement;
    return () => focusInPlace(opener);
  }, [isOpen]);

  useEffect(() => {
    const element = dialog.current;
    if (!isActive || !element) return;
    element.tabIndex = -1;
    if (!element.contains(document.activeElement)) focusInPlace(element);

    const closeOnEscape = (event: KeyboardEvent): void => {
      if (event.key === 'Escape' && !event.repeat && !event.isComposing) dismiss();
    };
    // Captured, since a text input keeps its keys from bubbling.
    document.addEventListener('keydown', closeOnEscape, true);
    const removeFence = fenceIn(element);
    return () => {
      document.removeEventListener('keydown', closeOnEscape, true);
      removeFence();
    };
  }, [isActive]);

  return dialog;
}
