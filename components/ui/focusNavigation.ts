// Phones move the focus with arrow keys natively, and detach hidden tabs. See the `.web` module.
import type { ViewProps } from 'react-native';

export const ARROW_NAVIGATION_PROPS = {};

export function getInertProps(_isInert: boolean): ViewProps {
  return {};
}

export function focusHeading(_text: string): void {}
