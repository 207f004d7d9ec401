import type { Seconds } from '@/types/units';

import { lerp, modulate, type Curve } from './curves';
import { mean, powerSteps } from './loudness';
import { eachChannel, fromDb, toFrames, type Decibels, type Stereo } from './signal';

/** A higher exponent gives a harder knee, with less gain reduction under the ceiling. */
const KNEE_EXPONENT = 2;
const PEAK_WINDOW_SEC: Seconds = 0.002;

/** A soft-knee look-ahead limiter. `powerRatios` holds each window's power over the ceiling's. */
function applyLimiter(sound: Stereo, windowSec: Seconds, powerRatios: number[]): Stereo {
  const edgeGains = Array.from({ length: powerRatios.length + 3 }, (_, edgeIndex) => {
    const ratio = Math.max(powerRatios[edgeIndex - 1] ?? 0, powerRatios[edgeIndex] ?? 0);
    return (1 + ratio ** KNEE_EXPONENT) ** (-0.5 / KNEE_EXPONENT);
  });
  const getGain: Curve = (time) => {
    const index = Math.floor(time / windowSec);
    return lerp(edgeGains[index], edgeGains[index + 1], time / windowSec - index);
  };
  return eachChannel(sound, (channel) => modulate(channel, getGain));
}

/** Limits the RMS level of each `windowSec` to `ceilingDb` above the sound's mean level. */
export function limitCrest(sound: Stereo, windowSec: Seconds, ceilingDb: Decibels): Stereo {
  const powers = powerSteps(sound, windowSec);
  const ceilingPower = mean(powers) * fromDb(ceilingDb) ** 2;
  const powerRatios = powers.map((power) => power / ceilingPower);
  return applyLimiter(sound, windowSec, powerRatios);
}

/** Limits every sample to `ceilingDb`, in dBFS. */
export function limitPeaks(sound: Stereo, ceilingDb: Decibels): Stereo {
  const windowFrames = toFrames(PEAK_WINDOW_SEC);
  const ceiling = fromDb(ceilingDb);
  const powerRatios = new Array<number>(Math.ceil(sound[0].length / windowFrames)).fill(0);
  for (const channel of sound) {
    channel.forEach((sample, frame) => {
      const index = Math.floor(frame / windowFrames);
      powerRatios[index] = Math.max(powerRatios[index], (sample / ceiling) ** 2);
    });
  }
  return applyLimiter(sound, PEAK_WINDOW_SEC, powerRatios);
}
