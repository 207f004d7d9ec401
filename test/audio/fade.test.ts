import { createSignalDecoder, launchOffline, PLATFORMS } from '@/test/support/renderOffline';
import { during, largestStep, peak } from '@/test/support/samples';
import { SAMPLE_RATE } from '@/types/units';

const LEVEL = 0.5;
const decodeConstant = createSignalDecoder(() => LEVEL);

async function playWithTimer(platform, minutes) {
  const phone = await launchOffline(platform, decodeConstant);
  await phone.play('white-noise');
  await phone.pass(1);
  phone.services.sleepTimer.set({ ...phone.stores.timerChoice.getState(), minutes });
  return phone;
}

const gainsOf = async (phone, from, to) =>
  (await phone.audioOutput.render(from, to))[0].map((x) => x / LEVEL);
const at = (gains, second) => gains[Math.round(second * SAMPLE_RATE)];
const silentFrom = (gains) => gains.findLastIndex((gain) => gain > 0) / SAMPLE_RATE;
/** How far 70 s of gains are from full volume for ten seconds, then a straight line to zero. */
const offTheLine = (gains) =>
  peak(
    during(gains, 0, 70).map((gain, frame) => gain - Math.min(1, (70 - frame / SAMPLE_RATE) / 60)),
  );

describe.each(PLATFORMS)('on the %s', (platform) => {
  test.each([false, true])(
    'the fade is linear and ends at endAt (JavaScript stalled: %s)',
    async (isStalled) => {
      const phone = await playWithTimer(platform, 2);
      phone.audioOutput.isStalled = phone.clock.areTimersStopped = isStalled;
      await phone.pass(125);

      const gains = await gainsOf(phone, 51, 125);
      expect(offTheLine(gains)).toBeLessThan(0.001);
      expect(silentFrom(gains)).toBeCloseTo(70, 2);
    },
  );

  test.each([0.999, 1.001])(
    'after 12 hours on an audio clock at %f, silence is within 100 ms',
    async (rate) => {
      const phone = await playWithTimer(platform, 720);
      phone.audioOutput.clockRate = rate;
      phone.clock.areTimersStopped = true;
      await phone.pass(12 * 3600 + 1);

      const end = 1 + 12 * 3600 * rate;
      const gains = await gainsOf(phone, end - 70, end + 1);
      expect(offTheLine(gains)).toBeLessThan(0.005);
      expect(Math.abs(silentFrom(gains) - 70)).toBeLessThan(0.1);
      expect(phone.audioOutput.context().state).toBe('closed');
    },
  );

  test('changing the source mid-fade keeps the fade', async () => {
    const phone = await playWithTimer(platform, 1);
    await phone.pass(30);
    await phone.play('pink-noise');
    await phone.pass(31);

    const gains = await gainsOf(phone, 1, 62);
    expect(at(gains, 45)).toBeCloseTo(0.25, 2);
    expect(silentFrom(gains)).toBeCloseTo(60, 2);
  });

  test.each(['extend', 'cancel'])('%s returns to full volume over 2 s', async (answer) => {
    const phone = await playWithTimer(platform, 1);
    await phone.pass(48);
    phone.services.sleepTimer[answer]();
    await phone.pass(20);

    const gains = await gainsOf(phone, 48, 68);
    expect([1, 2, 3, 19].map((second) => at(gains, second))).toEqual(
      [0.2, 0.6, 1, 1].map((gain) => expect.closeTo(gain)),
    );
    expect(largestStep(gains)).toBeLessThan(1e-4);
  });
});
