import { bandPass, filter, highPass } from '@/tools/sounds/kit/filters';
import { kWeighted, mean, measureGatedLoudness, powerSteps } from '@/tools/sounds/kit/loudness';
import {
  add,
  eachChannel,
  rms,
  scale,
  toDb,
  toFrames,
  type Mono,
  type Stereo,
} from '@/tools/sounds/kit/signal';
import { jumpsAtSeam, turnLoop } from '@/tools/sounds/pipeline/loop';
import { BAND_CENTERS, bandLevels } from '@/tools/sounds/pipeline/spectrum';

// Each check returns the faults that it finds, a phrase each.

const powerDb = (power: number) => 10 * Math.log10(power);
const median = (values: number[]) => [...values].sort((a, b) => a - b)[values.length >> 1];

/** A measure that is not a number is a fault too. */
function atMost(limit: number, value: number, fault: string) {
  return value <= limit ? [] : [`${fault}: ${value.toFixed(2)}, over ${limit}`];
}

/** Every run of `size` values. */
function runs(values: number[], size: number) {
  return values.slice(size - 1).map((_, i) => values.slice(i, i + size));
}

function blend(first: Mono, second: Mono, sign: 1 | -1) {
  const half = scale(first, 0.5);
  add(half, second, 0, sign / 2);
  return half;
}

const SEAM_STEP_SEC = 0.01;

/** The lowest mean of `values` over windows of `windowSize` that overlap by half. */
function findMinWindowMean(values: number[], windowSize: number) {
  let minMean = Infinity;
  for (let start = 0; start + windowSize <= values.length; start += windowSize / 2) {
    minMean = Math.min(minMean, mean(values.slice(start, start + windowSize)));
  }
  return minMean;
}

/** The seam has no sample jump, and is no quieter than the quietest window elsewhere in the bed. */
export function findSeamFaults(bed: Stereo) {
  // The first second of the rotated loop is centered on the seam.
  const rotated = turnLoop(bed, -0.5);
  const steps = powerSteps(rotated, SEAM_STEP_SEC);
  const countSteps = (seconds: number) => Math.round(seconds / SEAM_STEP_SEC);
  const dips = [0.02, 0.2, 1].flatMap((windowSec) => {
    const marginSec = Math.max(0, 0.5 - windowSec);
    const nearSeam = steps.slice(countSteps(marginSec), countSteps(1 - marginSec));
    const [seamPower, elsewherePower] = [nearSeam, steps.slice(countSteps(1))].map((powers) =>
      findMinWindowMean(powers, countSteps(windowSec)),
    );
    return atMost(1, powerDb(elsewherePower / seamPower), `dip of ${windowSec} s at the seam, dB`);
  });
  return jumpsAtSeam(bed) ? ['jump at the seam', ...dips] : dips;
}

/** In no audible band does one moment, swell or lull stand out from the rest of the bed. */
export function landmarkFaults(bed: Stereo) {
  const stepsPerSec = 20;
  const mono = blend(...bed, 1);
  const bands = [200, 700, 2200, 7000].map((hz) => {
    const band = filter(mono, bandPass(hz, 1));
    return { hz, steps: powerSteps([band, band], 1 / stepsPerSec) };
  });
  const loudest = Math.max(...bands.map(({ steps }) => mean(steps)));
  return bands
    .filter(({ steps }) => powerDb(Math.max(...steps) / loudest) > -20)
    .flatMap(({ hz, steps }) => {
      const crests = runs(steps, 4 * stepsPerSec).map((run) => Math.max(...run));
      const levels = runs(steps, 2 * stepsPerSec).map(mean);
      return [
        ...atMost(6, powerDb(Math.max(...crests) / median(crests)), `event near ${hz} Hz, dB`),
        ...atMost(5, powerDb(Math.max(...levels) / median(levels)), `swell near ${hz} Hz, dB`),
        ...atMost(6, powerDb(median(levels) / Math.min(...levels)), `lull near ${hz} Hz, dB`),
      ];
    });
}

/** The opening has the bed's own samples, up to the codec's last blocks. */
export function openingFaults(opening: Stereo, bed: Stereo) {
  return opening.flatMap((channel, side) => {
    const shared = channel.subarray(0, -toFrames(0.1));
    return atMost(
      -60,
      toDb(rms(blend(shared, bed[side], -1)) / rms(shared)),
      'opening differs, dB',
    );
  });
}

/** A take starts and ends at zero, give or take the codec's noise, and its tail has died away. */
export function takeFaults(take: Stereo) {
  return take.flatMap((channel) => [
    ...atMost(-46, toDb(Math.abs(channel[0])), 'first sample, dBFS'),
    ...atMost(-66, toDb(rms(channel.subarray(-toFrames(0.002)))), 'last samples, dBFS'),
  ]);
}

/** The loudness is within 2 LU of -25 LUFS, and a 300 Hz high-pass removes at most 10 LU. */
export function findLoudnessFaults(sound: Stereo) {
  const weighted = kWeighted(sound);
  const fullBandLufs = measureGatedLoudness(weighted);
  const highPassedLufs = measureGatedLoudness(
    eachChannel(weighted, (channel) => filter(channel, highPass(300))),
  );
  return [
    ...atMost(2, Math.abs(fullBandLufs + 25), 'deviation from -25 LUFS, LU'),
    ...atMost(10, fullBandLufs - highPassedLufs, 'loss on a phone speaker, LU'),
  ];
}

/** The channels are balanced, differ from each other, and do not cancel in a mono downmix. */
export function findStereoFaults([left, right]: Stereo) {
  let leftEnergy = 0;
  let rightEnergy = 0;
  let crossEnergy = 0;
  for (let i = 0; i < left.length; i++) {
    leftEnergy += left[i] * left[i];
    rightEnergy += right[i] * right[i];
    crossEnergy += 2 * left[i] * right[i];
  }
  const totalEnergy = leftEnergy + rightEnergy;
  const midToSideDb = powerDb((totalEnergy + crossEnergy) / (totalEnergy - crossEnergy));
  return [
    ...atMost(14, midToSideDb, 'narrow: mid-to-side ratio, dB'),
    ...atMost(0.5, -midToSideDb, 'cancels in mono: side-to-mid ratio, dB'),
    ...atMost(3, Math.abs(powerDb(leftEnergy / rightEnergy)), 'channel imbalance, dB'),
  ];
}

export function dcFaults(sound: Stereo) {
  return sound.flatMap((channel) => {
    let sum = 0;
    for (let i = 0; i < channel.length; i++) sum += channel[i];
    return atMost(-70, toDb(Math.abs(sum / channel.length)), 'DC, dBFS');
  });
}

/** From 50 Hz to 10 kHz, the power density follows a straight line of this slope. */
export function slopeFaults(noise: Stereo, dbPerOctave: number) {
  const errors = bandLevels(noise)
    .map((level, i) => level - powerDb(BAND_CENTERS[i]) - dbPerOctave * Math.log2(BAND_CENTERS[i]))
    .filter((_, i) => BAND_CENTERS[i] > 45 && BAND_CENTERS[i] < 11_000);
  const octaves = errors.map((_, i) => (i - (errors.length - 1) / 2) / 3);
  const tilt = mean(errors.map((error, i) => error * octaves[i])) / mean(octaves.map((x) => x * x));
  return [
    ...atMost(0.3, Math.abs(tilt), 'slope is off, dB an octave'),
    ...atMost(2, Math.max(...errors) - Math.min(...errors), 'ripple, dB'),
  ];
}
