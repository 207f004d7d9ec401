import type { Seconds } from '@/types/units';

import type { Curve } from './curves';
import type { Random } from './random';

const RATE_STEP_SEC = 0.002;

/** The moments of independent events, at a steady or a changing rate a second. */
export function poissonTimes(random: Random, seconds: Seconds, perSec: number | Curve): Seconds[] {
  const times: Seconds[] = [];
  let untilNext = random.exponential();
  for (let from = 0; from < seconds; from += RATE_STEP_SEC) {
    const rate = Math.max(0, typeof perSec === 'number' ? perSec : perSec(from));
    const expected = rate * Math.min(RATE_STEP_SEC, seconds - from);
    for (; untilNext < expected; untilNext += random.exponential()) {
      times.push(from + untilNext / rate);
    }
    untilNext -= expected;
  }
  return times;
}
