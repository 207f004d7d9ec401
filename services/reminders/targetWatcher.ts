import { type Collection, removeRecord } from '@/stores/archive/archive';
import type { Stores } from '@/stores/createStores';
import type { ReminderTarget } from '@/types/reminder';
import type { Stamped } from '@/types/stamp';

import type { Reconciler } from './reconciler';

/**
 * Deletes the reminders of a deleted target, and reschedules those of a renamed one. Only a
 * tombstone counts as a deletion: an absent record can be one that failed to load.
 */
export function watchTargets(stores: Stores, reconciler: Reconciler): void {
  const { mixes, reminders, userSounds } = stores;

  function watchCollection<T extends Stamped & { name: string }>(
    kind: ReminderTarget['kind'],
    collection: Collection<T>,
  ): void {
    function applyChanges(records: Partial<Record<string, T>>, previousRecords = records): void {
      const initialReminders = reminders.getState();
      for (const reminder of Object.values(initialReminders)) {
        const { id, target } = reminder;
        const record = records[target.id];
        if (target.kind !== kind || !record) continue;
        if (record.deletedAt !== null) removeRecord(reminders, id);
        else if (record.name !== previousRecords[target.id]?.name) {
          reminders.setState({ [id]: { ...reminder, scheduledIds: [] } });
        }
      }
      if (reminders.getState() !== initialReminders) void reconciler.scheduleChanges();
    }

    // The process can be killed between writing a tombstone and deleting its reminders.
    applyChanges(collection.getState());
    collection.subscribe(applyChanges);
  }

  watchCollection('mix', mixes);
  watchCollection('user', userSounds);
}
