export function createTestStorage(entries = []) {
  const storage = {
    entries: new Map(entries),
    isFull: false,
    writeCount: 0,
    readAll: async () => new Map(storage.entries),
    async write(key, text) {
      if (storage.isFull) throw new Error('No space left');
      storage.writeCount += 1;
      storage.entries.set(key, text);
    },
    remove: async (key) => void storage.entries.delete(key),
  };
  return storage;
}
