import type { Gain, Seconds } from '@/types/units';

import { add, durationOf, silence, type Mono } from '../../kit/signal';

interface SequenceEvent {
  signal: Mono;
  startSec: Seconds;
  gain?: Gain;
}

/** Mixes timed signals into a buffer that ends with the last of them. */
export function mixSequence(events: SequenceEvent[]): Mono {
  const endTimes = events.map(({ signal, startSec }) => startSec + durationOf(signal));
  const output = silence(Math.max(...endTimes));
  for (const { signal, startSec, gain } of events) add(output, signal, startSec, gain);
  return output;
}
