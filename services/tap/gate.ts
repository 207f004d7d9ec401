import type { Clock } from '@/ports/clock';
import type { Milliseconds } from '@/types/units';

/** Sound that came later than this after its tap would seem to start by itself. */
export const TAP_LIFE_MS: Milliseconds = 10_000;

/** Keeps track of which tap is the fresh one. */
export interface TapGate {
  /** Voids every earlier tap, and returns the test of whether the new one is still fresh. */
  admit(): () => boolean;
  voidTaps(): void;
}

export function createTapGate(clock: Clock): TapGate {
  let turn = 0;
  return {
    admit() {
      const own = ++turn;
      const expiresAt = clock.now() + TAP_LIFE_MS;
      return () => turn === own && clock.now() < expiresAt;
    },
    voidTaps() {
      turn += 1;
    },
  };
}
