import { useCallback, useSyncExternalStore } from 'react';

import type { Cancel } from '@/ports/clock';
import type { Instant, Milliseconds } from '@/types/units';

import { useApp } from './useApp';
import { useIsPlaying } from './usePlayer';

function lastTick(now: Instant, step: Milliseconds, origin: Instant): Instant {
  return origin + Math.floor((now - origin) / step) * step;
}

/**
 * The time, in whole steps from `origin`. It redraws its user at each step, but only while sound
 * plays and the app is in view: a paused or hidden app sets no timer.
 */
export function useNow(step: Milliseconds, origin: Instant = 0): Instant {
  const { clock, device } = useApp();
  const isPlaying = useIsPlaying();

  const subscribe = useCallback(
    (redraw: () => void) => {
      let cancel: Cancel | undefined;
      const rest = (): void => cancel?.();
      function tick(): void {
        rest();
        const now = clock.now();
        const wait = lastTick(now, step, origin) + step - now;
        if (isPlaying && device.isInForeground()) cancel = clock.after(wait, tick);
        redraw();
      }
      tick();
      const endings = [rest, device.onForeground(tick), device.onBackground(rest)];
      return () => endings.forEach((end) => end());
    },
    [clock, device, isPlaying, origin, step],
  );

  return useSyncExternalStore(subscribe, () => lastTick(clock.now(), step, origin));
}
