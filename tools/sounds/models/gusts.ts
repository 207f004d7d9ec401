import type { Seconds } from '@/types/units';

import { drift, ease, type Curve } from '../kit/curves';
import type { Random } from '../kit/random';

/** How unevenly the air moves. */
export interface Turbulence {
  /** The time that the largest eddies take to pass. */
  eddySec: Seconds;
  /** The speed's deviation, as a share of its mean. */
  intensity: number;
}

const SMALLEST_EDDY_SEC = 0.1;
/** Kolmogorov's law: an eddy's speed goes as the cube root of its size. */
const CASCADE_EXPONENT = 1 / 3;

/** Wind speed as a multiple of its mean, from eddies that break into ever smaller ones. */
export function gustySpeed(random: Random, seconds: Seconds, turbulence: Turbulence): Curve {
  const { eddySec, intensity } = turbulence;
  const octaves = Math.ceil(Math.log2(eddySec / SMALLEST_EDDY_SEC));
  const eddies = Array.from({ length: octaves }, (_, octave) => ({
    speed: 2 ** (-octave * CASCADE_EXPONENT),
    wander: drift(random, seconds, 2 ** octave / eddySec),
  }));
  const depth = intensity / Math.hypot(...eddies.map(({ speed }) => speed));
  return (time) =>
    Math.exp(depth * eddies.reduce((sum, { speed, wander }) => sum + speed * wander(time), 0));
}

/** One gust, from 0 up to 1 and back. It arrives faster than it dies away. */
export function gustShape(random: Random, seconds: Seconds): Curve {
  const peakSec = seconds * random.between(0.32, 0.48);
  return (time) => ease(Math.min(time / peakSec, (seconds - time) / (seconds - peakSec)));
}
