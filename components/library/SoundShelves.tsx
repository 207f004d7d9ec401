import { type ReactElement, type ReactNode, useRef } from 'react';
import {
  FlatList,
  Keyboard,
  type ListRenderItem,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { useBottomClearance } from '@/components/ui/bottomClearance';
import { ARROW_NAVIGATION_PROPS } from '@/components/ui/focusNavigation';
import { useSoundAddedEvent } from '@/hooks/usePreview';
import type { KindSection } from '@/services/library/sections';
import { size, space } from '@/theme';

import { GridLine } from './GridLine';
import type { GridRow } from './gridPlan';
import { KindRail } from './KindRail';
import { useGridRows } from './useGridRows';
import { useSectionScroll } from './useSectionScroll';

/** The least that the header, the filters, the rail and the tabs take from the window's height. */
const BARS_HEIGHT = 230;
/** Rows out of view are drawn a few at a time, so that a tap never waits long for its turn. */
const ROWS_AT_A_TIME = 3;
const SCREENS_KEPT = 15;

const drawRow: ListRenderItem<GridRow> = ({ item }) => <GridLine row={item} />;

interface Props {
  sections: KindSection[];
  /** Renders one grid, without the rail and the headings. */
  isFlat: boolean;
  /** Follows the last section. */
  footer?: ReactNode;
}

/** The sections of tiles, under the rail that follows them. At first it draws only what is in view. */
export function SoundShelves({ sections, isFlat, footer }: Props): ReactElement {
  const { height } = useWindowDimensions();
  const rows = useGridRows(sections, { maxWidth: size.gridWidth, isFlat });
  const list = useRef<FlatList<GridRow>>(null);
  const { current, jumpTo, follow } = useSectionScroll(list, rows);
  useSoundAddedEvent(() => jumpTo('own'));

  return (
    <>
      {!isFlat && (
        <KindRail kinds={sections.map(({ kind }) => kind)} current={current} onChoose={jumpTo} />
      )}
      <FlatList
        ref={list}
        {...ARROW_NAVIGATION_PROPS}
        data={rows}
        renderItem={drawRow}
        getItemLayout={(_, index) => ({
          index,
          length: rows[index].length,
          offset: rows[index].offset,
        })}
        initialNumToRender={rows.filter(({ offset }) => offset < height - BARS_HEIGHT).length}
        maxToRenderPerBatch={ROWS_AT_A_TIME}
        windowSize={SCREENS_KEPT}
        onScroll={follow}
        scrollEventThrottle={32}
        // In a browser, `keyboardDismissMode` would also blur inputs on a programmatic scroll.
        onScrollBeginDrag={Keyboard.dismiss}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={isFlat && styles.flatContent}
        ListFooterComponent={<ListEnd>{footer}</ListEnd>}
      />
    </>
  );
}

/** A part of its own, so that the mini bar's arrival does not redraw the list. */
function ListEnd({ children }: { children: ReactNode }): ReactElement {
  const paddingBottom = useBottomClearance();
  return <View style={{ paddingBottom, paddingHorizontal: space.side }}>{children}</View>;
}

const styles = StyleSheet.create({ flatContent: { paddingTop: space.x2 } });
