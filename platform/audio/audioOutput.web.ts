import type { AudioOutput } from '@/ports/audioOutput';
import { SAMPLE_RATE } from '@/types/units';

import { bundledAsset } from './bundledAsset';
import { openWebStage } from './webStage';

export function createAudioOutput(): AudioOutput {
  // An offline context decodes at our rate, and has no way to the speaker.
  let decoder: OfflineAudioContext | undefined;

  return {
    async decode({ assetPath }) {
      const response = await fetch(bundledAsset(assetPath).uri);
      decoder ??= new OfflineAudioContext(2, 1, SAMPLE_RATE);
      return decoder.decodeAudioData(await response.arrayBuffer());
    },
    open: openWebStage,
  };
}
