import type { Seconds } from '@/types/units';

import type { Random } from '../kit/random';
import { addStereo, mix, stereoSilence, type Decibels, type Stereo } from '../kit/signal';
import { WOODLAND, type Space } from '../kit/space';
import { renderChorus, type Population } from '../models/animals/chorus';
import { renderNoiseFloor } from '../models/outdoors';
import type { BedRecipe } from '../recipe';

/** The background of an outdoor scene. */
export interface Habitat {
  space: Space;
  noiseFloorDb: Decibels;
  populations: Population[];
}

export const QUIET_WOOD: Habitat = { space: WOODLAND, noiseFloorDb: 0, populations: [] };

/** At least as long as a take, so that no call repeats within an excerpt. */
const EXCERPT_LOOP_SEC = 11;

/** Renders `seconds` of every population, repeating exactly every `loopSec`. */
function renderPopulations(
  random: Random,
  seconds: Seconds,
  loopSec: Seconds,
  { space, populations }: Habitat,
): Stereo {
  const output = stereoSilence(seconds);
  populations.forEach((population, index) => {
    const cycle = renderChorus(random.fork(index), loopSec, space, population);
    for (let startSec = -loopSec; startSec < seconds; startSec += loopSec) {
      addStereo(output, cycle, startSec);
    }
  });
  return output;
}

/** Renders an excerpt whose calls are already in progress at its first sample. */
export function renderHabitatExcerpt(random: Random, seconds: Seconds, habitat: Habitat): Stereo {
  return mix(
    renderNoiseFloor(random, seconds, habitat.noiseFloorDb),
    renderPopulations(random, seconds, EXCERPT_LOOP_SEC, habitat),
  );
}

/** A bed whose calls wrap around the seam with no crossfade, so every call rhythm is continuous. */
export function createHabitatBed(loopSec: Seconds, habitat: Habitat): BedRecipe {
  return {
    seconds: loopSec,
    render: (random, seconds) => renderNoiseFloor(random, seconds, habitat.noiseFloorDb),
    tones: (random, seconds) => renderPopulations(random, seconds, loopSec, habitat),
  };
}
