import type { Seconds } from '@/types/units';

import { addStereo, mix, stereoSilence, type Decibels } from '../kit/signal';
import type { Space } from '../kit/space';
import { renderChorus, type Population } from '../models/animals/chorus';
import { renderNoiseFloor } from '../models/outdoors';
import type { BedRecipe } from '../recipe';

interface Habitat {
  space: Space;
  noiseFloorDb: Decibels;
  populations: Population[];
}

/** A bed whose calls wrap around the seam with no crossfade, so every call rhythm is continuous. */
export function createHabitatBed(
  loopSec: Seconds,
  { space, noiseFloorDb, populations }: Habitat,
): BedRecipe {
  return {
    seconds: loopSec,
    render: (random, seconds) => renderNoiseFloor(random, seconds, noiseFloorDb),
    tones: (random, seconds) => {
      const choruses = populations.map((population, index) =>
        renderChorus(random.fork(index), loopSec, space, population),
      );
      const cycle = mix(...choruses);
      const output = stereoSilence(seconds);
      for (let startSec = -loopSec; startSec < seconds; startSec += loopSec) {
        addStereo(output, cycle, startSec);
      }
      return output;
    },
  };
}
