import { silence, TAU } from '@/tools/sounds/kit/signal';
import { chooseDecodeRate } from '@/tools/sounds/pipeline/decodeRate';
import { SAMPLE_RATE } from '@/types/units';

/** A stereo tone under a sine window, so that its ends add no treble. */
function createTone(hz) {
  const channel = silence(0.5).map(
    (_, frame, { length }) =>
      Math.sin((TAU * hz * frame) / SAMPLE_RATE) * Math.sin((Math.PI * frame) / length),
  );
  return [channel, channel];
}

test.each([
  [200, 12_000],
  [2000, 24_000],
  [8000, 48_000],
])('a %d Hz tone is decoded at %d Hz', (hz, expectedRate) => {
  expect(chooseDecodeRate([createTone(hz)])).toBe(expectedRate);
});

test('treble in one channel of one take keeps every take at the full rate', () => {
  const [lowTone, highTone] = [createTone(200), createTone(8000)];
  expect(chooseDecodeRate([lowTone, [lowTone[0], highTone[1]]])).toBe(SAMPLE_RATE);
});
