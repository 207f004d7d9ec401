import { useStore } from 'zustand';

import type { UsageCounts } from '@/types/usage';

import { useApp } from './useApp';
import { type AsyncResult, useAsyncResult } from './useAsyncResult';

export function useUsageSwitch(): { isEnabled: boolean; setEnabled(isEnabled: boolean): void } {
  const { services, stores } = useApp();
  const isEnabled = useStore(stores.settings, (settings) => settings.analyticsEnabled);
  return { isEnabled, setEnabled: services.usage.setEnabled };
}

export function useUsageCounts(): AsyncResult<UsageCounts> {
  return useAsyncResult(useApp().services.usage.getCounts);
}
