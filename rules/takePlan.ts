import type { Gap } from '@/types/sound';
import type { Seconds } from '@/types/units';

import { between } from './numbers';

/** One take's turn. `at` counts from the first cue. */
export interface Cue {
  take: number;
  lane: number;
  at: Seconds;
}

export interface TakePool {
  durations: Seconds[];
  gap: Gap;
  first: number;
}

/** A lane plays one take at a time, so takes that may overlap need two. */
export function laneCount(gap: Gap): number {
  return gap.minSec < 0 ? 2 : 1;
}

/**
 * Plans for ever what plays when. Each take is drawn from the half that has rested longest,
 * so none returns soon and no order repeats.
 */
export function* planTakes(
  { durations, gap, first }: TakePool,
  fraction: () => number,
): Generator<Cue, never> {
  const laneEnds = new Array<Seconds>(laneCount(gap)).fill(0);
  const rested = durations.map((_, take) => take).filter((take) => take !== first);
  const resting: number[] = [];

  for (let take = first, earliest = 0; ;) {
    const lane = laneEnds.indexOf(Math.min(...laneEnds));
    const at = Math.max(earliest, laneEnds[lane]);
    yield { take, lane, at };

    laneEnds[lane] = at + durations[take];
    earliest = Math.max(at, laneEnds[lane] + between(gap.minSec, gap.maxSec, fraction()));
    resting.push(take);
    if (resting.length > durations.length / 2) rested.push(...resting.splice(0, 1));
    [take] = rested.splice(Math.floor(fraction() * rested.length), 1);
  }
}
