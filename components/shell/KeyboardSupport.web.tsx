import type { KeyboardSupportProps } from './KeyboardSupport';
import { useFocusRecovery } from './useFocusRecovery';
import { useKeyRepeatGuard } from './useKeyRepeatGuard';
import { useScrollToFocus } from './useScrollToFocus';

/** The document-wide keyboard behavior. Render one instance at a time. */
export function KeyboardSupport({ coveredHeight }: KeyboardSupportProps): null {
  useKeyRepeatGuard();
  useFocusRecovery();
  useScrollToFocus(coveredHeight);
  return null;
}
