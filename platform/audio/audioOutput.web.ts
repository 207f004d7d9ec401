import { type AudioOutput, BEAT_SEC } from '@/ports/audioOutput';
import { SAMPLE_RATE, type Seconds } from '@/types/units';

import { bundledAsset } from './bundledAsset';
import { webSources } from './webSources';

/** A hidden tab that has been silent for a while runs its timers only once a minute. */
const LOOKAHEAD_SEC: Seconds = 70;

export function createAudioOutput(): AudioOutput {
  // An offline context decodes at our rate, and has no way to the speaker.
  let decoder: OfflineAudioContext | undefined;

  return {
    async decode({ assetPath }) {
      const response = await fetch(bundledAsset(assetPath).uri);
      decoder ??= new OfflineAudioContext(2, 1, SAMPLE_RATE);
      return decoder.decodeAudioData(await response.arrayBuffer());
    },

    open({ onBeat, onLost }) {
      const context = new AudioContext({ sampleRate: SAMPLE_RATE });
      const beat = setInterval(onBeat, BEAT_SEC * 1000);
      context.onstatechange = () => {
        if (context.state !== 'running') onLost();
      };
      return {
        ...webSources(context),
        graph: context,
        lookaheadSec: LOOKAHEAD_SEC,
        async close() {
          clearInterval(beat);
          context.onstatechange = null;
          if (context.state !== 'closed') await context.close();
        },
      };
    },
  };
}
