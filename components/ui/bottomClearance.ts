import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '@/theme';

/** How much of a screen's bottom lies under floating bars. The layout that floats them sets it. */
export const BottomClearanceContext = createContext(0);

/** The bottom padding that lets a list's end scroll clear of the mini bar and the home bar. */
export function useBottomClearance(): number {
  return Math.max(useContext(BottomClearanceContext), useSafeAreaInsets().bottom) + space.x6;
}
