import type { GestureResponderEvent } from 'react-native';

import type { TappableProps } from './Tappable';

type HoldProps = TappableProps & { onContextMenu: (event: GestureResponderEvent) => void };

/** Props for a long press and its equals: a screen reader's action, a right click and the Menu key. */
export function onHold(label: string, act: () => void): HoldProps {
  return {
    onLongPress: act,
    accessibilityActions: [{ name: 'longpress', label }],
    onAccessibilityAction: act,
    onContextMenu(event) {
      event.preventDefault();
      act();
    },
  };
}
