import { countDecodedFrames } from '@/test/standIns/audioOutput';
import { aLayer } from '@/test/support/records';
import { launchOffline, PLATFORMS } from '@/test/support/renderOffline';
import { SAMPLE_RATE } from '@/types/units';

const HOURS = 12;
const spaced = (spacingMinSec, spacingMaxSec) => ({ mode: 'spaced', spacingMinSec, spacingMaxSec });
const LAYERS = [
  ...['rain-on-tin', 'ocean-surf', 'campfire', 'dawn-birds', 'cave-drips'].map((id) => aLayer(id)),
  aLayer('rolling-thunder', spaced(40, 120)),
  aLayer('owl', spaced(5, 20)),
  aLayer('gutter-drips', spaced(0, 0)),
];

async function decodeLengthOnly({ assetPath }, sampleRate = SAMPLE_RATE) {
  const length = countDecodedFrames(assetPath, sampleRate);
  return { sound: assetPath.split('/')[0], length, duration: length / sampleRate };
}

function census({ audioOutput, clock }) {
  const nodes = [...audioOutput.context().connected];
  const total = (count) => nodes.reduce((sum, node) => sum + count(node), 0);
  return {
    nodes: nodes.length,
    buffers: total((node) => node.queued?.length ?? Number(Boolean(node.buffer))),
    listeners: total(
      (node) => Object.keys(node).filter((key) => /^on/.test(key) && node[key]).length,
    ),
    paramEvents: total((node) => node.paramNames.reduce((sum, name) => sum + node[name].queued, 0)),
    timers: clock.timers.size,
  };
}

/** The longest stretch, up to `end`, that none of these plays covers. */
function longestGap(plays, end) {
  let [longest, coveredTo] = [0, plays[0].at];
  for (const { at, until } of plays.toSorted((a, b) => a.at - b.at)) {
    longest = Math.max(longest, at - coveredTo);
    coveredTo = Math.max(coveredTo, until);
  }
  return Math.max(longest, end - coveredTo);
}

test.each(PLATFORMS)(
  'twelve hours of eight layers on the %s: no gap, and nothing grows',
  async (platform) => {
    const phone = await launchOffline(platform, decodeLengthOnly);
    await phone.playLayers(...LAYERS);
    phone.clock.areTimersStopped = platform === 'phone';

    const counts = [];
    for (let minute = 0; minute < HOURS * 60; minute++) {
      // A hidden tab's timers may run only once a minute.
      phone.audioOutput.isStalled = platform === 'browser' && minute > 0;
      await phone.pass(59.5);
      phone.audioOutput.isStalled = false;
      await phone.pass(0.5);
      counts.push(census(phone));
    }

    const { plays, droppedEvents, currentTime } = phone.audioOutput.context();
    expect([currentTime, droppedEvents, phone.audioOutput.contexts.length]).toEqual([
      HOURS * 3600,
      0,
      1,
    ]);

    for (const { soundRef, mode, spacingMaxSec } of LAYERS) {
      const { bed, takes } = phone.sound(soundRef.id).record;
      const gapIn = (isLoop) =>
        longestGap(
          plays.filter(
            ({ buffer, loop = false }) => buffer.sound === soundRef.id && loop === isLoop,
          ),
          currentTime,
        );
      if (bed && mode === 'continuous') expect(gapIn(true)).toBe(0);
      const planned = mode === 'spaced' ? spacingMaxSec : Math.max(0, takes?.gap.maxSec);
      if (takes) expect(gapIn(false)).toBeLessThan(planned + 0.002);
    }

    for (const name of Object.keys(counts[0])) {
      const mean = (hour) => hour.reduce((sum, count) => sum + count[name], 0) / hour.length;
      expect([name, mean(counts.slice(-60)) <= 1.1 * mean(counts.slice(0, 60))]).toEqual([
        name,
        true,
      ]);
    }
  },
);
