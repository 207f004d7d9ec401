import type { Gain, Hertz } from '@/types/units';

import { addBubble } from '../../kit/bubble';
import { filter, highPass } from '../../kit/filters';
import { addMode } from '../../kit/modes';
import type { Random, Range } from '../../kit/random';
import { silence, type Mono } from '../../kit/signal';
import { addSpray, applyContactFilter, type Spray, type Surface } from './raindrop';

/** Standing water, in which some impacts entrain a bubble. */
interface Puddles {
  bubbleProbability: number;
  bubbleRadiusMm: Range;
  gain: Gain;
}

/** Soil, paving or foliage: each drop hits a different small, heavily damped object. */
interface Ground {
  fundamentalHz: Range;
  /** The cycles in which a mode decays by 60 dB. */
  decayCycles: Range;
  /** The broadband click of first contact, before the drop spreads. */
  clickGain: Gain;
  spray: Spray;
  puddles?: Puddles;
}

const IMPACT_SEC = 0.1;
const MODE_COUNT = 5;
const OVERTONE_RATIO: Range = [1.2, 1.9];
/** A small object radiates its higher modes more efficiently. */
const RADIATION_EXPONENT = 0.8;
const REFERENCE_HZ = 2500;
const CRATER_COLLAPSE_SEC: Range = [0.004, 0.025];
const BUBBLE_RISE: Range = [0.03, 0.2];
/** The bottom of a shallow puddle damps its bubbles. */
const BUBBLE_DAMPING: Range = [0.8, 2];

function renderObjectResponse(random: Random, fundamentalHz: Hertz, decayCycles: number): Mono {
  const response = silence(IMPACT_SEC);
  let hz = fundamentalHz;
  for (let index = 0; index < MODE_COUNT; index++) {
    const gain = random.between(-1, 1) * (hz / REFERENCE_HZ) ** RADIATION_EXPONENT;
    addMode(response, { hz, decaySec: decayCycles / hz, gain });
    hz *= random.between(...OVERTONE_RATIO);
  }
  return response;
}

function addPuddleBubble(target: Mono, random: Random, puddles: Puddles): void {
  const radiusMm = random.logBetween(...puddles.bubbleRadiusMm);
  const bubble = {
    radiusMm,
    // A large bubble lies shallow for its size, so the water's surface cancels more of its sound.
    gain: (puddles.gain * random.unit()) / Math.sqrt(radiusMm),
    rise: random.between(...BUBBLE_RISE),
    damping: random.between(...BUBBLE_DAMPING),
  };
  addBubble(target, bubble, random.between(...CRATER_COLLAPSE_SEC));
}

export function createGroundSurface(ground: Ground): Surface {
  const { clickGain, spray, puddles } = ground;
  return (random) => (diameterMm) => {
    const fundamentalHz = random.logBetween(...ground.fundamentalHz);
    const decayCycles = random.logBetween(...ground.decayCycles);
    const response = renderObjectResponse(random, fundamentalHz, decayCycles);
    const vibration = applyContactFilter(random, response, diameterMm);
    vibration[0] += clickGain * random.unit();
    const impact = filter(vibration, highPass(fundamentalHz / 2));
    addSpray(impact, random, diameterMm, spray);
    if (puddles && random.chance(puddles.bubbleProbability)) {
      addPuddleBubble(impact, random, puddles);
    }
    return impact;
  };
}
