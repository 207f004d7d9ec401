import { ease, lerp } from '../../kit/curves';
import { add, silence } from '../../kit/signal';
import { applyResonances, renderPulseTrain, type Resonance } from './pulseTrain';
import type { Species } from './species';

/** The wing is heavily damped, so each tooth of the file produces a separate click. */
const WING: Resonance[] = [
  { hz: 2900, q: 9, levelDb: -7 },
  { hz: 3800, q: 10, levelDb: 0 },
  { hz: 4800, q: 9, levelDb: -4 },
  { hz: 7800, q: 4, levelDb: -16 },
];

/** Pterophylla camellifolia: two to four rasps, of which the last is the longest. */
export const KATYDID: Species = {
  createIndividual: (traits) => {
    const bodySize = traits.logNormal(1, 0.06);
    const periodSec = traits.between(0.125, 0.155);
    const toothRateHz = traits.between(220, 300);
    const meanRaspCount = traits.between(2.4, 3.3);
    return (random) => {
      const raspCount = Math.round(meanRaspCount + random.between(-0.5, 0.5));
      const pulses = silence((raspCount + 1) * periodSec);
      for (let index = 0; index < raspCount; index++) {
        const rasp = renderPulseTrain(random, {
          seconds: periodSec * (index === raspCount - 1 ? 0.68 : 0.52),
          getRateHz: (progress) => toothRateHz * lerp(1.2, 0.75, progress),
          getGain: (progress) => ease(0.2 + 1.4 * progress) * ease(7 * (1 - progress)),
          jitter: 0.07,
        });
        add(pulses, rasp, periodSec * random.between(index, index + 0.05));
      }
      return applyResonances(pulses, WING, () => 1 / bodySize);
    };
  },
};
