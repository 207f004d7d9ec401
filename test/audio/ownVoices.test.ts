import { disk } from '@/test/doubles/fileSystem';
import { createNoiseSignal, createToneSignal, createWav } from '@/test/support/audioFixtures';
import {
  addDocument,
  getAudioContext,
  launchNativeFilePhone,
  playUserSound,
  renderOutput,
} from '@/test/support/nativeFilePhone';
import { getStoredSound } from '@/test/support/ownAudio';
import { during, largestStep, peak, rms } from '@/test/support/samples';
import { findToneDefects, measureLevelDeviation, splitWindows } from '@/test/support/toneAnalysis';
import { muteWarnings } from '@/test/support/muteWarnings';

beforeAll(muteWarnings);

const STREAMED_SEC = 66;
const TRIM = { trimStartSec: 2.01, trimEndSec: 5.49 };
const SPACED = { mode: 'spaced', spacingMinSec: 5, spacingMaxSec: 5 };
/** 1.5 times the largest step between two samples of the 440 Hz tone. */
const CLICK_THRESHOLD = (1.5 * 0.25 * 2 * Math.PI * 440) / 48_000;

const toneSignal = createToneSignal(440);
/** The tone within `TRIM`, and a much higher DC level outside it. */
const framedSignal = (time) => (time >= 2 && time < 5.5 ? toneSignal(time) : 0.9);

let phone;
beforeEach(async () => (phone = await launchNativeFilePhone()));

async function playFile(bytes, trim, layerFields) {
  await playUserSound(phone, await addDocument(phone, bytes, trim), layerFields);
}

async function measureChannelPeaks() {
  return (await renderOutput(phone, 1)).map((channel) => peak(during(channel, 0.5)));
}

test('a tone that ends mid-cycle loops without a dip or a click', async () => {
  await playFile(createWav(1.0011, toneSignal));
  const [left] = await renderOutput(phone, 2.5);
  expect(findToneDefects(during(left, 0.2))).toEqual([]);
});

describe.each([
  ['decoded', 6, 0.03],
  ['streamed', STREAMED_SEC, 0.35],
])('a %s file', (_mode, durationSec, spacingToleranceSec) => {
  const toneWav = createWav(durationSec, toneSignal);
  const framedWav = createWav(durationSec, framedSignal);

  test('holds its level across loop points', async () => {
    await playFile(createWav(durationSec, createNoiseSignal()), TRIM);
    const [left] = await renderOutput(phone, 8);
    expect(measureLevelDeviation(during(left, 0.25), 0.08)).toBeLessThan(1);
  });

  test('plays only its trimmed range', async () => {
    await playFile(framedWav, TRIM);
    const [left] = await renderOutput(phone, 8);
    expect(rms(left)).toBeGreaterThan(0.12);
    expect(peak(left)).toBeLessThan(0.36);
  });

  test('leaves 5 s of silence when Spaced 5–5', async () => {
    await playFile(toneWav, TRIM, SPACED);
    const [left] = await renderOutput(phone, 10);
    const silentWindows = splitWindows(during(left, 1), 0.01).filter(
      (window) => peak(window) < 1e-4,
    );
    expect(Math.abs(0.01 * silentWindows.length - 5)).toBeLessThan(spacingToleranceSec);
  });

  test('starts and ends without a click when Spaced', async () => {
    await playFile(toneWav, TRIM, SPACED);
    const [left] = await renderOutput(phone, 9);
    expect(largestStep(left)).toBeLessThan(CLICK_THRESHOLD);
  });

  test.each([1, 2])(
    'with channelCount %i plays at its own level on both sides',
    async (channelCount) => {
      await playFile(createWav(durationSec, toneSignal, { channelCount }));
      expect(await measureChannelPeaks()).toEqual([
        expect.closeTo(0.25, 2),
        expect.closeTo(0.25, 2),
      ]);
    },
  );

  test('placed fully left is silent on the right', async () => {
    await playFile(toneWav, null, { x: -1 });
    expect(await measureChannelPeaks()).toEqual([expect.closeTo(0.5, 2), expect.closeTo(0, 4)]);
  });

  test('never bypasses the graph, from load to pause', async () => {
    await playFile(toneWav);
    await phone.pass(1);
    phone.services.playback.pause();
    await phone.pass(1);

    const { destination, plays } = getAudioContext();
    const targets = plays.filter(({ buffer }) => !buffer.isSilence).map(({ node }) => node.target);
    expect(new Set(targets.map((target) => target === destination))).toEqual(new Set([false]));
  });

  test('that was removed from disk becomes missing, and playback pauses', async () => {
    const sound = await addDocument(phone, toneWav);
    disk.files.clear();
    await playUserSound(phone, sound);
    await phone.pass(1);

    expect(getStoredSound(phone, sound).status).toBe('missing');
    expect(phone.stores.playback.getState().sounding).toBeNull();
  });
});

test('a stream is silent after its trim end even if beats stop', async () => {
  await playFile(createWav(STREAMED_SEC, framedSignal), TRIM);
  for (const node of getAudioContext().connected) node.onLoopEnded = null;
  const [left] = await renderOutput(phone, 5);
  expect(peak(during(left, 3, 3.4))).toBeGreaterThan(0.2);
  expect(peak(during(left, 3.5))).toBeCloseTo(0, 5);
});

test('a stream shows as paused when Android destroys the activity', async () => {
  await playFile(createWav(STREAMED_SEC, toneSignal));
  const nextState = new Promise((resolve) => phone.stores.playback.subscribe(resolve));
  phone.streamHost.unmount();
  await nextState;
  expect(phone.stores.playback.getState().sounding).toBeNull();
});
