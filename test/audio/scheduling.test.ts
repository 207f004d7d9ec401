import { SOUND_FILES } from '@/data/soundFiles';
import { aLayer } from '@/test/support/records';
import { createSignalDecoder, launchOffline, PLATFORMS } from '@/test/support/renderOffline';
import { during, peak } from '@/test/support/samples';
import { SAMPLE_RATE } from '@/types/units';

/** At 48, 24 and 12 kHz. */
const SOUND_ID_PER_DECODE_RATE = ['songbird', 'owl', 'rolling-thunder'];

const decodeConstant = createSignalDecoder(() => 0.25);

/** The length of each silence that has sound on both sides. */
function silences(samples) {
  const lengths = [];
  let lastSound = samples.findIndex((sample) => sample > 0.01);
  for (let frame = lastSound; frame < samples.length; frame++) {
    if (samples[frame] <= 0.01) continue;
    if (frame - lastSound > 1) lengths.push((frame - lastSound) / SAMPLE_RATE);
    lastSound = frame;
  }
  return lengths;
}

test('the phone’s queue and the browser’s one-shots carry out the same plan', async () => {
  const starts = [];
  for (const platform of PLATFORMS) {
    const phone = await launchOffline(platform, decodeConstant);
    await phone.play('ocean-surf');
    await phone.pass(600);
    const takes = phone.audioOutput.context().plays.filter(({ loop, at }) => !loop && at < 600);
    starts.push(takes.map(({ at, buffer }) => [buffer.length, at]));
  }
  expect(starts[0].length).toBeGreaterThan(30);
  expect(starts[0]).toEqual(starts[1].map(([frames, at]) => [frames, expect.closeTo(at, 2)]));
});

describe.each(PLATFORMS)('on the %s', (platform) => {
  test.each(SOUND_ID_PER_DECODE_RATE)(
    'check 7: Spaced 5–5 leaves 5 s between takes of %s',
    async (id) => {
      const phone = await launchOffline(platform, decodeConstant);
      phone.clock.areTimersStopped = true;
      await phone.playLayers(aLayer(id, { mode: 'spaced', spacingMinSec: 5, spacingMaxSec: 5 }));
      await phone.pass(60);

      const gaps = silences((await phone.audioOutput.render())[0]);
      expect(gaps.length).toBeGreaterThan(2);
      expect(gaps).toEqual(gaps.map(() => expect.closeTo(5, 2)));
    },
  );

  test('a bed takes over from its opening, and loops, without losing a frame', async () => {
    const { frames } = SOUND_FILES['white-noise'].bed.loop;
    const sampleAt = (frame) => 0.25 * Math.sin((2 * Math.PI * 20_000 * frame) / frames);
    const phone = await launchOffline(platform, createSignalDecoder(sampleAt));
    await phone.play('white-noise');
    await phone.pass(frames / SAMPLE_RATE + 2);

    const [left] = await phone.audioOutput.render();
    const start =
      phone.audioOutput.context().plays.find(({ buffer }) => !buffer.isSilence).at * SAMPLE_RATE;
    expect(
      peak(
        during(
          left.map((sample, frame) => sample - sampleAt(frame - start)),
          0.2,
        ),
      ),
    ).toBeLessThan(1e-3);
  });

  test('a bed that loads late leaves no gap after its opening', async () => {
    const phone = await launchOffline(platform, async (file) => {
      if (/bed/.test(file.assetPath))
        await new Promise((resolve) => phone.clock.after(6000, resolve));
      return decodeConstant(file);
    });
    await phone.play('white-noise');
    await phone.pass(9);
    const [left] = await phone.audioOutput.render(1);
    expect(peak(left.map((sample) => sample - 0.25))).toBeLessThan(1e-3);
  });

  test('takes that fell due while JavaScript stalled do not pile up afterwards', async () => {
    const phone = await launchOffline(platform, decodeConstant);
    await phone.playLayers(aLayer('owl', { mode: 'spaced', spacingMinSec: 1, spacingMaxSec: 2 }));
    await phone.pass(1);
    phone.audioOutput.isStalled = true;
    await phone.pass(200);
    phone.audioOutput.isStalled = false;
    await phone.pass(20);
    expect(peak((await phone.audioOutput.render(200))[0])).toBeCloseTo(0.25);
  });
});
