import { decibels, during, peak, rms, sine } from '@/test/support/samples';
import { limitCrest, limitPeaks } from '@/tools/sounds/kit/limiter';

/** One second of a quiet tone, with a full-scale burst of 10 ms at 0.5 s in the left channel. */
function createBurstSignal() {
  const left = sine(1000, 1, 0.05);
  during(left, 0.5).set(sine(1000, 0.01, 1));
  return [left, sine(1000, 1, 0.05)];
}

test('limitPeaks keeps every sample under the ceiling', () => {
  const [left] = limitPeaks(createBurstSignal(), -12);
  expect(decibels(peak(left))).toBeLessThanOrEqual(-12);
});

test('limitPeaks does not change the level outside a peak', () => {
  const [left] = limitPeaks(createBurstSignal(), -12);
  expect(peak(during(left, 0.52))).toBeCloseTo(0.05, 3);
});

test('limitPeaks applies the same gain to both channels', () => {
  const [left, right] = limitPeaks(createBurstSignal(), -12);
  expect(rms(during(right, 0.5, 0.51)) / rms(during(left, 0.5, 0.51))).toBeCloseTo(0.05, 4);
});

test('limitCrest holds the loudest window at the ceiling above the mean level', () => {
  const input = createBurstSignal();
  const output = limitCrest(input, 0.01, 6);
  const burstRms = Math.hypot(...output.map((channel) => rms(during(channel, 0.5, 0.51))));
  expect(decibels(burstRms / Math.hypot(...input.map(rms)))).toBeCloseTo(6, 1);
});
