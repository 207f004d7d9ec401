import type { StoreApi } from 'zustand/vanilla';

import type { SheetRequest, Sheets } from '@/stores/sheets';

/** Reports every transition of the sheet `name`, whether by button, drag, Back or reminder. */
export function watchSheet(
  sheets: StoreApi<Sheets>,
  name: SheetRequest['name'],
  { onOpen, onClose }: { onOpen?(): void; onClose?(): void },
): void {
  let isOpen = false;
  sheets.subscribe(() => {
    if (sheets.getState().isOpen(name) === isOpen) return;
    isOpen = !isOpen;
    if (isOpen) onOpen?.();
    else onClose?.();
  });
}
