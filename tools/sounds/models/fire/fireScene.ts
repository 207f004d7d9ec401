import type { Gap } from '@/types/sound';
import type { Seconds } from '@/types/units';

import { mix } from '../../kit/signal';
import type { Recipe } from '../../recipe';
import { renderDraught, type Draught } from './draught';
import { renderFire, type Fire } from './fire';
import type { FireEvent } from './fireEvents';

interface FireScene extends Fire {
  loopSec: Seconds;
  draught?: Draught;
  /** The takes cycle through these, each with its own random stream. */
  events: FireEvent[];
  gap: Gap;
}

const TAKE_COUNT = 12;
/** Leaves headroom for a take's peak to coincide with one in the bed. */
const PEAK_CEILING_DB = -6;

export function createFireRecipe(
  id: string,
  { loopSec, draught, events, gap, ...fire }: FireScene,
): Recipe {
  return {
    id,
    peakCeilingDb: PEAK_CEILING_DB,
    bed: {
      seconds: loopSec,
      render: (random, seconds) => {
        const sound = renderFire(random, seconds, fire);
        return draught
          ? mix(sound, renderDraught(random.fork('draught'), seconds, draught))
          : sound;
      },
    },
    takes: {
      count: TAKE_COUNT,
      gap,
      render: (random, index) => events[index % events.length](random, fire),
    },
  };
}
