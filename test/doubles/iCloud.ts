import { EventEmitter } from 'node:events';

const events = new EventEmitter();

/** The state of `NSUbiquitousKeyValueStore`. */
export const iCloud = { items: new Map(), isAvailable: true };

export function resetICloud() {
  events.removeAllListeners();
  Object.assign(iCloud, { items: new Map(), isAvailable: true });
}

export function emitExternalChange(reason) {
  events.emit('change', { reason, changedKeys: [...iCloud.items.keys()] });
}

/** react-native-cloud-storage's native module. The library's key and quota checks run on top of it. */
export const nativeModule = {
  kvSetItem: async (key, value) => void iCloud.items.set(key, value),
  kvRemoveItem: async (key) => void iCloud.items.delete(key),
  kvGetAllItems: async () => [...iCloud.items].map(([key, value]) => ({ key, value })),
  kvSync: async () => iCloud.isAvailable,
  onKVStoreChangedExternally(listener) {
    events.on('change', listener);
    return { remove: () => events.off('change', listener) };
  },
};
