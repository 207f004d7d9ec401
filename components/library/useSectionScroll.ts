import { type RefObject, useRef, useState } from 'react';
import type { FlatList, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import type { Kind } from '@/types/sound';

import type { GridRow } from './gridPlan';

/** The current section is the one that lies this far below the top of the list. */
const READING_LINE = 60;

interface SectionScroll {
  current: Kind;
  jumpTo(kind: Kind): void;
  follow(event: NativeSyntheticEvent<NativeScrollEvent>): void;
}

/** Ties the rail to the list, both ways. */
export function useSectionScroll(list: RefObject<FlatList | null>, rows: GridRow[]): SectionScroll {
  const [current, setCurrent] = useState(rows[0].kind);
  // The last sections cannot reach the top, so at the end the offset alone can't say which is meant.
  const jumpedTo = useRef<Kind | null>(null);
  const headingOf = (kind: Kind): GridRow => rows.find((row) => row.kind === kind) ?? rows[0];

  return {
    current: headingOf(current).kind,
    jumpTo(kind) {
      jumpedTo.current = kind;
      setCurrent(kind);
      list.current?.scrollToOffset({ offset: headingOf(kind).offset, animated: false });
    },
    follow({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      const { y } = contentOffset;
      const isAtEnd = y > 0 && y + layoutMeasurement.height >= contentSize.height - 1;
      if (!isAtEnd) jumpedTo.current = null;
      const row = rows.findLast(({ offset }) => isAtEnd || offset <= y + READING_LINE) ?? rows[0];
      setCurrent(jumpedTo.current ?? row.kind);
    },
  };
}
