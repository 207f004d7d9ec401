import type { Seconds } from '@/types/units';

import { lerp, modulate, type Curve, type Points } from '../../kit/curves';
import { diffuseNoise, spectrumThrough } from '../../kit/noise';
import { panGains } from '../../kit/place';
import type { Random } from '../../kit/random';
import { atLevel, eachChannel, mix, type Decibels, type Stereo } from '../../kit/signal';
import { inSpace, type Space } from '../../kit/space';
import { gustShape, gustySpeed, type Turbulence } from '../gusts';
import { renderDrops, type DropPopulation } from './drops';

/** The far drops, which are so many that they sum to noise. */
interface Wash {
  spectrum: Points;
  levelDb: Decibels;
}

/** Rain at one location. */
export interface RainScene {
  populations: DropPopulation[];
  wash?: Wash;
  /** Modulates the rate of the near drops. */
  turbulence: Turbulence;
  space: Space;
}

/** The wash averages over many eddies, so its amplitude follows the local ones only weakly. */
const WASH_TURBULENCE_EXPONENT = 0.2;
const SURGE_PAN_WIDTH = 0.6;

/** Renders a scene. `getIntensity` multiplies the number of drops, near and far. */
export function renderRain(
  random: Random,
  seconds: Seconds,
  { populations, wash, turbulence, space }: RainScene,
  getIntensity: Curve = () => 1,
): Stereo {
  const getEddyFactor = gustySpeed(random.fork('eddies'), seconds, turbulence);
  const layers = populations.map((population, index) =>
    renderDrops(
      random.fork(index),
      seconds,
      population,
      (time) => getIntensity(time) * getEddyFactor(time),
    ),
  );
  const nearField = inSpace(random.fork('space'), mix(...layers), space);
  if (!wash) return nearField;

  const noise = diffuseNoise(random.fork('wash'), seconds, spectrumThrough(wash.spectrum));
  const farField = eachChannel(noise, (channel) =>
    modulate(
      channel,
      (time) => Math.sqrt(getIntensity(time)) * getEddyFactor(time) ** WASH_TURBULENCE_EXPONENT,
    ),
  );
  return mix(nearField, atLevel(farField, wash.levelDb));
}

/** Renders the extra rain that one gust carries from one side of the listener to the other. */
export function renderSurge(random: Random, seconds: Seconds, scene: RainScene): Stereo {
  const getEnvelope = gustShape(random, seconds);
  const startDirection = SURGE_PAN_WIDTH * random.pick([-1, 1]);
  const surge = renderRain(random, seconds, scene, (time) => getEnvelope(time) ** 1.5);
  return eachChannel(surge, (channel, side) =>
    modulate(
      channel,
      (time) => panGains(lerp(startDirection, -startDirection, time / seconds))[side],
    ),
  );
}
