import type { Gain, Seconds } from '@/types/units';

import type { Millimeters } from '../../kit/bubble';
import { lerp } from '../../kit/curves';
import { filter, highPass, type Biquad } from '../../kit/filters';
import { ring, type Mode } from '../../kit/modes';
import type { Random, Range } from '../../kit/random';
import type { Mono } from '../../kit/signal';
import { addSpray, applyContactFilter, type Spray, type Surface } from './raindrop';

/** Steel, glass or fabric in a frame: every drop on a panel excites the same modes. */
interface Sheet {
  /** The spans between fixings, each with its own modes. */
  panelCount: number;
  modesPerPanel: number;
  modeHz: Range;
  /** The time in which a mode at 1 kHz decays by 60 dB. */
  decaySec: Seconds;
  /** Radiated amplitude is proportional to frequency raised to this power. */
  radiationExponent: number;
  /** Direct radiation from the impact point, relative to that of the modes. */
  clickGain: Gain;
  /** The lowest frequency that an impact excites: low in mid-panel, high beside a fixing. */
  cutoffHz: Range;
  /** Resonances common to every panel, such as those of evenly spaced ribs. */
  resonances?: Biquad[];
  spray: Spray;
}

const DECAY_EXPONENT = -0.45;
/** Fixings and the film of water damp some modes more than others. */
const DECAY_FACTOR: Range = [0.5, 1.6];
const CUTOFF_Q = 1.1;

function createPanelModes(random: Random, sheet: Sheet): Mode[] {
  const { modesPerPanel, decaySec, radiationExponent } = sheet;
  // Cube-root spacing omits the high modes that lie too close together to be resolved.
  const [minRoot, maxRoot] = sheet.modeHz.map(Math.cbrt);
  return Array.from({ length: modesPerPanel }, (_, index) => {
    const hz = lerp(minRoot, maxRoot, (index + random.unit()) / modesPerPanel) ** 3;
    return {
      hz,
      decaySec: decaySec * (hz / 1000) ** DECAY_EXPONENT * random.logBetween(...DECAY_FACTOR),
      gain: (hz / 1000) ** radiationExponent / Math.sqrt(modesPerPanel),
    };
  });
}

/** A rectangular panel's mode shape at a random impact point. */
function sampleModeShape(random: Random): number {
  return Math.cos(Math.PI * random.unit()) * Math.cos(Math.PI * random.unit());
}

function renderVibration(
  random: Random,
  sheet: Sheet,
  panel: Mode[],
  diameterMm: Millimeters,
): Mono {
  const { clickGain, cutoffHz, resonances = [] } = sheet;
  const response = ring(
    panel.map((mode) => ({ ...mode, gain: mode.gain * sampleModeShape(random) })),
  );
  response[0] += clickGain;
  const cutoff = highPass(random.logBetween(...cutoffHz), CUTOFF_Q);
  return filter(applyContactFilter(random, response, diameterMm), cutoff, ...resonances);
}

export function createSheetSurface(sheet: Sheet): Surface {
  return (random) => {
    const panels = Array.from({ length: sheet.panelCount }, () => createPanelModes(random, sheet));
    return (diameterMm) => {
      const impact = renderVibration(random, sheet, random.pick(panels), diameterMm);
      addSpray(impact, random, diameterMm, sheet.spray);
      return impact;
    };
  };
}
