import AsyncStorage from '@react-native-async-storage/async-storage';
import { createNanoEvents } from 'nanoevents';
import { CloudKVChangeReason, CloudKVStorage } from 'react-native-cloud-storage';

import { systemChance } from '@/platform/chance';
import { systemClock } from '@/platform/clock';
import { type CloudEvent, SyncError, type SyncStore } from '@/ports/syncStore';
import { encodeSnapshot } from '@/rules/sync/encode';
import { EMPTY_SNAPSHOT, mergeSnapshots } from '@/rules/sync/merge';

import { createCachingDecoder } from './decoder';
import { selectKeysToEvict } from './iCloudQuota';

/** AsyncStorage is excluded from device backups, so a restored phone gets a new installation id. */
const INSTALLATION_ID_KEY = 'tinroof-installation';

const EVENT_BY_REASON: Record<CloudKVChangeReason, CloudEvent> = {
  [CloudKVChangeReason.ServerChange]: 'changed',
  // An initial sync discards earlier writes. The next cycle finds them missing and rewrites them.
  [CloudKVChangeReason.InitialSync]: 'changed',
  [CloudKVChangeReason.QuotaViolation]: 'quotaExceeded',
  [CloudKVChangeReason.AccountChange]: 'accountChanged',
};

async function getOwnKey(): Promise<string> {
  const storedId = await AsyncStorage.getItem(INSTALLATION_ID_KEY);
  const id = storedId ?? systemChance.uuid();
  if (!storedId) await AsyncStorage.setItem(INSTALLATION_ID_KEY, id);
  return `snapshot.${id}`;
}

/** iCloud's key-value store. Each installation has its own key, so none overwrites another's. */
export function createPrivateCloud(): SyncStore {
  const iCloud = new CloudKVStorage();
  const decodeEntries = createCachingDecoder();
  const events = createNanoEvents<{ change(event: CloudEvent): void }>();

  // An account change while the app was closed is reported at launch, before the first listener.
  const bufferedEvents: CloudEvent[] = [];
  const stopBuffering = events.on('change', (event) => bufferedEvents.push(event));
  iCloud.subscribeToExternalChanges(({ reason }) => events.emit('change', EVENT_BY_REASON[reason]));

  return {
    kind: 'icloud',
    async read() {
      if (!(await iCloud.sync())) throw new SyncError('unreachable');
      const entries = decodeEntries(await iCloud.getAllItems());
      const merged = entries.map((entry) => entry.snapshot).reduce(mergeSnapshots, EMPTY_SNAPSHOT);
      return { ...merged, hasNewerFormat: entries.some((entry) => entry.isNewerFormat) };
    },
    async write(snapshot) {
      const key = await getOwnKey();
      const entries = decodeEntries(await iCloud.getAllItems());
      const previousEntry = entries.find((entry) => entry.key === key);
      if (previousEntry?.isNewerFormat) throw new SyncError('newerVersion');

      const writtenAt = systemClock.now();
      const text = encodeSnapshot(snapshot, writtenAt);
      const ownEntry = { key, text, snapshot, writtenAt, isNewerFormat: false };
      const otherEntries = entries.filter((entry) => entry !== previousEntry);
      await iCloud.multiRemove(selectKeysToEvict(ownEntry, otherEntries));
      await iCloud.setItem(key, text);
    },
    erase: async () => iCloud.removeItem(await getOwnKey()),
    onChange(listener) {
      stopBuffering();
      bufferedEvents.splice(0).forEach((event) => listener(event));
      return events.on('change', listener);
    },
  };
}
