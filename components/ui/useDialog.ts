import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import { AccessibilityInfo, BackHandler, Keyboard, type View } from 'react-native';

import { useSheetSlot } from './SheetSlot';

/** While it is active, a dialog has the screen reader's attention, and Android's Back closes it. */
export function useDialog(isActive: boolean, onDismiss: () => void): RefObject<View | null> {
  const dialog = useRef<View>(null);
  const { isOpen } = useSheetSlot();
  const dismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    if (!isOpen) Keyboard.dismiss();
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
