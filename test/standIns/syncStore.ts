import { SyncError } from '@/ports/syncStore';
import { decodeSnapshot } from '@/rules/sync/decode';
import { encodeSnapshot } from '@/rules/sync/encode';
import { EMPTY_SNAPSHOT, mergeSnapshots } from '@/rules/sync/merge';

import { createEvents } from './events';

/** One account's cloud, holding each device's snapshot as JSON. */
export function createTestCloud(kind = 'icloud') {
  const texts = new Map();
  const stores = [];
  /** Every snapshot that was passed to `write`, before encoding. */
  const writeLog = [];

  function readContents() {
    const entries = [...texts.values()].map(decodeSnapshot);
    const merged = entries.map(({ snapshot }) => snapshot).reduce(mergeSnapshots, EMPTY_SNAPSHOT);
    return { ...merged, hasNewerFormat: entries.some(({ isNewerFormat }) => isNewerFormat) };
  }

  /** Returns a new device's `SyncStore`. */
  function connectDevice() {
    const events = createEvents();
    let delayedCalls = [];

    async function simulateNetwork() {
      if (store.isDelayed) await new Promise((resolve) => delayedCalls.push(resolve));
      if (store.isFailing) throw new SyncError('unreachable');
    }

    function notifyOtherDevices() {
      for (const other of stores) if (other !== store) other.emitEvent('changed');
    }

    const store = {
      kind,
      isFailing: false,
      isFull: false,
      /** While true, calls block until `endDelay`. */
      isDelayed: false,
      endDelay() {
        store.isDelayed = false;
        delayedCalls.splice(0).forEach((resolve) => resolve());
      },
      async read() {
        // Read before the delay, so that a slow response is also stale.
        const contents = readContents();
        await simulateNetwork();
        return contents;
      },
      async write(snapshot) {
        await simulateNetwork();
        if (store.isFull) throw new SyncError('quotaExceeded');
        writeLog.push(snapshot);
        texts.set(store, encodeSnapshot(snapshot, 0));
        notifyOtherDevices();
      },
      async erase() {
        await simulateNetwork();
        texts.delete(store);
        notifyOtherDevices();
      },
      onChange: events.on('change'),
      emitEvent: (event) => events.emit('change', event),
      kill() {
        events.clear();
        delayedCalls = [];
      },
    };
    stores.push(store);
    return store;
  }

  return { texts, writeLog, readContents, connectDevice };
}
