import { useEffect, useEffectEvent, useLayoutEffect, useRef, type RefObject } from 'react';
import { AccessibilityInfo, BackHandler, Keyboard, type View } from 'react-native';

import { useSheetSlot } from './SheetSlot';

/** While it is active, a dialog has the screen reader's attention, and Android's Back closes it. */
export function useDialog(isActive: boolean, onDismiss: () => void): RefObject<View | null> {
  const dialog = useRef<View>(null);
  const { isOpen } = useSheetSlot();
  const dismiss = useEffectEvent(onDismiss);

  // Also on open, since the keyboard of a field behind the dialog would cover it.
  // A layout effect runs before a field inside the dialog reports its autofocus.
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, [isOpen]);

  useEffect(() => {
    if (!isActive) return;
    if (dialog.current) AccessibilityInfo.sendAccessibilityEvent(dialog.current, 'focus');
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });
    return () => back.remove();
  }, [isActive]);

  return dialog;
}
