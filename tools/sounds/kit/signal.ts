import { countFrames } from '@/rules/own/samples';
import { SAMPLE_RATE, type Gain, type Seconds } from '@/types/units';

/** Samples at `SAMPLE_RATE`. Only functions whose names begin with `add` change their input. */
export type Mono = Float32Array;
export type Stereo = [left: Mono, right: Mono];
export type Decibels = number;
export type Meters = number;

export const TAU = 2 * Math.PI;

export const toFrames = countFrames;
export const durationOf = (signal: Mono): Seconds => signal.length / SAMPLE_RATE;
export const fromDb = (level: Decibels): Gain => 10 ** (level / 20);
export const toDb = (gain: Gain): Decibels => 20 * Math.log10(gain);

export const silence = (seconds: Seconds): Mono => new Float32Array(toFrames(seconds));
export const stereoSilence = (seconds: Seconds): Stereo => [silence(seconds), silence(seconds)];

/** Runs one mono process on both channels. */
export function eachChannel(sound: Stereo, process: (channel: Mono, side: number) => Mono): Stereo {
  return [process(sound[0], 0), process(sound[1], 1)];
}

export function rms(signal: Mono): number {
  let energy = 0;
  for (let i = 0; i < signal.length; i++) energy += signal[i] * signal[i];
  return Math.sqrt(energy / signal.length);
}

export function scale(signal: Mono, gain: Gain): Mono {
  const scaled = new Float32Array(signal.length);
  for (let i = 0; i < signal.length; i++) scaled[i] = signal[i] * gain;
  return scaled;
}

export function scaleStereo(sound: Stereo, gain: Gain): Stereo {
  return eachChannel(sound, (channel) => scale(channel, gain));
}

/** Scales a sound to an RMS level, so that a recipe can state the balance of its parts. */
export function atLevel(sound: Stereo, level: Decibels): Stereo {
  return scaleStereo(sound, (fromDb(level) * Math.SQRT2) / Math.hypot(...sound.map(rms)));
}

/** Mixes `source` into `target`. Whatever falls outside the target is dropped. */
export function add(target: Mono, source: Mono, at: Seconds = 0, gain: Gain = 1): void {
  const offset = toFrames(at);
  const end = Math.min(source.length, target.length - offset);
  for (let i = Math.max(0, -offset); i < end; i++) target[offset + i] += source[i] * gain;
}

export function addStereo(target: Stereo, source: Stereo, at: Seconds = 0, gain: Gain = 1): void {
  target.forEach((channel, side) => add(channel, source[side], at, gain));
}

/** The sum of some sounds, as long as the longest. */
export function mix(...sounds: Stereo[]): Stereo {
  const sum = stereoSilence(Math.max(...sounds.map(([left]) => durationOf(left))));
  for (const sound of sounds) addStereo(sum, sound);
  return sum;
}
