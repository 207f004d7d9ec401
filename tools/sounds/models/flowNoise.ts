import type { Hertz } from '@/types/units';

import type { Spectrum } from '../kit/noise';
import type { Decibels } from '../kit/signal';

/** The spectrum of turbulent flow: two slopes, in dB per octave, joined by a rounded knee. */
export interface FlowNoise {
  kneeHz: Hertz;
  riseDb: Decibels;
  fallDb: Decibels;
}

export function createFlowSpectrum({ kneeHz, riseDb, fallDb }: FlowNoise): Spectrum {
  return (hz) => {
    const octaves = Math.log2(hz / kneeHz);
    return ((riseDb - fallDb) * octaves - (riseDb + fallDb) * Math.hypot(1, octaves)) / 2;
  };
}
