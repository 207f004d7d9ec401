import type { Analytics } from '@/ports/analytics';
import type { UsageCounts } from '@/types/usage';

/** A list of counters that lasts until the app reloads. */
export function createLocalAnalytics(): Analytics {
  let counts: UsageCounts = {};
  return {
    async track(name) {
      counts = { ...counts, [name]: (counts[name] ?? 0) + 1 };
    },
    counts: async () => counts,
    async clear() {
      counts = {};
    },
  };
}
