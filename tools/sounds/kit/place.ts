import { SAMPLE_RATE, type Gain, type Seconds } from '@/types/units';

import { filter, lowPass } from './filters';
import { add, durationOf, stereoSilence, type Meters, type Mono, type Stereo } from './signal';

/** Where a source is, from the listener. */
export interface Position {
  /** From -1, hard left, to 1, hard right. */
  direction: number;
  distanceM: Meters;
}

export const SPEED_OF_SOUND_M_PER_SEC = 343;

/** Mild, damp air takes 3 dB from 1 kHz over this distance, and more from higher notes. */
const HALF_POWER_AT_1_KHZ_M = 600;
const ABSORPTION_EXPONENT = 1.3;

/** Dulls a sound as a stretch of air does. */
function throughAir(source: Mono, distanceM: Meters): Mono {
  const cutoff = 1000 * (HALF_POWER_AT_1_KHZ_M / distanceM) ** (1 / ABSORPTION_EXPONENT);
  return cutoff < SAMPLE_RATE / 2 ? filter(source, lowPass(cutoff, 0.6)) : source;
}

/** Equal-power panning. It uses level alone, so that nothing cancels in a fold to mono. */
export function panGains(direction: number): [left: Gain, right: Gain] {
  const angle = ((Math.min(1, Math.max(-1, direction)) + 1) * Math.PI) / 4;
  return [Math.cos(angle), Math.sin(angle)];
}

/** Mixes in a source, given as it sounds from one meter: panned, fainter and duller by distance. */
export function addPlaced(
  target: Stereo,
  source: Mono,
  position: Position,
  at: Seconds = 0,
  gain: Gain = 1,
): void {
  const heard = throughAir(source, position.distanceM);
  panGains(position.direction).forEach((pan, side) =>
    add(target[side], heard, at, (gain * pan) / position.distanceM),
  );
}

/** One source alone, as `addPlaced` would mix it in. */
export function place(source: Mono, position: Position): Stereo {
  const sound = stereoSilence(durationOf(source));
  addPlaced(sound, source, position);
  return sound;
}
