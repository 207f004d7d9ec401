import type { Hertz, Seconds } from '@/types/units';

import { modulate, swell } from '../../kit/curves';
import { bell, sweep } from '../../kit/filters';
import { diffuseNoise } from '../../kit/noise';
import type { Random } from '../../kit/random';
import { atLevel, eachChannel, type Decibels, type Stereo } from '../../kit/signal';
import { createFlowSpectrum } from '../flowNoise';

/** Air that a flue draws through a stove's vent. */
export interface Draught {
  /** The vortex-shedding frequency of the vent's slots at the mean airspeed. */
  sheddingHz: Hertz;
  levelDb: Decibels;
}

/** The random modulation of the airspeed. */
const AIRSPEED = { rateHz: 2.5, depthDb: 0.5 };
/** The sound pressure of flow past an edge grows with the cube of its speed. */
const PRESSURE_EXPONENT = 3;
const SHEDDING = { q: 7, gainDb: 7 };
const CHANNEL_CORRELATION = 0.6;

export function renderDraught(
  random: Random,
  seconds: Seconds,
  { sheddingHz, levelDb }: Draught,
): Stereo {
  const getSpeed = swell(random, seconds, AIRSPEED.rateHz, AIRSPEED.depthDb);
  const spectrum = createFlowSpectrum({ kneeHz: sheddingHz, riseDb: 8, fallDb: 13 });
  const sound = eachChannel(
    diffuseNoise(random, seconds, spectrum, CHANNEL_CORRELATION),
    (channel) => {
      const resonant = sweep(channel, (time) =>
        bell(sheddingHz * getSpeed(time), SHEDDING.q, SHEDDING.gainDb),
      );
      return modulate(resonant, (time) => getSpeed(time) ** PRESSURE_EXPONENT);
    },
  );
  return atLevel(sound, levelDb);
}
