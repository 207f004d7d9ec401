import type { Seconds } from '@/types/units';

import type { Millimeters } from '../../kit/bubble';
import { swell } from '../../kit/curves';
import { addPlaced, type Position } from '../../kit/place';
import type { Random } from '../../kit/random';
import { silence, stereoSilence, type Mono, type Stereo } from '../../kit/signal';
import { inSpace, type Space } from '../../kit/space';
import { addDrip } from '../drip';

/** A point on a gutter where water collects and drips into the puddle below. */
export interface Leak extends Position {
  meanIntervalSec: Seconds;
  /** One leak sheds drops of one size, so its bubbles cluster around this radius. */
  bubbleRadiusMm: Millimeters;
}

const FLOW_DRIFT_HZ = 0.6;
const FLOW_DEVIATION_DB = 3;
const INTERVAL_SPREAD = 0.2;
const RADIUS_SPREAD = 0.2;
const GAIN_SPREAD = 0.3;
/** Ripples from earlier drips prevent the other craters from entraining a bubble. */
const BUBBLE_PROBABILITY = 0.55;
const DRIP_TAIL_SEC = 0.4;
const HOUSE_WALL: Space = {
  decaySec: 0.45,
  trebleDecaySec: 0.3,
  firstEchoSec: 0.005,
  echoesPerSec: 2500,
  wetDb: -10,
};

function renderLeak(random: Random, seconds: Seconds, leak: Leak): Mono {
  const output = silence(seconds);
  const flow = swell(random, seconds, FLOW_DRIFT_HZ, FLOW_DEVIATION_DB);
  let time = 0;
  while (time < seconds - DRIP_TAIL_SEC) {
    const drip = {
      bubbleMm: random.logNormal(leak.bubbleRadiusMm, RADIUS_SPREAD),
      plink: random.chance(BUBBLE_PROBABILITY) ? random.logNormal(1, GAIN_SPREAD) : 0,
      slap: random.logNormal(1.6, GAIN_SPREAD),
    };
    addDrip(output, random, drip, time);
    time += random.logNormal(leak.meanIntervalSec, INTERVAL_SPREAD) / flow(time);
  }
  return output;
}

/** Renders leaks that drip at independent rates. The first of `leaks` starts at once. */
export function renderGutterDrips(random: Random, seconds: Seconds, leaks: Leak[]): Stereo {
  const output = stereoSilence(seconds);
  leaks.forEach((leak, index) => {
    const startSec = 0.01 + index * random.between(0, leak.meanIntervalSec);
    addPlaced(output, renderLeak(random.fork(index), seconds - startSec, leak), leak, startSec);
  });
  return inSpace(random.fork('space'), output, HOUSE_WALL);
}
