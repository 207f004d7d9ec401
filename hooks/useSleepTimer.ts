import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import { useStore } from 'zustand';

import { clockText } from '@/i18n/formats';
import type { SleepTimerControl } from '@/services/timer/sleepTimer';
import type { Countdown, SleepTimer } from '@/types/sleepTimer';
import type { Instant, Seconds } from '@/types/units';

import { useApp } from './useApp';
import { useNow } from './useNow';
import { useTopSheet } from './useSheets';

export function useSleepTimer(): SleepTimer & SleepTimerControl {
  const { device, services, stores } = useApp();
  const withBump = (act: () => void) => () => {
    device.vibrate('bump');
    act();
  };
  return {
    ...useStore(stores.sleepTimer),
    ...services.sleepTimer,
    extend: withBump(services.sleepTimer.extend),
    cancel: withBump(services.sleepTimer.cancel),
  };
}

/** The time until silence. The night view covers every countdown, so under it they count minutes. */
export function useTimeLeft({ endAt }: Countdown): Seconds {
  const step = useTopSheet() === 'night' ? millisecondsInMinute : millisecondsInSecond;
  return Math.max(0, endAt - useNow(step, endAt)) / millisecondsInSecond;
}

/** Writes a time of day as this device does. */
export function useClockText(): (moment: Instant) => string {
  const { device } = useApp();
  return (moment) => clockText(moment, device.region());
}
