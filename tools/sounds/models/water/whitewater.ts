import type { Hertz } from '@/types/units';

import { drift, modulate, swell, type Curve } from '../../kit/curves';
import { bell, highPass, highShelf, sweep } from '../../kit/filters';
import { shapedNoise, type Spectrum } from '../../kit/noise';
import type { Random } from '../../kit/random';
import { durationOf, type Decibels, type Mono } from '../../kit/signal';
import type { FlowSource } from './flow';

interface WhitewaterOptions {
  /** The resonance of the largest common bubbles or bubble clouds. Below it: 12 dB an octave. */
  lowHz: Hertz;
  /** The spectrum falls 3 dB an octave up to this corner, and 9 dB an octave above it. */
  highHz: Hertz;
  /** The standard deviation of each band's level as eddies turn over. */
  turbulenceDb: Decibels;
}

/** Large eddies turn slowly and shed large bubbles, so low bands are modulated more slowly. */
const EDDY_BANDS = [
  { centerHz: 250, modulationHz: 9 },
  { centerHz: 650, modulationHz: 16 },
  { centerHz: 1700, modulationHz: 28 },
  { centerHz: 5000, modulationHz: 50 },
];
const EDDY_BAND_Q = 1;
const BROADBAND_MODULATION_HZ = 30;
const BROADBAND_DEPTH_RATIO = 0.6;
/** Weaker turbulence makes fewer small bubbles: the treble is attenuated as the power nears 0. */
const TREBLE_SHELF_HZ = 1500;
const MAX_TREBLE_LOSS_DB = 8;

function modulateBands(random: Random, noise: Mono, depthDb: Decibels): Mono {
  return EDDY_BANDS.reduce((signal, { centerHz, modulationHz }) => {
    const getDeviation = drift(random, durationOf(noise), modulationHz);
    return sweep(signal, (time) => bell(centerHz, EDDY_BAND_Q, depthDb * getDeviation(time)));
  }, noise);
}

/** The continuum of bubbles that are too numerous or too distant to resolve. */
export function createWhitewaterSource(options: WhitewaterOptions): FlowSource {
  const { lowHz, highHz, turbulenceDb } = options;
  const getDensityDb: Spectrum = (hz) => -10 * Math.log10(hz * (1 + (hz / highHz) ** 2));
  const broadbandDb = BROADBAND_DEPTH_RATIO * turbulenceDb;

  return (random, { durationSec, getPower, getSizeScale }) => {
    const getAmplitude: Curve = (time) => Math.sqrt(getPower(time));
    const getModulation = swell(random, durationSec, BROADBAND_MODULATION_HZ, broadbandDb);
    const noise = shapedNoise(random, durationSec, getDensityDb);
    const bandLimited = sweep(noise, (time) => highPass(lowHz / getSizeScale(time)));
    const turbulent = modulateBands(random, bandLimited, turbulenceDb);
    const tilted = sweep(turbulent, (time) =>
      highShelf(TREBLE_SHELF_HZ, MAX_TREBLE_LOSS_DB * (Math.sqrt(getAmplitude(time)) - 1)),
    );
    return modulate(tilted, (time) => getAmplitude(time) * getModulation(time));
  };
}
