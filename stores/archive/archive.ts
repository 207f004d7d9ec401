import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock } from '@/ports/clock';
import type { KeyValueStore } from '@/ports/keyValueStore';

import { unwrap, wrap } from './envelope';
import { createWriteQueue } from './writeQueue';

const PREFIX = 'tinroof/';
const ASIDE_PREFIX = 'tinroof-aside/';

/** Records by id. `setState({ [id]: record })` adds or replaces one. */
export type Collection<T> = StoreApi<Record<string, T>>;

/** Removes the record `id` without a tombstone. Synced records use `markDeleted` instead. */
export function removeRecord<T>(collection: Collection<T>, id: string): void {
  collection.setState(({ [id]: _removed, ...rest }) => rest, true);
}

interface ArchiveHealth {
  /** False while a failed write waits to be tried again. */
  isSaved: boolean;
  /** How many records this launch found newly unreadable. */
  setAsideCount: number;
}

/** Makes stores that start from what is on the device and save their own changes. */
export interface Archive {
  health: StoreApi<ArchiveHealth>;
  single<T>(name: string, schema: z.ZodType<T>, initial: T, options?: SaveOptions): StoreApi<T>;
  /** Each record has a key of its own, so that a damaged one never costs the others. */
  collection<T>(name: string, schema: z.ZodType<T>, initial?: Record<string, T>): Collection<T>;
  /** The ids of a collection's records that could not be read, at this launch or an earlier one. */
  unreadableIds(name: string): string[];
  /** Resolves true once every change so far is on the device. */
  flush(): Promise<boolean>;
}

interface SaveOptions {
  /** For state that a drag changes on every frame. */
  isDragged: boolean;
}

export async function openArchive(storage: KeyValueStore, clock: Clock): Promise<Archive> {
  const stored = await storage.readAll();
  const health = createStore<ArchiveHealth>(() => ({ isSaved: true, setAsideCount: 0 }));
  const writes = createWriteQueue(storage, clock, (isSaved) => health.setState({ isSaved }));
  const unreadable = namesUnder(ASIDE_PREFIX, [...stored.keys()]).map((backupKey) =>
    backupKey.slice(0, backupKey.lastIndexOf('/')),
  );

  function setAside(path: string, text: string): void {
    unreadable.push(path);
    const folder = `${ASIDE_PREFIX}${path}/`;
    const copies = namesUnder(folder, [...stored.keys()]);
    if (copies.some((copy) => stored.get(folder + copy) === text)) return;
    writes.put(folder + copies.length, text);
    void writes.flush();
    health.setState(({ setAsideCount }) => ({ setAsideCount: setAsideCount + 1 }));
  }

  function read<T>(path: string, schema: z.ZodType<T>): T | null {
    const text = stored.get(PREFIX + path);
    if (text === undefined) return null;
    const record = unwrap(text, schema);
    if (record === null) setAside(path, text);
    return record;
  }

  return {
    health,
    flush: writes.flush,
    unreadableIds: (name) => namesUnder(`${name}/`, [...new Set(unreadable)]),

    single(name, schema, initial, options) {
      const store = createStore(() => read(name, schema) ?? initial);
      store.subscribe((state) => {
        writes.put(PREFIX + name, wrap(state));
        if (options?.isDragged) writes.flushSoon();
        else void writes.flush();
      });
      return store;
    },

    collection(name, schema, initial) {
      const records = { ...initial };
      for (const id of namesUnder(`${PREFIX}${name}/`, [...stored.keys()])) {
        const record = read(`${name}/${id}`, schema);
        if (record !== null) records[id] = record;
      }
      const store = createStore(() => records);
      store.subscribe((next, previous) => {
        for (const id of Object.keys({ ...previous, ...next })) {
          if (next[id] === previous[id]) continue;
          writes.put(`${PREFIX}${name}/${id}`, id in next ? wrap(next[id]) : null);
        }
        void writes.flush();
      });
      return store;
    },
  };
}

function namesUnder(folder: string, keys: string[]): string[] {
  return keys.filter((key) => key.startsWith(folder)).map((key) => key.slice(folder.length));
}
