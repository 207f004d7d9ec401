import { useEffect } from 'react';

const DOUBLE_PRESS_MS = 400;

/** Enter and Space activate a control, except that Space types in a text input. */
function isActivationKey({ key, target }: KeyboardEvent): boolean {
  return key === 'Enter' || (key === ' ' && !(target instanceof HTMLInputElement));
}

function isInSheet({ target }: KeyboardEvent): boolean {
  return target instanceof Element && target.closest('[role="dialog"]') !== null;
}

/**
 * Cancels the auto-repeat of Enter and Space, and the second half of a double press that closed a
 * sheet. Either would activate the control that receives the focus next, which may start sound.
 */
export function useKeyRepeatGuard(): void {
  useEffect(() => {
    /** The timestamp of the last key press, if that activated a control in a sheet. */
    let sheetPressTime: number | null = null;

    function isDoublePressAfterClose(event: KeyboardEvent): boolean {
      if (sheetPressTime === null || isInSheet(event)) return false;
      return event.timeStamp - sheetPressTime < DOUBLE_PRESS_MS;
    }

    function filterKeyDown(event: KeyboardEvent): void {
      if (isActivationKey(event) && (event.repeat || isDoublePressAfterClose(event))) {
        event.preventDefault();
        event.stopPropagation();
        return;
      }
      sheetPressTime = isActivationKey(event) && isInSheet(event) ? event.timeStamp : null;
    }

    document.addEventListener('keydown', filterKeyDown, true);
    return () => document.removeEventListener('keydown', filterKeyDown, true);
  }, []);
}
