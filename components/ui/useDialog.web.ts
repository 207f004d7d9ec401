import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';

import { focusStaticElement, focusWithoutScrolling, getTabStops } from './domFocus';
import { useSheetSlot } from './SheetSlot';

/** Creates an invisible tab stop that forwards the focus to the stop at `index` in `dialog`. */
function createFocusSentinel(dialog: HTMLElement, index: number): HTMLElement {
  const sentinel = Object.assign(document.createElement('span'), { tabIndex: 0 });
  sentinel.addEventListener('focus', () => (getTabStops(dialog).at(index) ?? dialog).focus());
  return sentinel;
}

/** Makes Tab and Shift+Tab cycle within `dialog`. Returns a function that removes the trap. */
function trapFocus(dialog: HTMLElement): () => void {
  const beforeDialog = createFocusSentinel(dialog, -1);
  const afterDialog = createFocusSentinel(dialog, 0);
  // Tab from the browser's toolbar enters at the start of the document.
  const documentStart = createFocusSentinel(dialog, 0);
  dialog.before(beforeDialog);
  dialog.after(afterDialog);
  document.body.prepend(documentStart);
  return () => [beforeDialog, afterDialog, documentStart].forEach((sentinel) => sentinel.remove());
}

/** An active dialog takes the focus, keeps Tab inside and closes on Escape. Closing returns it. */
export function useDialog(isActive: boolean, onDismiss: () => void): RefObject<HTMLElement | null> {
  const dialogRef = useRef<HTMLElement>(null);
  const { isOpen } = useSheetSlot();
  const dismissDialog = useEffectEvent(onDismiss);

  useEffect(() => {
    const dialog = dialogRef.current;
    if (!isOpen || !dialog) return;
    const opener = document.activeElement;
    return () => {
      // A sheet that closes together with this one must not return the focus here.
      dialog.removeAttribute('tabindex');
      focusWithoutScrolling(opener);
    };
  }, [isOpen]);

  useEffect(() => {
    const dialog = dialogRef.current;
    if (!isActive || !dialog) return;
    if (!dialog.contains(document.activeElement)) focusStaticElement(dialog);

    const closeOnEscape = (event: KeyboardEvent): void => {
      if (event.key === 'Escape' && !event.repeat && !event.isComposing) dismissDialog();
    };
    // Captured, since a text input keeps its keys from bubbling.
    document.addEventListener('keydown', closeOnEscape, true);
    const removeTrap = trapFocus(dialog);
    return () => {
      document.removeEventListener('keydown', closeOnEscape, true);
      removeTrap();
    };
  }, [isActive]);

  return dialogRef;
}
