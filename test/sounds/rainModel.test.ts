import { decibels, during, peak, rms } from '@/test/support/samples';
import { filter, highPass } from '@/tools/sounds/kit/filters';
import { Random } from '@/tools/sounds/kit/random';
import { silence } from '@/tools/sounds/kit/signal';
import { renderDrops } from '@/tools/sounds/models/rain/drops';
import { applyContactFilter } from '@/tools/sounds/models/rain/raindrop';
import { CANVAS, STEEL_ROOF } from '@/tools/sounds/recipes/rain/surfaces';

/** Every impact is a unit impulse, so each drop's amplitude shows directly in the output. */
const IMPULSE_POPULATION = {
  surface: () => () => Float32Array.of(1),
  dropsPerSec: 200,
  diameterMm: [1, 5],
  diameterScaleMm: 0.5,
  distanceM: [0.3, 6],
  levelDb: -30,
};

const measureTrebleDb = (samples) => decibels(rms(filter(samples, highPass(4000))) / rms(samples));

function renderContact(diameterMm) {
  return applyContactFilter(new Random('contact'), silence(0.05).fill(1, 0, 1), diameterMm);
}

function measureTailDb(surface) {
  const impact = surface(new Random('impact'))(3);
  return decibels(peak(during(impact, 0.06)) / peak(impact));
}

test('a large drop has less treble than a small drop', () => {
  expect(measureTrebleDb(renderContact(5))).toBeLessThan(measureTrebleDb(renderContact(1)) - 3);
});

test('steel still rings 60 ms after an impact', () => {
  expect(measureTailDb(STEEL_ROOF)).toBeGreaterThan(-40);
});

test('canvas has decayed 60 ms after an impact', () => {
  expect(measureTailDb(CANVAS)).toBeLessThan(-60);
});

test('no drop lands while the intensity is 0', () => {
  const getIntensity = (time) => (time < 1 ? 0 : 1);
  const [left] = renderDrops(new Random('drops'), 2, IMPULSE_POPULATION, getIntensity);
  expect(decibels(peak(during(left, 0, 0.99)) / peak(left))).toBeLessThan(-120);
});

test('the peak of 10 s of drops is within 3 dB of the median peak of 1 s', () => {
  const [left] = renderDrops(new Random('drops'), 10, IMPULSE_POPULATION, () => 1);
  const peaks = Array.from({ length: 10 }, (_, second) => peak(during(left, second, second + 1)));
  const medianPeak = peaks.sort((a, b) => a - b)[5];
  expect(decibels(peak(left) / medianPeak)).toBeLessThan(3);
});

test('barrierCutoffHz attenuates the treble of a population', () => {
  const population = { ...IMPULSE_POPULATION, barrierCutoffHz: 1000 };
  const [left] = renderDrops(new Random('drops'), 1, population, () => 1);
  expect(measureTrebleDb(left)).toBeLessThan(-15);
});
