import type { Sheets } from '@/stores/sheets';

import { useApp } from './useApp';

export function useSheets(): Pick<Sheets, 'open' | 'close'> {
  return useApp().stores.sheets.getInitialState();
}
