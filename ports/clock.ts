import type { Instant, Milliseconds } from '@/types/units';

export type Cancel = () => void;

export interface Clock {
  now(): Instant;
  /** Android stops these in the background, so nothing that sound depends on may wait for one. */
  after(delay: Milliseconds, action: () => void): Cancel;
}
