import { BottomSheetFlatList, type BottomSheetFlatListMethods } from '@gorhom/bottom-sheet';
import { memo, type ReactElement, useRef } from 'react';
import { type FlatList, Keyboard, type ListRenderItem, StyleSheet } from 'react-native';

import { GridLine } from '@/components/library/GridLine';
import type { GridRow } from '@/components/library/gridPlan';
import { KindRail } from '@/components/library/KindRail';
import { useGridRows } from '@/components/library/useGridRows';
import { useSectionScroll } from '@/components/library/useSectionScroll';
import { ARROW_NAVIGATION_PROPS } from '@/components/ui/focusNavigation';
import type { KindSection } from '@/services/library/sections';
import { size, space } from '@/theme';

import { PickerTile } from './PickerTile';

const INITIAL_ROW_COUNT = 7;

const renderRow: ListRenderItem<GridRow> = ({ item }) => <GridLine row={item} Tile={PickerTile} />;

interface Props {
  sections: KindSection[];
  /** Renders one grid, without the rail and the headings. */
  isFlat: boolean;
}

/** The Library's grid and rail at a sheet's width, with tiles that add a layer. */
export const PickerGrid = memo(function PickerGrid({ sections, isFlat }: Props): ReactElement {
  const rows = useGridRows(sections, { maxWidth: size.sheetWidth, isFlat });
  const listRef = useRef<FlatList<GridRow> & BottomSheetFlatListMethods>(null);
  const { current, jumpTo, follow } = useSectionScroll(listRef, rows);

  return (
    <>
      {!isFlat && (
        <KindRail kinds={sections.map(({ kind }) => kind)} current={current} onChoose={jumpTo} />
      )}
      <BottomSheetFlatList
        ref={listRef}
        {...ARROW_NAVIGATION_PROPS}
        data={rows}
        renderItem={renderRow}
        getItemLayout={(_, index) => ({ ...rows[index], index })}
        initialNumToRender={INITIAL_ROW_COUNT}
        // @ts-expect-error The library's useScrollHandler calls onScroll, but its types omit it.
        onScroll={follow}
        onScrollBeginDrag={Keyboard.dismiss}
        keyboardShouldPersistTaps="handled"
        style={isFlat && styles.flatList}
      />
    </>
  );
});

const styles = StyleSheet.create({ flatList: { marginTop: space.x2 } });
