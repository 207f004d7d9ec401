import { SAMPLE_RATE, type Gain, type Hertz, type Seconds } from '@/types/units';

import { silence, TAU, toFrames, type Mono } from './signal';

/** One way in which a struck thing rings. */
export interface Mode {
  hz: Hertz;
  /** The time that it takes to fall by 60 dB. */
  decaySec: Seconds;
  gain: Gain;
}

/** What is left of an amplitude after `time`, when it falls by 60 dB in `decaySec`. */
export const decayed = (time: Seconds, decaySec: Seconds): Gain => 1000 ** (-time / decaySec);

/** Mixes one damped sine into `target`, from a moment at or after its start. */
export function addMode(target: Mono, { hz, decaySec, gain }: Mode, at: Seconds = 0): void {
  if (hz >= SAMPLE_RATE / 2) return;
  const turn = (TAU * hz) / SAMPLE_RATE;
  const loss = decayed(1 / SAMPLE_RATE, decaySec);
  const pull = 2 * loss * Math.cos(turn);
  const end = Math.min(target.length, toFrames(at + decaySec));
  let previous = 0;
  let current = gain * loss * Math.sin(turn);
  for (let i = toFrames(at) + 1; i < end; i++) {
    target[i] += current;
    const next = pull * current - loss * loss * previous;
    previous = current;
    current = next;
  }
}

/** The sound of a thing with these modes, struck once. */
export function ring(modes: readonly Mode[]): Mono {
  const sound = silence(Math.max(...modes.map((mode) => mode.decaySec)));
  for (const mode of modes) addMode(sound, mode);
  return sound;
}
