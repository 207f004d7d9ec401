import { drift, ease, lerp } from '../../kit/curves';
import { TAU } from '../../kit/signal';
import {
  applyResonances,
  renderPulseTrain,
  type ProgressCurve,
  type Resonance,
} from './pulseTrain';
import type { Species } from './species';

/** The air sac of the abdomen, excited each time that a tymbal rib buckles. */
const ABDOMEN: Resonance[] = [
  { hz: 2300, q: 6, levelDb: -17 },
  { hz: 4400, q: 9, levelDb: 0 },
  { hz: 5700, q: 7, levelDb: -8 },
  { hz: 8800, q: 5, levelDb: -21 },
];

/** Cicada orni: one short burst, of the several that it produces each second. */
export const ASH_CICADA: Species = {
  createIndividual: (traits) => {
    const bodySize = traits.logNormal(1, 0.05);
    const ribRateHz = traits.between(380, 460);
    const burstSec = traits.between(0.07, 0.1);
    return (random) => {
      const pulses = renderPulseTrain(random, {
        seconds: random.logNormal(burstSec, 0.08),
        getRateHz: () => ribRateHz,
        getGain: (progress) => ease(4 * progress) * ease(4 * (1 - progress)),
        jitter: 0.06,
      });
      return applyResonances(pulses, ABDOMEN, (progress) => lerp(0.97, 1.03, progress) / bodySize);
    };
  },
};

/** Lyristes plebejus: a long buzz that builds, pulses with the abdomen's movement, and decays. */
export const COMMON_CICADA: Species = {
  createIndividual: (traits) => {
    const bodySize = traits.logNormal(1, 0.06);
    const ribRateHz = traits.between(210, 270);
    const tremoloHz = traits.between(4.5, 7);
    return (random) => {
      const seconds = random.between(5.2, 6.2);
      const getPhaseDrift = drift(random, 1, seconds);
      const getEnvelope: ProgressCurve = (progress) =>
        ease(progress / 0.5) * ease((1 - progress) / 0.4);
      const getTremolo: ProgressCurve = (progress) =>
        getEnvelope(progress) *
        Math.sin(TAU * tremoloHz * seconds * progress + getPhaseDrift(progress));
      const pulses = renderPulseTrain(random, {
        seconds,
        getRateHz: (progress) => ribRateHz * lerp(0.7, 1, getEnvelope(progress)),
        getGain: (progress) => getEnvelope(progress) * (1 + 0.8 * getTremolo(progress)),
        jitter: 0.03,
      });
      return applyResonances(
        pulses,
        ABDOMEN,
        (progress) => (1 + 0.025 * getTremolo(progress)) / bodySize,
      );
    };
  },
};
