import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import type { KindSection } from '@/services/library/sections';
import { space } from '@/theme';

import { type GridRow, planFlatGrid, planGrid } from './gridPlan';

/** The rows of `sections` in a grid that fills the window's width, up to `maxWidth`. */
export function useGridRows(
  sections: KindSection[],
  { maxWidth, isFlat }: { maxWidth: number; isFlat: boolean },
): GridRow[] {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const width = Math.min(windowWidth, maxWidth) - 2 * space.side;
  const planRows = isFlat ? planFlatGrid : planGrid;
  return useMemo(
    () => planRows(sections, { width, fontScale }),
    [fontScale, planRows, sections, width],
  );
}
