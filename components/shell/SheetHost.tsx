import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';

import { SheetSlotContext } from '@/components/ui/SheetSlot';
import { UnlockSheet } from '@/components/unlock/UnlockSheet';
import { useApp } from '@/hooks/useApp';
import type { SheetRequest } from '@/stores/sheets';

function sheetFor(request: SheetRequest): ReactNode {
  switch (request.name) {
    case 'missingLinks':
      return null;
    case 'nowPlaying':
      return null;
    case 'unlock':
      return <UnlockSheet />;
  }
}

/** Draws the open sheets over every screen, the latest on top. */
export function SheetHost(): ReactElement[] {
  const { stack, close, forget } = useStore(useApp().stores.sheets);
  const top = stack.findLast((sheet) => sheet.isOpen);

  return stack.map(({ id, request, isOpen }) => (
    <SheetSlotContext
      key={id}
      value={{
        isOpen,
        isTop: id === top?.id,
        onRequestClose: () => close(request.name),
        onClosed: () => forget(id),
      }}
    >
      {sheetFor(request)}
    </SheetSlotContext>
  ));
}
