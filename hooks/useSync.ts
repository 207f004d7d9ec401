import { useStore } from 'zustand';

import { live } from '@/rules/stamps';
import type { Sync } from '@/services/sync/sync';
import type { SyncStatus } from '@/stores/sync';
import type { Mix } from '@/types/mix';

import { useApp } from './useApp';

export function useIsSyncOn(): boolean {
  return useStore(useApp().stores.settings, (settings) => settings.syncEnabled);
}

/** Whether the cloud holds this mix as it now is. If not, it shows as device-only. */
export function useIsSynced({ id, updatedAt }: Mix): boolean {
  const { syncProgress } = useApp().stores;
  return useStore(syncProgress, (sync) => live(sync.mixesInCloud[id])?.updatedAt === updatedAt);
}

/** Null on a platform with no private cloud. */
export function useSync(): (Sync & { isEnabled: boolean; status: SyncStatus }) | null {
  const { services, stores } = useApp();
  const isEnabled = useIsSyncOn();
  const status = useStore(stores.syncProgress, (progress) => progress.status);
  return services.sync && { ...services.sync, isEnabled, status };
}
