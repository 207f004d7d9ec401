import type { Seconds } from '@/types/units';

import { ease, lerp } from '../../kit/curves';
import { applyResonances, renderPulseTrain, type Resonance } from './pulseTrain';
import { createNote, transformNotes } from './notes';
import { mixSequence } from './sequence';
import type { Species } from './species';
import { renderNotes, type Voice } from './voice';

type Ramp = readonly [start: number, end: number];

/** One exhalation, which the larynx divides into pulses. */
interface Croak {
  startSec: Seconds;
  seconds: Seconds;
  pulseRateHz: Ramp;
  /** The vocal sac's resonances rise as it inflates. */
  pitchScale: Ramp;
}

function createCroakingFrog(vocalSac: Resonance[], croaks: Croak[]): Species {
  return {
    createIndividual: (traits) => {
      const bodySize = traits.logNormal(1, 0.07);
      const timeScale = traits.between(0.88, 1.15);
      return (random) =>
        mixSequence(
          croaks.map(({ startSec, seconds, pulseRateHz, pitchScale }) => {
            const pulses = renderPulseTrain(random, {
              seconds: random.logNormal(seconds * timeScale, 0.08),
              getRateHz: (progress) => lerp(...pulseRateHz, progress) / timeScale,
              getGain: (progress) => ease(0.25 + 1.4 * progress) * ease(8 * (1 - progress)),
              jitter: 0.02,
            });
            const signal = applyResonances(
              pulses,
              vocalSac,
              (progress) => lerp(...pitchScale, progress) / bodySize,
            );
            return { signal, startSec: startSec * timeScale };
          }),
        );
    },
  };
}

/** Pseudacris regilla: a two-part croak, of which the second part is short and rising. */
export const TREE_FROG = createCroakingFrog(
  [
    { hz: 1100, q: 12, levelDb: -7 },
    { hz: 2200, q: 20, levelDb: 0 },
    { hz: 3300, q: 16, levelDb: -17 },
  ],
  [
    { startSec: 0, seconds: 0.17, pulseRateHz: [78, 88], pitchScale: [0.92, 1] },
    { startSec: 0.23, seconds: 0.08, pulseRateHz: [90, 105], pitchScale: [0.97, 1.1] },
  ],
);

/** Lithobates pipiens: one long croak with a low pulse rate. */
export const LEOPARD_FROG = createCroakingFrog(
  [
    { hz: 760, q: 14, levelDb: -3 },
    { hz: 1080, q: 12, levelDb: -8 },
    { hz: 1850, q: 24, levelDb: 0 },
    { hz: 2600, q: 14, levelDb: -13 },
  ],
  [{ startSec: 0, seconds: 0.6, pulseRateHz: [26, 31], pitchScale: [0.9, 1.05] }],
);

const PEEPER_VOICE: Voice = {
  harmonicsDb: [0, -30, -38],
  jitter: 0.003,
  breathDb: -34,
  attack: 0.5,
  release: 0.2,
  pitchSag: 0.02,
};

/** Pseudacris crucifer: one rising whistle. */
export const SPRING_PEEPER: Species = {
  createIndividual: (traits) => {
    const peep = transformNotes([createNote(0.13, [0.88, 0.97, 1, 1.04], 0)], {
      pitchScale: traits.between(2750, 3150),
      timeScale: traits.between(0.85, 1.2),
    });
    return (random) => renderNotes(random, PEEPER_VOICE, peep);
  },
};
