import { decibels, during, rms, sine } from '@/test/support/samples';
import { Random } from '@/tools/sounds/kit/random';
import { applyAirAbsorption } from '@/tools/sounds/models/thunder/absorption';
import { generateShocks } from '@/tools/sounds/models/thunder/lightning';

const CHANNEL = {
  distanceM: 1000,
  direction: 0,
  lengthM: 1000,
  gain: 1,
  shockSec: 0.001,
  roughnessDb: 2,
};

function measureAbsorptionDb(hertz, pathLengthM) {
  const input = sine(hertz, 0.3);
  const output = applyAirAbsorption(input, () => pathLengthM);
  return decibels(rms(during(input, 0.1, 0.2)) / rms(during(output, 0.1, 0.2)));
}

function measureDistanceSpread(tiltRad) {
  const shocks = [...generateShocks(new Random('channel'), { ...CHANNEL, tiltRad })];
  const distances = shocks.map((shock) => shock.distanceM);
  return Math.max(...distances) - Math.min(...distances);
}

test('a path of length 0 absorbs nothing', () => {
  expect(measureAbsorptionDb(1000, 0)).toBeCloseTo(0, 1);
});

test('absorption in decibels is proportional to the path length', () => {
  expect(measureAbsorptionDb(1000, 3000)).toBeCloseTo(3 * measureAbsorptionDb(1000, 1000), 1);
});

test('3 km of air absorbs at least 20 dB more at 2 kHz than at 100 Hz', () => {
  expect(measureAbsorptionDb(2000, 3000) - measureAbsorptionDb(100, 3000)).toBeGreaterThan(20);
});

test('a receding channel spans over twice the distance range of a broadside channel', () => {
  expect(measureDistanceSpread(1.2)).toBeGreaterThan(2 * measureDistanceSpread(0));
});
