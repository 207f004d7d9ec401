import { createContext } from 'react';

/** Whether a sheet covers this subtree. A getter, so that opening a sheet re-renders no tile. */
export const CoveredBySheetContext = createContext<() => boolean>(() => false);
