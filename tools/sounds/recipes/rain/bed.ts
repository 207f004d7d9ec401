import type { Seconds } from '@/types/units';

import { renderRain, type RainScene } from '../../models/rain/rainfall';
import type { BedRecipe } from '../../recipe';

export function createRainBed(loopSec: Seconds, scene: RainScene): BedRecipe {
  return { seconds: loopSec, render: (random, seconds) => renderRain(random, seconds, scene) };
}
