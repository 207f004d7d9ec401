import { createNanoEvents } from 'nanoevents';

import type { Clock } from '@/ports/clock';
import type { Milliseconds } from '@/types/units';

/** Sound that came later than this after its tap would seem to start by itself. */
export const TAP_LIFE_MS: Milliseconds = 10_000;

/** Keeps track of which tap is the fresh one. */
export interface TapGate {
  /** Voids every earlier tap, and returns the test of whether the new one is still fresh. */
  admit(): () => boolean;
  voidTaps(): void;
  onTap(listener: () => void): void;
}

export function createTapGate(clock: Clock): TapGate {
  const events = createNanoEvents<{ tap(): void }>();
  let latestTapId = 0;
  return {
    admit() {
      const tapId = ++latestTapId;
      const expiresAt = clock.now() + TAP_LIFE_MS;
      events.emit('tap');
      return () => latestTapId === tapId && clock.now() < expiresAt;
    },
    voidTaps() {
      latestTapId += 1;
    },
    onTap: (listener) => events.on('tap', listener),
  };
}
