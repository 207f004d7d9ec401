import isEqual from 'fast-deep-equal';

import { live } from '@/rules/stamps';
import { isDeviceOnly } from '@/rules/sync/eligibility';
import type { Stores } from '@/stores/createStores';

/**
 * Maintains `withdrawals` as mixes leave sync and return to it. Other devices receive one tombstone
 * for a withdrawal, and no later edit or deletion while the mix is device-only.
 */
export function trackWithdrawals({ mixes, settings, syncMetadata, userSounds }: Stores): void {
  mixes.subscribe((next, previous) => {
    const withdrawals = { ...syncMetadata.getState().withdrawals };
    for (const [id, mix] of Object.entries(next)) {
      if (mix === previous[id]) continue;
      const wasDeviceOnly = isDeviceOnly(previous[id], userSounds.getState());
      const wasSynced = live(previous[id]) && !wasDeviceOnly && settings.getState().syncEnabled;

      if (isDeviceOnly(mix, userSounds.getState())) {
        if (wasSynced) withdrawals[id] = mix.updatedAt;
      } else if (live(mix)) {
        delete withdrawals[id];
      } else if (wasDeviceOnly) {
        withdrawals[id] ??= null;
      }
    }
    if (!isEqual(withdrawals, syncMetadata.getState().withdrawals)) {
      syncMetadata.setState({ withdrawals });
    }
  });
}
