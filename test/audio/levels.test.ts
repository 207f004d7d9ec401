import { aLayer } from '@/test/support/records';
import { createSignalDecoder, launchOffline, PLATFORMS } from '@/test/support/renderOffline';
import { decibels, during, largestStep, peak, rms } from '@/test/support/samples';
import { SAMPLE_RATE } from '@/types/units';

const LEVEL = 0.25;
/** A constant, so that the output is the gain itself. */
const decodeConstant = createSignalDecoder(() => LEVEL);
const createToneDecoder = (hertz) =>
  createSignalDecoder((frame) => LEVEL * Math.sin((2 * Math.PI * hertz * frame) / SAMPLE_RATE));
/** The whole range in 20 ms. A step any larger would be heard as a click or a zipper. */
const SMOOTH = (2 * LEVEL) / (0.02 * SAMPLE_RATE);

describe.each(PLATFORMS)('on the %s', (platform) => {
  test.each([
    [100, 100],
    [70, 100],
    [40, 50],
    [0, 80],
  ])(
    'volume %d under master %d is their product, and never louder on the way',
    async (volume, master) => {
      const phone = await launchOffline(platform, decodeConstant);
      phone.services.playback.setMasterVolume(master);
      await phone.playLayers(aLayer('white-noise', { volume }));
      await phone.pass(1);

      const [left] = await phone.audioOutput.render();
      const expected = (LEVEL * volume * master) / 10_000;
      expect(rms(during(left, 0.2))).toBeCloseTo(expected, 5);
      expect(peak(left)).toBeCloseTo(expected, 3);
    },
  );

  test('a start, a change of source and a pause all ramp', async () => {
    const phone = await launchOffline(platform, decodeConstant);
    await phone.play('white-noise');
    await phone.pass(1);
    await phone.play('pink-noise');
    await phone.pass(1);
    phone.services.playback.pause();
    await phone.pass(0.2);
    await phone.pass(1);

    const [left] = await phone.audioOutput.render(0, 3);
    expect(rms(during(left, 1.5, 2))).toBeCloseTo(LEVEL);
    expect(largestStep(left)).toBeLessThan(SMOOTH);
    expect(peak(during(left, 2.1))).toBe(0);
  });

  test('a wild drag of place and volume is smooth, and loses no event', async () => {
    const phone = await launchOffline(platform, decodeConstant);
    const layer = aLayer('white-noise');
    await phone.playLayers(layer);
    await phone.pass(0.5);
    for (let move = 0; move < 2000; move++) {
      const swing = Math.sin(move * 1.7);
      phone.services.draft.changeLayer(layer.id, { x: swing, y: -swing, volume: 50 + 50 * swing });
      // The audio clock moves in steps, so that many moves can fall on one moment.
      if (move % 100 > 70) await phone.pass(0.004);
    }
    phone.services.draft.changeLayer(layer.id, { x: 0, y: 0, volume: 20 });
    await phone.pass(0.5);

    const [left, right] = await phone.audioOutput.render();
    expect(Math.max(largestStep(left), largestStep(right))).toBeLessThan(SMOOTH);
    expect(left.at(-1)).toBeCloseTo(LEVEL * 0.2, 4);
    expect(phone.audioOutput.context().droppedEvents).toBe(0);
  });

  test('adding, changing and removing a layer leaves the others untouched', async () => {
    const phone = await launchOffline(platform, createToneDecoder(100));
    const { draft } = phone.services;
    await phone.playLayers(aLayer('white-noise', { x: -1 }));
    await phone.pass(4);
    const [alone] = await phone.audioOutput.render(1, 4);
    phone.services.playback.pause();
    await phone.pass(1);

    const owl = aLayer('owl', { x: 1 });
    await phone.playLayers(aLayer('white-noise', { x: -1 }), owl);
    await phone.pass(1);
    draft.changeLayer(owl.id, { mode: 'spaced', volume: 30 });
    await phone.pass(1);
    draft.removeLayer(owl.id);
    await phone.pass(1);
    phone.message().undo();
    await phone.pass(1);
    const [left, right] = await phone.audioOutput.render(1, 4);
    expect(peak(left.map((sample, frame) => sample - alone[frame]))).toBeLessThan(1e-5);
    expect(rms(during(right, 2.5))).toBeGreaterThan(0.1);
  });
});

async function measureChannelLevels(position, decode) {
  const phone = await launchOffline('browser', decode);
  await phone.playLayers(aLayer('white-noise', position));
  await phone.pass(1);
  return (await phone.audioOutput.render(0.5)).map(rms);
}

test('full left folds both channels into the left ear', async () => {
  const [left, right] = await measureChannelLevels(
    { x: -1 },
    createSignalDecoder((_frame, side) => [0.1, 0.2][side]),
  );
  expect(left).toBeCloseTo(0.3, 3);
  expect(decibels(right / left)).toBeLessThan(-60);
});

test('behind is slightly quieter and duller, by degrees, and ahead is unfiltered', async () => {
  const measureGainsDb = async (hertz) => {
    const decodeTone = createToneDecoder(hertz);
    const levels = [];
    for (const y of [1, 0, -0.02, -0.5, -1])
      levels.push((await measureChannelLevels({ y }, decodeTone))[0]);
    return levels.map((level) => decibels(level / (LEVEL * Math.SQRT1_2)));
  };
  const near = (values) => values.map((value) => expect.closeTo(value, 0));
  const [bass, treble] = [await measureGainsDb(200), await measureGainsDb(10_000)];
  expect(bass).toEqual(near([0, 0, 0, -0.9, -1.9]));
  expect(treble).toEqual(near([0, 0, -0.2, -4.4, -8.9]));
  expect(Math.abs(treble[0])).toBeLessThan(0.001);
});

test('eight full-scale layers in one ear stay under full scale', async () => {
  const phone = await launchOffline(
    'browser',
    createSignalDecoder((frame) => Math.sin(frame / 40)),
  );
  const sounds = [
    'white-noise',
    'pink-noise',
    'brown-noise',
    'green-noise',
    'box-fan',
    'desk-fan',
    'ceiling-fan',
    'air-purifier',
  ];
  await phone.playLayers(...sounds.map((id) => aLayer(id, { x: -1 })));
  await phone.pass(1);
  const loudest = peak((await phone.audioOutput.render())[0]);
  expect(loudest).toBeGreaterThan(0.9);
  expect(loudest).toBeLessThan(1);
});
