import { useCallback, useSyncExternalStore } from 'react';

import type { Cancel } from '@/ports/clock';
import type { Instant, Milliseconds } from '@/types/units';

import { useApp } from './useApp';
import { useIsInForeground } from './useIsInForeground';
import { useIsPlaying } from './usePlayer';

function floorToStep(now: Instant, step: Milliseconds, origin: Instant): Instant {
  return origin + Math.floor((now - origin) / step) * step;
}

/**
 * The time, rounded down to a multiple of `step` from `origin`. It re-renders the caller at each
 * step, but only during playback in the foreground: otherwise it sets no timer.
 */
export function useNow(step: Milliseconds, origin: Instant = 0): Instant {
  const { clock } = useApp();
  const isPlaying = useIsPlaying();
  const isInForeground = useIsInForeground();

  const subscribeToTicks = useCallback(
    (onTick: () => void) => {
      let cancelTimer: Cancel | undefined;
      function emitTick(): void {
        const now = clock.now();
        cancelTimer = clock.after(floorToStep(now, step, origin) + step - now, emitTick);
        onTick();
      }
      if (isPlaying && isInForeground) emitTick();
      return () => cancelTimer?.();
    },
    [clock, isInForeground, isPlaying, origin, step],
  );

  return useSyncExternalStore(subscribeToTicks, () => floorToStep(clock.now(), step, origin));
}
