import { SAMPLE_RATE } from '@/types/units';

import { decibels, largestStep, peak, rms } from './samples';

export function splitWindows(samples, windowSec) {
  const length = Math.round(windowSec * SAMPLE_RATE);
  return Array.from({ length: Math.floor(samples.length / length) }, (_, index) =>
    samples.subarray(index * length, (index + 1) * length),
  );
}

/** Returns the RMS of the component of `samples` at `hertz`. */
export function measureToneLevel(samples, hertz) {
  const phaseStep = (2 * Math.PI * hertz) / SAMPLE_RATE;
  const correlateWave = (wave) =>
    samples.reduce((sum, sample, frame) => sum + sample * wave(phaseStep * frame), 0);
  return (
    (Math.SQRT2 * Math.hypot(correlateWave(Math.sin), correlateWave(Math.cos))) / samples.length
  );
}

/** Returns the largest difference, in dB, between one window's RMS and the overall RMS. */
export function measureLevelDeviation(samples, windowSec) {
  const level = rms(samples);
  return peak(splitWindows(samples, windowSec).map((window) => decibels(rms(window) / level)));
}

/** Lists the ways in which `samples` differs from a steady 440 Hz tone. */
export function findToneDefects(samples) {
  const level = rms(samples);
  const maxToneStep = (Math.SQRT2 * level * 2 * Math.PI * 440) / SAMPLE_RATE;
  const isDistorted = (window) => measureToneLevel(window, 440) < 0.99 * rms(window);
  return [
    level < 0.02 && 'silence',
    measureLevelDeviation(samples, 0.025) > 1 && 'gap',
    splitWindows(samples, 0.025).some(isDistorted) && 'distortion',
    largestStep(samples) > 1.5 * maxToneStep && 'click',
  ].filter(Boolean);
}
