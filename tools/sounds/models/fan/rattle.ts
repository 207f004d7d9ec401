import type { Hertz, Seconds } from '@/types/units';

import { drift, ease } from '../../kit/curves';
import { ring } from '../../kit/modes';
import { addPlaced } from '../../kit/place';
import type { Random, Range } from '../../kit/random';
import { atLevel, stereoSilence, type Decibels, type Stereo } from '../../kit/signal';

/** A loose panel or grille that a machine's vibration drives against its frame. */
export interface Rattle {
  /** The vibration's frequency, with at most one impact in each cycle. */
  hz: Hertz;
  modeRangeHz: Range;
  levelDb: Decibels;
}

const MODE_COUNT = 16;
/** Each mode decays by 60 dB in this many cycles. */
const DECAY_CYCLES = 60;
/** How fast the vibration's amplitude drifts across the panel's clearance. */
const CONTACT_RATE_HZ: Hertz = 7;
const POSITION = { direction: 0.25, distanceM: 1 };

export function renderRattle(random: Random, seconds: Seconds, rattle: Rattle): Stereo {
  const sound = stereoSilence(seconds);
  const modesHz = Array.from({ length: MODE_COUNT }, () =>
    random.logBetween(...rattle.modeRangeHz),
  );
  const getAmplitude = drift(random, seconds, CONTACT_RATE_HZ);
  for (let time = 0; time < seconds; time += 1 / rattle.hz) {
    const force = ease(getAmplitude(time) / 2) * random.unit();
    const impact = ring(
      modesHz.map((hz) => ({ hz, decaySec: DECAY_CYCLES / hz, gain: random.normal() })),
    );
    addPlaced(sound, impact, POSITION, time, force);
  }
  return atLevel(sound, rattle.levelDb);
}
