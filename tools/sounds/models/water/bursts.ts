import type { Gain, Seconds } from '@/types/units';

import { swell, type Curve } from '../../kit/curves';
import { poissonTimes } from '../../kit/events';
import type { Random, Range } from '../../kit/random';
import { fromDb, silence, type Decibels, type Mono } from '../../kit/signal';
import { SITE_COUNT, type FlowSource } from './flow';

/** A Poisson cluster process: each burst emits several grains (bubbles, drops or collisions). */
export interface BurstOptions {
  /** The rate at nominal power, summed over all sites. */
  burstsPerSec: number;
  meanGrainCount: number;
  /** The mean delay from a burst's start to each of its grains. */
  meanDelaySec: Seconds;
  /** The level of the loudest possible burst above the quietest. */
  rangeDb: Decibels;
}

interface Grain {
  startSec: Seconds;
  gain: Gain;
  /** Shared by all grains of one burst. */
  sizeScale: number;
}

type AddGrain = (target: Mono, random: Random, grain: Grain) => void;

const RATE_MODULATION_HZ = 3;
const RATE_MODULATION_DB = 3;
const BURST_SIZE_SPREAD = 0.2;
const GRAIN_GAIN: Range = [0.15, 1];
/** For sources distributed uniformly over a plane, amplitude density falls as this power. */
const AMPLITUDE_EXPONENT = 3;

/** Schedules `addGrain` in bursts. Rate and mean-square gain each scale as the root of the power. */
export function createBurstSource(options: BurstOptions, addGrain: AddGrain): FlowSource {
  const { burstsPerSec, meanGrainCount, meanDelaySec, rangeDb } = options;
  const siteRate = burstsPerSec / SITE_COUNT;

  return (random, { durationSec, getPower, getSizeScale }) => {
    const output = silence(durationSec);
    const getModulation = swell(random, durationSec, RATE_MODULATION_HZ, RATE_MODULATION_DB);
    const getRate: Curve = (time) => siteRate * getModulation(time) * Math.sqrt(getPower(time));

    for (const time of poissonTimes(random, durationSec, getRate)) {
      const burstGain =
        random.powerLaw(1, fromDb(rangeDb), AMPLITUDE_EXPONENT) * getPower(time) ** 0.25;
      const sizeScale = random.logNormal(getSizeScale(time), BURST_SIZE_SPREAD);
      const grainCount = random.integer(1, 2 * meanGrainCount - 1);
      for (let index = 0; index < grainCount; index++) {
        addGrain(output, random, {
          startSec: time + random.exponential(meanDelaySec),
          gain: burstGain * random.logBetween(...GRAIN_GAIN),
          sizeScale,
        });
      }
    }
    return output;
  };
}
