import { addSounds } from '@/test/support/mixer';
import { aLayer, aMix } from '@/test/support/records';
import { createSignalDecoder, launchOffline, PLATFORMS } from '@/test/support/renderOffline';
import { peak, rms } from '@/test/support/samples';

// Two layers play in the left channel, and every edit is confined to the right channel.
const EDITED_LAYER = aLayer('cave-drips', { x: 1, mode: 'spaced' });
const MIX = aMix('Isolation', [
  aLayer('white-noise', { x: -1 }),
  aLayer('owl', { x: -1 }),
  EDITED_LAYER,
]);
const STEP_SEC = 0.3;

const changeLayer = (change) => (phone) =>
  phone.services.draft.changeLayer(EDITED_LAYER.id, change);
const EDITS = [
  changeLayer({ volume: 20 }),
  changeLayer({ spacingMinSec: 0, spacingMaxSec: 1 }),
  changeLayer({ mode: 'continuous' }),
  (phone) => {
    addSounds(phone, 'gutter-drips');
    phone.services.draft.changeLayer(phone.draft().layers.at(-1).id, { x: 1, y: 0 });
  },
  (phone) => phone.services.mixes.saveDraft(),
  (phone) => phone.services.mixes.rename(MIX.id, 'Renamed'),
  (phone) => phone.services.draft.removeLayer(EDITED_LAYER.id),
  (phone) => phone.services.mixes.remove(MIX.id),
  (phone) => phone.services.mixes.saveDraftAs('Copy'),
];

/** A sawtooth whose prime period makes any restart shift its phase. */
const decodeSawtooth = createSignalDecoder((frame) => (0.2 * (frame % 10_007)) / 10_007);

async function renderEdits(platform, edits) {
  const phone = await launchOffline(platform, decodeSawtooth);
  phone.stores.mixes.setState({ [MIX.id]: MIX });
  await phone.services.playback.playMix(phone.tap(), MIX);
  for (let step = 0; step <= EDITS.length; step++) {
    await phone.pass(STEP_SEC);
    edits[step]?.(phone);
  }
  return phone.audioOutput.render();
}

test.each(PLATFORMS)(
  'on the %s, edits and saves leave the other layers’ samples unchanged',
  async (platform) => {
    const expected = await renderEdits(platform, []);
    const actual = await renderEdits(platform, EDITS);
    const [leftDifference, rightDifference] = actual.map((samples, channel) =>
      peak(samples.map((sample, frame) => sample - expected[channel][frame])),
    );

    expect(rms(actual[0])).toBeGreaterThan(0.1);
    expect(rightDifference).toBeGreaterThan(0.1);
    expect(leftDifference).toBeLessThan(1e-5);
  },
);
