import type { KeyboardEvent } from 'react';
import type { GestureResponderEvent } from 'react-native';

import type { TappableProps } from './Tappable';

interface HoldProps extends TappableProps {
  onContextMenu: (event: GestureResponderEvent) => void;
  onKeyDown: (event: KeyboardEvent) => void;
}

/** Props for a long press, and for a screen reader's action, a context menu and Shift+Enter. */
export function onHold(label: string, onLongPress: () => void): HoldProps {
  return {
    onLongPress,
    accessibilityActions: [{ name: 'longpress', label }],
    onAccessibilityAction: onLongPress,
    onContextMenu(event) {
      event.preventDefault();
      onLongPress();
    },
    // Many keyboards have no Menu key.
    onKeyDown(event) {
      if (event.key !== 'Enter' || !event.shiftKey) return;
      event.preventDefault();
      onLongPress();
    },
  };
}
