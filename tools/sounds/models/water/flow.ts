import type { Seconds } from '@/types/units';

import type { Curve } from '../../kit/curves';
import { addPlaced } from '../../kit/place';
import type { Random } from '../../kit/random';
import {
  atLevel,
  mix,
  stereoSilence,
  type Decibels,
  type Mono,
  type Stereo,
} from '../../kit/signal';

/** The water's motion at one site, which is a point where its surface breaks. */
export interface Flow {
  durationSec: Seconds;
  /** Acoustic power relative to the nominal flow. */
  getPower: Curve;
  /** Multiplies the size of bubbles and stones. Values above 1 lower their frequencies. */
  getSizeScale: Curve;
}

/** Renders one sound mechanism, such as bubbles or splashes, at one site. */
export type FlowSource = (random: Random, flow: Flow) => Mono;

export interface FlowComponent {
  source: FlowSource;
  /** RMS level, summed over all sites, relative to the other components. */
  levelDb: Decibels;
}

/** Every source is rendered independently at each of these directions. */
const SITE_DIRECTIONS = [-0.9, -0.55, -0.2, 0.2, 0.55, 0.9];
export const SITE_COUNT = SITE_DIRECTIONS.length;
/** Indexed like `SITE_DIRECTIONS`, and interleaved so that neither channel is brighter. */
const SITE_SIZE_SCALES = [0.95, 1.15, 0.78, 1.3, 0.86, 1.05];

function renderSteadySource(random: Random, durationSec: Seconds, source: FlowSource): Stereo {
  const output = stereoSilence(durationSec);
  SITE_DIRECTIONS.forEach((direction, siteIndex) => {
    const flow: Flow = {
      durationSec,
      getPower: () => 1,
      getSizeScale: () => SITE_SIZE_SCALES[siteIndex],
    };
    addPlaced(output, source(random, flow), { direction, distanceM: 1 });
  });
  return output;
}

/** Mixes `components` at constant power. Each key seeds its component's random stream. */
export function renderSteadyFlow(
  random: Random,
  durationSec: Seconds,
  components: Record<string, FlowComponent>,
): Stereo {
  return mix(
    ...Object.entries(components).map(([name, { source, levelDb }]) =>
      atLevel(renderSteadySource(random.fork(name), durationSec, source), levelDb),
    ),
  );
}
