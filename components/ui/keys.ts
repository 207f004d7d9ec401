import type { GestureResponderEvent } from 'react-native';

/** A browser's key event, which react-native-web also hands to `onPress` as the press. */
type KeyEvent = GestureResponderEvent & { key: string };
type KeyHandler = (event: KeyEvent) => void;

/** Props that give a view keyboard shortcuts in a browser, by key name. Phones ignore them. */
export function onKeys(handlers: Partial<Record<string, KeyHandler>>): { onKeyDown: KeyHandler } {
  return {
    onKeyDown(event) {
      const handler = handlers[event.key];
      if (!handler || event.target !== event.currentTarget) return;
      event.preventDefault();
      handler(event);
    },
  };
}
