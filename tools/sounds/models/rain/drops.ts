import type { Gain, Hertz, Seconds } from '@/types/units';

import type { Millimeters } from '../../kit/bubble';
import { lerp, type Curve } from '../../kit/curves';
import { poissonTimes } from '../../kit/events';
import { filter, lowPass } from '../../kit/filters';
import { addPlaced, type Position } from '../../kit/place';
import type { Random, Range } from '../../kit/random';
import {
  atLevel,
  eachChannel,
  stereoSilence,
  type Decibels,
  type Mono,
  type Stereo,
} from '../../kit/signal';
import { getImpactForce, type Surface } from './raindrop';

/** The drops that land on one surface, near enough to be resolved individually. */
export interface DropPopulation {
  surface: Surface;
  dropsPerSec: number;
  diameterMm: Range;
  /** Drops become rarer by a factor of e with each such step in diameter. */
  diameterScaleMm: Millimeters;
  distanceM: Range;
  levelDb: Decibels;
  /** The low-pass cutoff of a window or a wall between the drops and the listener. */
  barrierCutoffHz?: Hertz;
}

interface Drop {
  time: Seconds;
  /** Where its diameter lies in the population's range, from 0 to 1. */
  sizeFraction: number;
  position: Position;
  /** At the listener, after spreading loss. */
  amplitude: Gain;
}

/** Drops share this many rendered impacts, evenly spaced in diameter. */
const IMPACT_COUNT = 900;
/** The film of water on every surface limits how fast an impact can rise. */
const IMPACT_BANDWIDTH_HZ = 11_000;
const STEREO_WIDTH = 0.9;
const CEILING_DROPS_PER_SEC = 1;
const TAIL_THRESHOLD: Gain = 0.001;

function trimTail(impact: Mono): Mono {
  return impact.subarray(
    0,
    impact.findLastIndex((sample) => Math.abs(sample) > TAIL_THRESHOLD) + 1,
  );
}

function createDrop(random: Random, time: Seconds, population: DropPopulation): Drop {
  const [minMm, maxMm] = population.diameterMm;
  const [minM, maxM] = population.distanceM;
  // The Marshall-Palmer distribution is exponential, so wrapping it equals truncating it.
  const sizeFraction = random.exponential(population.diameterScaleMm / (maxMm - minMm)) % 1;
  // Uniform over the area around the listener.
  const distanceM = Math.sqrt(random.between(minM ** 2, maxM ** 2));
  return {
    time,
    sizeFraction,
    position: { direction: random.between(-STEREO_WIDTH, STEREO_WIDTH), distanceM },
    amplitude: getImpactForce(lerp(minMm, maxMm, sizeFraction)) / distanceM,
  };
}

/** A rare drop that is both large and near would mark the loop, so amplitudes are capped here. */
function getAmplitudeCeiling(drops: Drop[], seconds: Seconds): Gain {
  const descending = drops.map((drop) => drop.amplitude).sort((a, b) => b - a);
  return Math.min(...descending.slice(0, Math.ceil(CEILING_DROPS_PER_SEC * seconds)));
}

/** Renders a population whose rate is `dropsPerSec` multiplied by `getIntensity`. */
export function renderDrops(
  random: Random,
  seconds: Seconds,
  population: DropPopulation,
  getIntensity: Curve,
): Stereo {
  const renderImpact = population.surface(random.fork('surface'));
  const impacts = Array.from({ length: IMPACT_COUNT }, (_, index) =>
    trimTail(renderImpact(lerp(...population.diameterMm, index / IMPACT_COUNT))),
  );
  const times = poissonTimes(
    random,
    seconds,
    (time) => population.dropsPerSec * getIntensity(time),
  );
  const drops = times.map((time) => createDrop(random, time, population));
  const ceiling = getAmplitudeCeiling(drops, seconds);

  const output = stereoSilence(seconds);
  for (const { time, sizeFraction, position, amplitude } of drops) {
    const gainAtOneMeter = Math.min(amplitude, ceiling) * position.distanceM;
    addPlaced(
      output,
      impacts[Math.floor(IMPACT_COUNT * sizeFraction)],
      position,
      time,
      gainAtOneMeter,
    );
  }
  const bandwidth = lowPass(population.barrierCutoffHz ?? IMPACT_BANDWIDTH_HZ);
  const filtered = eachChannel(output, (channel) => filter(channel, bandwidth));
  return atLevel(filtered, population.levelDb);
}
