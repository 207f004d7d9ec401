import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Delivery } from '@/ports/scheduler';

/** The result of the latest reconciliation with the system's scheduler. */
export interface SchedulerStatus {
  hasPermission: boolean;
  delivery: Delivery;
  /** Whether a scheduler call rejected. */
  hasFailed: boolean;
}

/** The initial state is optimistic, so no warning flashes before the first reconciliation. */
export function createSchedulerStatusStore(): StoreApi<SchedulerStatus> {
  return createStore<SchedulerStatus>(() => ({
    hasPermission: true,
    delivery: { kind: 'exact' },
    hasFailed: false,
  }));
}
