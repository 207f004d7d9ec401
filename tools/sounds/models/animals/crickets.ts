import type { Gain, Hertz, Seconds } from '@/types/units';

import { drift, ease, lerp, modulate } from '../../kit/curves';
import { oscillate } from '../../kit/oscillator';
import type { Random, Range } from '../../kit/random';
import { add, silence, type Mono } from '../../kit/signal';
import type { Species } from './species';

interface CricketSong {
  /** The resonance of the wing's harp. The scraper passes one tooth of the file per cycle. */
  harpHz: Range;
  strokesPerSec: Range;
  strokesPerChirp: Range;
  firstStrokeGain: Gain;
}

const HARMONICS_DB = [0, -32, -36];
/** The wings sound only while they close. */
const DUTY_CYCLE = 0.68;
/** The scraper slows along the file, so the pitch falls by this fraction during a stroke. */
const PITCH_SAG = 0.06;
const JITTER_HZ = 700;
const JITTER = 0.008;
const ATTACK_STROKES = 2.5;
const STROKE_VARIANT_COUNT = 12;

function renderWingStroke(random: Random, seconds: Seconds, hz: Hertz): Mono {
  const getJitter = drift(random, seconds, JITTER_HZ);
  const tone = oscillate(
    seconds,
    (time) => hz * (1 - PITCH_SAG * (time / seconds) ** 2 + JITTER * getJitter(time)),
    HARMONICS_DB,
  );
  return modulate(tone, (time) => ease((6 * time) / seconds) * ease(4 * (1 - time / seconds)));
}

function createCricket(song: CricketSong): Species {
  return {
    createIndividual: (traits) => {
      const hz = traits.between(...song.harpHz);
      const periodSec = 1 / traits.between(...song.strokesPerSec);
      const meanStrokeCount = traits.between(...song.strokesPerChirp);
      const strokes = Array.from({ length: STROKE_VARIANT_COUNT }, () =>
        renderWingStroke(traits, traits.logNormal(DUTY_CYCLE * periodSec, 0.06), hz),
      );
      return (random) => {
        const strokeCount = Math.round(random.normal(meanStrokeCount, 0.35));
        const chirp = silence((strokeCount + 1) * periodSec);
        for (let index = 0; index < strokeCount; index++) {
          const gain = lerp(song.firstStrokeGain, 1, ease(index / ATTACK_STROKES));
          const startSec = periodSec * random.between(index, index + 0.06);
          add(chirp, random.pick(strokes), startSec, random.logNormal(gain, 0.08));
        }
        return chirp;
      };
    },
  };
}

/** Gryllus: short, high chirps. */
export const FIELD_CRICKET = createCricket({
  harpHz: [3950, 4750],
  strokesPerSec: [34, 52],
  strokesPerChirp: [3.8, 6],
  firstStrokeGain: 0.45,
});

/** Oecanthus fultoni: longer, lower chirps. */
export const TREE_CRICKET = createCricket({
  harpHz: [2550, 2950],
  strokesPerSec: [44, 52],
  strokesPerChirp: [7, 11],
  firstStrokeGain: 0.6,
});

/** Gryllus rubens: trills of about two seconds. */
export const TRILLING_CRICKET = createCricket({
  harpHz: [4400, 5300],
  strokesPerSec: [52, 66],
  strokesPerChirp: [110, 130],
  firstStrokeGain: 0.3,
});
