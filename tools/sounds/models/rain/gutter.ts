import type { Seconds } from '@/types/units';

import { addBubble, type Millimeters } from '../../kit/bubble';
import { swell } from '../../kit/curves';
import { filter, highPass } from '../../kit/filters';
import { place, type Position } from '../../kit/place';
import type { Random, Range } from '../../kit/random';
import { silence, type Mono, type Stereo } from '../../kit/signal';
import { addDrip } from '../drip';

/** A point on a gutter where water collects and drips into the puddle below. */
export interface Leak extends Position {
  firstDripSec: Range;
  meanIntervalSec: Seconds;
  /** One leak sheds drops of one size, so its bubbles cluster around this radius. */
  bubbleRadiusMm: Millimeters;
}

const FLOW_DRIFT_HZ = 0.6;
const FLOW_DEVIATION_DB = 3;
const INTERVAL_SPREAD = 0.3;
const IMPACT_GAIN: Range = [0.45, 0.7];
/** The crater entrains the first bubble, and the collapsing crown the smaller ones after it. */
const BUBBLES: { radiusRatio: number; gain: Range; delaySec: Range }[] = [
  { radiusRatio: 1, gain: [0.6, 1.3], delaySec: [0.004, 0.02] },
  { radiusRatio: 0.65, gain: [0.35, 0.8], delaySec: [0.004, 0.06] },
  { radiusRatio: 0.4, gain: [0.2, 0.45], delaySec: [0.004, 0.1] },
];
const BUBBLE_PROBABILITY = 0.8;
const RADIUS_SPREAD = 0.18;
// A puddle is too shallow for a bubble to rise far, and its bottom shortens the ring.
const BUBBLE_RISE: Range = [0.02, 0.12];
const BUBBLE_DAMPING: Range = [1.3, 2.3];
/** A shallow puddle radiates little below this. */
const HIGH_PASS_HZ = 700;
/** No drip starts this close to the end, so that the last one decays fully. */
const TAIL_SEC = 0.5;

function addPuddleDrip(target: Mono, random: Random, leak: Leak, time: Seconds): void {
  const impact = { bubbleMm: leak.bubbleRadiusMm, plink: 0, slap: random.between(...IMPACT_GAIN) };
  addDrip(target, random, impact, time);
  for (const { radiusRatio, gain, delaySec } of BUBBLES) {
    if (!random.chance(BUBBLE_PROBABILITY)) continue;
    const bubble = {
      radiusMm: random.logNormal(radiusRatio * leak.bubbleRadiusMm, RADIUS_SPREAD),
      gain: random.between(...gain),
      rise: random.between(...BUBBLE_RISE),
      damping: random.between(...BUBBLE_DAMPING),
    };
    addBubble(target, bubble, time + random.between(...delaySec));
  }
}

/** Renders the drips of one leak. They are almost periodic, at a rate that drifts with the flow. */
export function renderLeak(random: Random, seconds: Seconds, leak: Leak): Stereo {
  const drips = silence(seconds);
  const getFlow = swell(random, seconds, FLOW_DRIFT_HZ, FLOW_DEVIATION_DB);
  let time = random.between(...leak.firstDripSec);
  while (time < seconds - TAIL_SEC) {
    addPuddleDrip(drips, random, leak, time);
    time += random.logNormal(leak.meanIntervalSec, INTERVAL_SPREAD) / getFlow(time);
  }
  return place(filter(drips, highPass(HIGH_PASS_HZ)), leak);
}
