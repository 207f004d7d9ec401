import type { Cancel, Clock } from '@/ports/clock';
import type { KeyValueStore } from '@/ports/keyValueStore';
import type { Milliseconds } from '@/types/units';

const SETTLE_MS = 400;
/** After these, the next change or return to the app tries again, so a full disk wakes nothing. */
const RETRY_DELAYS_MS = [2_000, 10_000, 60_000];

export interface WriteQueue {
  /** Queues a write. Null removes the key. */
  put(key: string, text: string | null): void;
  /** Writes all that is queued. Resolves false if some of it must be tried again. */
  flush(): Promise<boolean>;
  /** Flushes shortly, so that a drag does not write on every frame. */
  flushSoon(): void;
}

/** Writes in order and stops at a failure, so a later write never overtakes an earlier one. */
export function createWriteQueue(
  storage: KeyValueStore,
  clock: Clock,
  onOutcome: (isSaved: boolean) => void,
): WriteQueue {
  const queued = new Map<string, string | null>();
  let lastFlush = Promise.resolve(true);
  let cancelWait: Cancel | null = null;
  let failures = 0;

  function flushAfter(delay: Milliseconds): void {
    cancelWait ??= clock.after(delay, () => void flush());
  }

  async function drain(): Promise<boolean> {
    try {
      for (const [key, text] of queued) {
        await (text === null ? storage.remove(key) : storage.write(key, text));
        if (queued.get(key) === text) queued.delete(key);
      }
      failures = 0;
    } catch {
      if (failures < RETRY_DELAYS_MS.length) flushAfter(RETRY_DELAYS_MS[failures]);
      failures += 1;
    }
    onOutcome(failures === 0);
    return failures === 0;
  }

  function flush(): Promise<boolean> {
    cancelWait?.();
    cancelWait = null;
    lastFlush = lastFlush.then(drain);
    return lastFlush;
  }

  return {
    put: (key, text) => void queued.set(key, text),
    flush,
    flushSoon: () => flushAfter(SETTLE_MS),
  };
}
