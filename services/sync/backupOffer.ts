import type { SyncStore } from '@/ports/syncStore';
import { EMPTY_SNAPSHOT, isSuperset } from '@/rules/sync/merge';
import type { Stores } from '@/stores/createStores';

/** During the first launch, offers once to enable sync if the cloud already holds data. */
export function offerBackup({ settings, sheets, syncMetadata }: Stores, cloud: SyncStore): void {
  if (syncMetadata.getState().hasCheckedForBackup) return;
  let isOfferPending = !settings.getState().syncEnabled;
  settings.subscribe(({ syncEnabled }) => {
    if (syncEnabled) isOfferPending = false;
  });

  async function checkForBackup(): Promise<void> {
    const remote = await cloud.read();
    syncMetadata.setState({ hasCheckedForBackup: true });
    if (!isOfferPending || isSuperset(EMPTY_SNAPSHOT, remote)) return;
    isOfferPending = false;
    sheets.getState().open({ name: 'syncOffer', reason: cloud.kind });
  }

  /** A failed read leaves `hasCheckedForBackup` false, so the next launch checks again. */
  function startCheck(): void {
    if (isOfferPending) checkForBackup().catch(console.warn);
  }

  // iCloud delivers its contents to a new installation shortly after launch.
  cloud.onChange(startCheck);
  startCheck();
}
