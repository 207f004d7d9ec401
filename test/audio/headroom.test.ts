import { CATALOGUE } from '@/data/catalogue';
import { listClips } from '@/test/sounds/catalogueChecks';
import { aLayer } from '@/test/support/records';
import { launchOffline } from '@/test/support/renderOffline';
import { peak } from '@/test/support/samples';
import { decodeClip, readClip } from '@/tools/sounds/bounce/decodeClip';
import { SAMPLE_RATE } from '@/types/units';

const LAYER_COUNT = 8;
const DURATION_SEC = 45;
const DECODE_TIMEOUT_MS = 180_000;

/** The peak of a sound panned hard left, which sums its two channels. */
async function measureHardLeftPeak(sound) {
  // A bed has no landmark, so its opening represents it at a tenth of the decoding time.
  const clips = listClips(sound).filter((clip) => clip !== sound.bed?.loop);
  let maxSample = 0;
  for (const clip of clips) {
    const [left, right] = await readClip(clip);
    for (let frame = 0; frame < left.length; frame++) {
      maxSample = Math.max(maxSample, Math.abs(left[frame] + right[frame]));
    }
  }
  return maxSample;
}

/** All sounds have the same integrated loudness, so they are ranked by peak. */
async function findLoudestSounds() {
  const peaks = new Map();
  for (const sound of CATALOGUE) peaks.set(sound, await measureHardLeftPeak(sound));
  return CATALOGUE.toSorted((a, b) => peaks.get(b) - peaks.get(a)).slice(0, LAYER_COUNT);
}

let loudestSounds;
/** Decoded in advance, because the simulated clock does not wait for file reads. */
const buffersByPath = new Map();

beforeAll(async () => {
  loudestSounds = await findLoudestSounds();
  for (const sound of loudestSounds) {
    for (const clip of listClips(sound)) {
      const sampleRate = sound.takes?.clips.includes(clip) ? sound.takes.decodeRate : SAMPLE_RATE;
      buffersByPath.set(clip.assetPath, await decodeClip(clip, sampleRate));
    }
  }
}, DECODE_TIMEOUT_MS);

async function measureMixPeak(masterVolume) {
  const phone = await launchOffline('phone', async (clip) => buffersByPath.get(clip.assetPath));
  phone.services.playback.setMasterVolume(masterVolume);
  await phone.playLayers(...loudestSounds.map(({ id }) => aLayer(id, { x: -1, volume: 100 })));
  await phone.pass(DURATION_SEC);
  const [left] = await phone.audioOutput.render();
  return peak(left);
}

describe('the eight loudest sounds, at full volume and hard left,', () => {
  test('stay under full scale', async () => {
    expect(await measureMixPeak(100)).toBeLessThan(1);
  });

  test('would exceed full scale without the soft ceiling', async () => {
    // At a quarter of the master volume, the mix is under the ceiling's knee and so is linear.
    expect(4 * (await measureMixPeak(25))).toBeGreaterThan(1);
  });
});
