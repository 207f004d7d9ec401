import { SAMPLE_RATE, type Hertz } from '@/types/units';

import { fadeEnds, type Curve } from '../../kit/curves';
import { fromBins, toBins } from '../../kit/fourier';
import { add, durationOf, fromDb, silence, type Decibels, type Mono } from '../../kit/signal';

const BLOCK_FRAMES = 2048;
const HOP_SEC = BLOCK_FRAMES / 2 / SAMPLE_RATE;

// Nitrogen's absorption levels off above its relaxation frequency, while oxygen's keeps rising.
const NITROGEN_DB_PER_KM = 1.8;
const NITROGEN_RELAXATION_HZ = 450;
const OXYGEN_DB_PER_KM_AT_1_KHZ = 2;

function getAbsorptionPerKm(hz: Hertz): Decibels {
  const nitrogenDb = NITROGEN_DB_PER_KM / (1 + (NITROGEN_RELAXATION_HZ / hz) ** 2);
  return nitrogenDb + OXYGEN_DB_PER_KM_AT_1_KHZ * (hz / 1000) ** 2;
}

/**
 * Attenuates each block of `source` by the air along its own path. Over kilometers the roll-off is
 * far steeper than the two-pole filter in `throughAir`.
 */
export function applyAirAbsorption(source: Mono, getPathLengthM: Curve): Mono {
  const output = silence(durationOf(source));
  for (let centerSec = 0; centerSec < durationOf(source) + HOP_SEC; centerSec += HOP_SEC) {
    const block = silence(2 * HOP_SEC);
    add(block, source, HOP_SEC - centerSec);
    const bins = toBins(fadeEnds(block, HOP_SEC, HOP_SEC), BLOCK_FRAMES);
    const pathKm = getPathLengthM(centerSec) / 1000;
    for (let bin = 0; bin <= BLOCK_FRAMES / 2; bin++) {
      const gain = fromDb(-pathKm * getAbsorptionPerKm((bin * SAMPLE_RATE) / BLOCK_FRAMES));
      bins[2 * bin] *= gain;
      bins[2 * bin + 1] *= gain;
    }
    add(output, fromBins(bins), centerSec - HOP_SEC);
  }
  return output;
}
