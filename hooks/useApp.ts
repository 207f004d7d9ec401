import { createContext, use } from 'react';

import type { Core } from '@/services/core';
import type { Services } from '@/services/createServices';

/** One running Tinroof, as its screens reach it. */
export interface App extends Pick<Core, 'archive' | 'clock' | 'device' | 'say' | 'stores'> {
  services: Services;
}

export const AppContext = createContext<App | null>(null);

export function useApp(): App {
  const app = use(AppContext);
  if (!app) throw new Error('useApp needs an AppContext above it');
  return app;
}
