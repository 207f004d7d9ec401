import { createStore, type StoreApi } from 'zustand/vanilla';

import { type SleepTimer, type TimerChoice, timerChoiceSchema } from '@/types/sleepTimer';

import type { Archive } from './archive/archive';

/** Never stored, so a relaunch clears the timer. */
export function createSleepTimerStore(): StoreApi<SleepTimer> {
  return createStore<SleepTimer>(() => ({ state: 'idle', countdown: null }));
}

export function createTimerChoiceStore(archive: Archive): StoreApi<TimerChoice> {
  return archive.single('timerChoice', timerChoiceSchema, {
    mode: 'duration',
    minutes: 30,
    time: { hour: 7, minute: 0 },
  });
}
