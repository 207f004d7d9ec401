import { decodeAudioData } from 'react-native-audio-api';

import type { AudioOutput } from '@/ports/audioOutput';
import { SAMPLE_RATE } from '@/types/units';

import { bundledAsset } from './bundledAsset';
import { openPhoneStage } from './phoneStage';

export function createAudioOutput(): AudioOutput {
  return {
    async decode({ assetPath }) {
      // This gives a file. The library would carry an Android resource through JavaScript as base64.
      const { localUri, uri } = await bundledAsset(assetPath).downloadAsync();
      return decodeAudioData(localUri ?? uri, SAMPLE_RATE);
    },
    open: openPhoneStage,
  };
}
