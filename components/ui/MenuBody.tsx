import type { ReactElement } from 'react';

import { ListRow, type ListRowProps } from './ListRow';
import { RowGroup } from './RowGroup';
import { useCloseThen } from './SheetSlot';

/** The inside of a sheet that offers a list of actions. Choosing one closes the sheet. */
export function MenuBody({ items }: { items: readonly ListRowProps[] }): ReactElement {
  const closeThen = useCloseThen();

  return (
    <RowGroup>
      {items.map((item) => (
        <ListRow key={item.title} {...item} onPress={closeThen(item.onPress)} />
      ))}
    </RowGroup>
  );
}
