import pLimit from 'p-limit';

import type { Cancel } from '@/ports/clock';
import { type CloudEvent, SyncError, type SyncStore } from '@/ports/syncStore';
import { isSuperset } from '@/rules/sync/merge';
import type { Core } from '@/services/core';
import type { SyncStatus } from '@/stores/sync';

import { applyRemoteSnapshot } from './applyRemote';
import { offerBackup } from './backupOffer';
import { trackWithdrawals } from './withdrawals';

/** Batches a burst of edits into one cycle, and keeps the first cycle off the launch path. */
const SYNC_DELAY_MS = 500;

export interface Sync {
  kind: SyncStore['kind'];
  /** Disabling erases this device's snapshot from the cloud, and keeps all local data. */
  setEnabled(isEnabled: boolean): void;
  retrySync(): void;
}

/** Synchronizes the stores with `cloud` in the background, one cycle at a time. */
export function createSync(core: Core, cloud: SyncStore): Sync {
  const { clock, device, stores } = core;
  const { favorites, mixes, settings, sheets, syncMetadata, syncProgress, userSounds } = stores;
  const isEnabled = (): boolean => settings.getState().syncEnabled;
  const isErasePending = (): boolean => syncMetadata.getState().pendingOperation === 'erase';
  const runSerially = pLimit(1);
  let cancelTimer: Cancel | null = null;
  /** A cycle whose generation is no longer current discards its result. */
  let generation = 0;

  /** Also marks every mix as not synced, and invalidates the cycle in flight. */
  function resetStatus(status: SyncStatus): void {
    generation += 1;
    syncProgress.setState({ status, mixesInCloud: {} });
  }

  async function exchangeSnapshots(isCurrent: () => boolean): Promise<void> {
    const { hasNewerFormat, ...remote } = await cloud.read();
    if (!isCurrent()) return;
    const merged = applyRemoteSnapshot(core, remote);
    const isWritePending = syncMetadata.getState().pendingOperation === 'write';
    if (isWritePending || !isSuperset(remote, merged)) await cloud.write(merged);
    if (!isCurrent()) return;
    if (isWritePending) syncMetadata.setState({ pendingOperation: null });
    syncProgress.setState({
      status: hasNewerFormat ? 'newerVersion' : 'synced',
      mixesInCloud: merged.mixes,
    });
  }

  async function eraseSnapshot(): Promise<void> {
    await cloud.erase();
    if (isErasePending()) syncMetadata.setState({ pendingOperation: null });
  }

  async function runCycle(): Promise<void> {
    const startGeneration = generation;
    const isCurrent = (): boolean => generation === startGeneration;
    try {
      if (isEnabled()) await exchangeSnapshots(isCurrent);
      else if (isErasePending()) await eraseSnapshot();
    } catch (error) {
      const isExpected = error instanceof SyncError;
      if (!isExpected) console.warn(error);
      if (isEnabled() && isCurrent()) resetStatus(isExpected ? error.code : 'unreachable');
    }
  }

  function enqueueCycle(): void {
    cancelTimer?.();
    cancelTimer = null;
    if (runSerially.pendingCount === 0) void runSerially(runCycle);
  }

  function scheduleCycle(): void {
    if (isEnabled() || isErasePending()) cancelTimer ??= clock.after(SYNC_DELAY_MS, enqueueCycle);
  }

  function restartSync(): void {
    resetStatus(isEnabled() ? 'syncing' : 'off');
    enqueueCycle();
  }

  function handleCloudEvent(event: CloudEvent): void {
    if (!isEnabled()) return;
    switch (event) {
      case 'changed':
        scheduleCycle();
        break;
      case 'quotaExceeded':
        syncMetadata.setState({ pendingOperation: 'write' });
        resetStatus('quotaExceeded');
        break;
      case 'accountChanged':
        // Local data must not be uploaded to a different account without consent.
        settings.setState({ syncEnabled: false });
        resetStatus('accountChanged');
        sheets.getState().open({ name: 'syncOffer', reason: 'accountChanged' });
        break;
    }
  }

  cloud.onChange(handleCloudEvent);
  for (const store of [favorites, mixes, settings, userSounds]) store.subscribe(scheduleCycle);
  device.onForeground(scheduleCycle);
  // Timers stop in the background, so a scheduled cycle runs immediately.
  device.onBackground(() => {
    if (cancelTimer) enqueueCycle();
  });
  trackWithdrawals(stores);
  offerBackup(stores, cloud);

  if (isEnabled()) resetStatus('syncing');
  scheduleCycle();

  return {
    kind: cloud.kind,
    retrySync: restartSync,
    setEnabled(syncEnabled) {
      syncMetadata.setState({
        hasCheckedForBackup: true,
        pendingOperation: syncEnabled ? 'write' : 'erase',
      });
      settings.setState({ syncEnabled });
      restartSync();
    },
  };
}
