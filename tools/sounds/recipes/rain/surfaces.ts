import { bell } from '../../kit/filters';
import { createGroundSurface } from '../../models/rain/ground';
import { createSheetSurface } from '../../models/rain/sheet';

export const GRASS = createGroundSurface({
  fundamentalHz: [900, 5000],
  decayCycles: [3, 9],
  clickGain: 0.9,
  spray: { gain: 0.1, meanFlightSec: 0.005 },
});

export const SOIL = createGroundSurface({
  fundamentalHz: [400, 2400],
  decayCycles: [2, 6],
  clickGain: 1,
  spray: { gain: 0.12, meanFlightSec: 0.008 },
});

export const PAVEMENT = createGroundSurface({
  fundamentalHz: [600, 4500],
  decayCycles: [2, 6],
  clickGain: 1,
  spray: { gain: 0.16, meanFlightSec: 0.01 },
});

export const PUDDLE = createGroundSurface({
  fundamentalHz: [600, 3500],
  decayCycles: [2, 5],
  clickGain: 1,
  spray: { gain: 0.14, meanFlightSec: 0.014 },
  puddles: { bubbleProbability: 0.35, bubbleRadiusMm: [0.35, 2], gain: 0.35 },
});

export const RUNOFF = createGroundSurface({
  fundamentalHz: [350, 1800],
  decayCycles: [2, 5],
  clickGain: 0.9,
  spray: { gain: 0.12, meanFlightSec: 0.016 },
  puddles: { bubbleProbability: 0.6, bubbleRadiusMm: [0.6, 4], gain: 0.4 },
});

export const LEAVES = createGroundSurface({
  fundamentalHz: [380, 2000],
  decayCycles: [3, 9],
  clickGain: 0.6,
  spray: { gain: 0.05, meanFlightSec: 0.008 },
});

export const STEEL_ROOF = createSheetSurface({
  panelCount: 30,
  modesPerPanel: 60,
  modeHz: [150, 8000],
  decaySec: 0.15,
  radiationExponent: 0.35,
  clickGain: 16,
  cutoffHz: [200, 1400],
  resonances: [bell(520, 2.5, 2), bell(1050, 4, 3), bell(2200, 1.5, -2), bell(3900, 4, 2)],
  spray: { gain: 0.1, meanFlightSec: 0.012 },
});

/** The overhang has no fixings along its edge to damp it, so its modes ring longer. */
export const STEEL_OVERHANG = createSheetSurface({
  panelCount: 4,
  modesPerPanel: 32,
  modeHz: [400, 7000],
  decaySec: 0.32,
  radiationExponent: 0.6,
  clickGain: 22,
  cutoffHz: [300, 1500],
  spray: { gain: 0.1, meanFlightSec: 0.014 },
});

export const WINDOW_PANE = createSheetSurface({
  panelCount: 4,
  modesPerPanel: 60,
  modeHz: [300, 9000],
  decaySec: 0.02,
  radiationExponent: 0.7,
  clickGain: 10,
  cutoffHz: [700, 4500],
  // The coincidence frequency of 4 mm glass, where it radiates best.
  resonances: [bell(3100, 3, 3)],
  spray: { gain: 0.12, meanFlightSec: 0.007 },
});

export const WINDOW_SILL = createGroundSurface({
  fundamentalHz: [900, 4000],
  decayCycles: [6, 18],
  clickGain: 0.4,
  spray: { gain: 0.04, meanFlightSec: 0.01 },
});

export const CANVAS = createSheetSurface({
  panelCount: 12,
  modesPerPanel: 24,
  modeHz: [150, 4000],
  decaySec: 0.012,
  radiationExponent: 0.45,
  clickGain: 6,
  cutoffHz: [340, 1200],
  spray: { gain: 0.05, meanFlightSec: 0.012 },
});
