import { type ReactElement, type RefObject, useLayoutEffect } from 'react';
import { View, type ViewProps } from 'react-native';

interface Props extends ViewProps {
  index: number;
  ref: RefObject<(View & HTMLElement) | null>;
}

/** One step of an insertion sort by `data-index`. A move blurs `cell`, so one in order stays. */
function moveCellToIndex(cell: HTMLElement, index: number): void {
  cell.dataset.index = String(index);
  const cells = [
    ...(cell.parentElement?.querySelectorAll<HTMLElement>(':scope > [data-index]') ?? []),
  ];
  const position = cells.indexOf(cell);
  cells
    .slice(0, position)
    .find(({ dataset }) => Number(dataset.index) > index)
    ?.before(cell);
  cells
    .slice(position)
    .findLast(({ dataset }) => Number(dataset.index) < index)
    ?.after(cell);
}

/** FlashList recycles a cell without moving it in the DOM, whose order Tab follows. */
export function RecycledCell({ index, ref, ...viewProps }: Props): ReactElement {
  useLayoutEffect(() => {
    if (ref.current) moveCellToIndex(ref.current, index);
  }, [index, ref]);

  return <View ref={ref} {...viewProps} />;
}
