import { setImmediate } from 'node:timers/promises';

import { OfflineAudioContext } from 'node-web-audio-api';

import { webSources } from '@/platform/audio/webSources';
import { systemClock } from '@/platform/clock';
import { createLayerStrip } from '@/services/audio/layerStrip';
import { createMasterBus } from '@/services/audio/masterBus';
import { createBundledLoader } from '@/services/audio/voices/bundledVoice';
import { FULL_VOLUME } from '@/types/mix';
import type { Sound } from '@/types/sound';
import { SAMPLE_RATE, type Seconds } from '@/types/units';

import { Random } from '../kit/random';
import type { Stereo } from '../kit/signal';
import { decodeClip } from './decodeClip';

function openStream(): never {
  throw new Error('openStream is unavailable on an OfflineAudioContext');
}

/** What the app's engine plays for a sound alone at full volume. */
export async function bounceSound(sound: Sound, seconds: Seconds): Promise<Stereo> {
  const random = new Random(sound.id);
  const decodes: Promise<AudioBuffer>[] = [];
  const load = createBundledLoader(
    (clip, sampleRate) => {
      const decoded = decodeClip(clip, sampleRate);
      decodes.push(decoded);
      return decoded;
    },
    () => random.unit(),
  );

  // With a lookahead of the whole length, every take is scheduled before rendering begins.
  const graph = new OfflineAudioContext(2, Math.round(seconds * SAMPLE_RATE), SAMPLE_RATE);
  const stage = { ...webSources(graph), graph, lookaheadSec: seconds, openStream };
  const bus = createMasterBus(graph, systemClock, FULL_VOLUME);
  const outlet = { node: bus.input, onFailure: () => console.error(`Cannot read ${sound.id}`) };
  createLayerStrip(stage, await load(sound, null), { volume: FULL_VOLUME, x: 0, y: 0 }, outlet);

  await setImmediate();
  for (const decoded of decodes) await decoded.then(() => setImmediate());
  const rendered = await graph.startRendering();
  return [rendered.getChannelData(0).slice(), rendered.getChannelData(1).slice()];
}
