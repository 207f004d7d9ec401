import type { Hertz, Seconds } from '@/types/units';

import { modulate, swell } from '../../kit/curves';
import { filter, lowPass, type Biquad } from '../../kit/filters';
import { diffuseNoise } from '../../kit/noise';
import type { Random } from '../../kit/random';
import { atLevel, eachChannel, mix, type Decibels, type Stereo } from '../../kit/signal';
import { inSpace, type Space } from '../../kit/space';
import { renderCrackle, type Crackle } from './crackle';
import { renderFlame, type Flame } from './flame';
import { createFlowSpectrum } from '../flowNoise';

/** A wood fire. Levels are relative to the flame's. */
export interface Fire {
  flame: Flame;
  /** Cracks that are audible individually. */
  snaps: Crackle;
  /** Sap boiling at the surface, in cracks too dense to resolve. */
  sizzle: Crackle;
  /** Steam leaving the ends of the logs. */
  hiss: { kneeHz: Hertz; levelDb: Decibels };
  /** The fraction of the stereo field that the fire spans. */
  width: number;
  /** The frequency response of the hearth or firebox. */
  enclosure: Biquad[];
  space: Space;
}

/** The random modulation of the crack rate. */
const INTENSITY = { rateHz: 3, depthDb: 2 };
/** The random modulation of the steam's level. */
const SPUTTER = { rateHz: 70, depthDb: 1.5 };
/** Energy near the Nyquist frequency would add inter-sample peaks that the limiter cannot detect. */
const BAND_LIMIT = lowPass(14_000);

function renderHiss(random: Random, seconds: Seconds, { hiss }: Fire): Stereo {
  const spectrum = createFlowSpectrum({ kneeHz: hiss.kneeHz, riseDb: 1, fallDb: 12 });
  const noise = diffuseNoise(random, seconds, spectrum);
  const getSputter = swell(random, seconds, SPUTTER.rateHz, SPUTTER.depthDb);
  return atLevel(
    eachChannel(noise, (channel) => modulate(channel, getSputter)),
    hiss.levelDb,
  );
}

/** Passes a sound from inside the fire through its enclosure and its space. */
export function applyHearth(random: Random, sound: Stereo, { enclosure, space }: Fire): Stereo {
  const filtered = eachChannel(sound, (channel) => filter(channel, BAND_LIMIT, ...enclosure));
  return inSpace(random.fork('space'), filtered, space);
}

/** Renders a steady fire, without the events of `fireEvents.ts`. */
export function renderFire(random: Random, seconds: Seconds, fire: Fire): Stereo {
  const getIntensity = swell(
    random.fork('intensity'),
    seconds,
    INTENSITY.rateHz,
    INTENSITY.depthDb,
  );
  const sound = mix(
    renderFlame(random.fork('flame'), seconds, fire.flame),
    renderCrackle(random.fork('snaps'), seconds, fire.snaps, fire.width, getIntensity),
    renderCrackle(random.fork('sizzle'), seconds, fire.sizzle, fire.width, getIntensity),
    renderHiss(random.fork('hiss'), seconds, fire),
  );
  return applyHearth(random, sound, fire);
}
