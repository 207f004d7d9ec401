import type { UsageCounts, UsageEvent } from '@/types/usage';

/** Counts events. An event is only its name, so nothing about a sound or a file can go with it. */
export interface Analytics {
  track(name: UsageEvent): Promise<void>;
  counts(): Promise<UsageCounts>;
  clear(): Promise<void>;
}
