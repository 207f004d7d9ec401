import { SAMPLE_RATE, type Hertz, type Seconds } from '@/types/units';

import { lerp, modulate, type Curve } from '../../kit/curves';
import { SPEED_OF_SOUND_M_PER_SEC } from '../../kit/place';
import type { Random } from '../../kit/random';
import {
  atLevel,
  eachChannel,
  fromDb,
  silence,
  TAU,
  type Decibels,
  type Meters,
  type Stereo,
} from '../../kit/signal';

/** The harmonic tone of something that rotates or vibrates. */
export interface Hum {
  hz: Hertz;
  /** The relative level of each harmonic, from the fundamental up. */
  harmonicsDb: readonly Decibels[];
  levelDb: Decibels;
  /** The standard deviation of the level. Default: a constant level. */
  flutterDb?: Decibels;
  /** How many seconds the phase leads that of a constant speed. Must be periodic in the loop. */
  getPhaseLead?: Curve;
}

/** The largest difference between a room mode's path lengths to the two ears. */
const INTERAURAL_PATH_M: Meters = 0.2;
const WAVETABLE_SIZE = 8192;
const DRIFT_COMPONENT_COUNT = 16;
const FLUTTER_MAX_HZ: Hertz = 8;

/** The frequency nearest to `hz` that fits a whole number of cycles into `loopSec`. */
export function roundToLoop(hz: Hertz, loopSec: Seconds): Hertz {
  return Math.round(hz * loopSec) / loopSec;
}

/** A random curve with a period of `loopSec`, unit variance and a band one decade wide. */
export function createPeriodicDrift(random: Random, loopSec: Seconds, maxHz: Hertz): Curve {
  const components = Array.from({ length: DRIFT_COMPONENT_COUNT }, () => ({
    hz: roundToLoop(random.logBetween(maxHz / 10, maxHz), loopSec),
    phase: random.unit(),
  }));
  const amplitude = Math.sqrt(2 / DRIFT_COMPONENT_COUNT);
  return (time) =>
    components.reduce(
      (sum, { hz, phase }) => sum + amplitude * Math.sin(TAU * (hz * time + phase)),
      0,
    );
}

/** One cycle for each ear, with a guard sample for interpolation. */
function createWavetables(random: Random, { hz, harmonicsDb }: Hum): Stereo {
  const tables: Stereo = [
    new Float32Array(WAVETABLE_SIZE + 1),
    new Float32Array(WAVETABLE_SIZE + 1),
  ];
  harmonicsDb.forEach((levelDb, index) => {
    const gain = fromDb(levelDb);
    const phase = random.unit();
    for (const table of tables) {
      const delayCycles = (hz * random.between(0, INTERAURAL_PATH_M)) / SPEED_OF_SOUND_M_PER_SEC;
      for (let i = 0; i < table.length; i++) {
        table[i] +=
          gain * Math.sin(TAU * (phase + (index + 1) * (i / WAVETABLE_SIZE - delayCycles)));
      }
    }
  });
  return tables;
}

/** Renders a hum that repeats exactly every `loopSec`. */
export function renderHum(random: Random, seconds: Seconds, loopSec: Seconds, hum: Hum): Stereo {
  const { flutterDb = 0, getPhaseLead = () => 0 } = hum;
  const hz = roundToLoop(hum.hz, loopSec);
  const phaseLeads = modulate(silence(seconds).fill(1), getPhaseLead);
  const getFlutter = createPeriodicDrift(random, loopSec, FLUTTER_MAX_HZ);
  const sound = eachChannel(createWavetables(random, hum), (table) => {
    const tone = phaseLeads.map((leadSec, frame) => {
      const cycles = hz * (frame / SAMPLE_RATE + leadSec);
      const position = (cycles - Math.floor(cycles)) * WAVETABLE_SIZE;
      const index = Math.floor(position);
      return lerp(table[index], table[index + 1], position - index);
    });
    return modulate(tone, (time) => fromDb(flutterDb * getFlutter(time)));
  });
  return atLevel(sound, hum.levelDb);
}
