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
  panelCount: 10,
  modesPerPanel: 60,
  modeHz: [220, 9000],
  decaySec: 0.14,
  radiationExponent: 0.6,
  clickGain: 14,
  cutoffHz: [300, 2500],
  spray: { gain: 0.16, meanFlightSec: 0.012 },
});

export const WINDOW_PANE = createSheetSurface({
  panelCount: 6,
  modesPerPanel: 30,
  modeHz: [300, 9000],
  decaySec: 0.025,
  radiationExponent: 0.7,
  clickGain: 5,
  cutoffHz: [1200, 5500],
  spray: { gain: 0.08, meanFlightSec: 0.01 },
});

export const CANVAS = createSheetSurface({
  panelCount: 12,
  modesPerPanel: 24,
  modeHz: [150, 5000],
  decaySec: 0.012,
  radiationExponent: 0.6,
  clickGain: 6,
  cutoffHz: [400, 1500],
  spray: { gain: 0.09, meanFlightSec: 0.012 },
});
