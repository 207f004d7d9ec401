import { useStore } from 'zustand';

import { type SheetRequest, type Sheets, topSheet } from '@/stores/sheets';

import { useApp } from './useApp';

export function useSheets(): Pick<Sheets, 'open' | 'close'> {
  return useApp().stores.sheets.getInitialState();
}

/** The name of the sheet in front, if one is open. */
export function useTopSheet(): SheetRequest['name'] | undefined {
  return useStore(useApp().stores.sheets, ({ stack }) => topSheet(stack)?.request.name);
}
