import { between } from '@/rules/numbers';
import { type Hertz, SAMPLE_RATE } from '@/types/units';

import { filter, highPass, lowPass } from '../kit/filters';
import { type Decibels, type Mono, rms, type Stereo, toDb } from '../kit/signal';

/** Ascending. Their ratios to `SAMPLE_RATE` are exact as floats, so a buffer queue cannot drift. */
const REDUCED_RATES: Hertz[] = [SAMPLE_RATE / 4, SAMPLE_RATE / 2];
const MAX_ERROR_DB: Decibels = -45;
/** The audible band that resampling removes, or fills with images of lower frequencies. */
const ERROR_BAND = [highPass(6000), highPass(6000), lowPass(18_000), lowPass(18_000)];

/** Applies no anti-aliasing filter, so it is accurate only for a `signal` without treble. */
export function decimateSignal(signal: Mono, sampleRate: Hertz): Mono {
  const stride = SAMPLE_RATE / sampleRate;
  const decimated = new Float32Array(Math.ceil(signal.length / stride));
  return decimated.map((_, index) => signal[index * stride]);
}

/** The error in `ERROR_BAND` relative to `signal`, after a player's linear interpolation. */
function measureError(signal: Mono, sampleRate: Hertz): Decibels {
  const decimated = decimateSignal(signal, sampleRate);
  const error = signal.map((sample, frame) => {
    const position = (frame * sampleRate) / SAMPLE_RATE;
    const index = Math.floor(position);
    return between(decimated[index], decimated[index + 1] ?? 0, position - index) - sample;
  });
  return toDb(rms(filter(error, ...ERROR_BAND)) / rms(signal));
}

/** Returns the lowest sample rate that reproduces every one of `clips` within `MAX_ERROR_DB`. */
export function chooseDecodeRate(clips: Stereo[]): Hertz {
  const isSufficient = (sampleRate: Hertz): boolean =>
    clips.flat().every((channel) => measureError(channel, sampleRate) <= MAX_ERROR_DB);
  return REDUCED_RATES.find(isSufficient) ?? SAMPLE_RATE;
}
