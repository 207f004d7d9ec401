import { createStore, del, get, keys, set } from 'idb-keyval';

const store = createStore('tinroof-audio', 'files');

export const listBlobs = (): Promise<string[]> => keys<string>(store);
export const writeBlob = (key: string, blob: Blob): Promise<void> => set(key, blob, store);
export const deleteBlob = (key: string): Promise<void> => del(key, store);

/** Returns a handle. The content stays on disk until it is read. */
export async function readBlob(key: string): Promise<Blob> {
  const blob = await get<Blob>(key, store);
  if (!blob) throw new Error(`No blob is stored under key "${key}"`);
  return blob;
}
