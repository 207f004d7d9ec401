import { AudioBuffer, decodeAudioData, getAudioDuration } from 'react-native-audio-api';

import type { AudioOutput } from '@/ports/audioOutput';
import { SAMPLE_RATE } from '@/types/units';

import { getAudioFile } from '../files/audioFiles';
import { bundledAsset } from './bundledAsset';
import { openPhoneStage } from './phoneStage';
import { createPhoneStreams } from './phoneStreams';

export function createAudioOutput(): AudioOutput {
  const streams = createPhoneStreams();
  return {
    async decode(file, sampleRate = SAMPLE_RATE) {
      if ('localPath' in file) return decodeAudioData(getAudioFile(file.localPath).uri, sampleRate);
      // This gives a file. The library would carry an Android resource through JavaScript as base64.
      const { localUri, uri } = await bundledAsset(file.assetPath).downloadAsync();
      return decodeAudioData(localUri ?? uri, sampleRate);
    },
    readDuration: ({ localPath }) => getAudioDuration(getAudioFile(localPath).uri),
    createSamples: (length) =>
      new AudioBuffer({ length, numberOfChannels: 2, sampleRate: SAMPLE_RATE }),
    open: (listener) => openPhoneStage(listener, streams),
    StreamHost: streams.StreamHost,
    waitForStreamHost: streams.waitForStreamHost,
  };
}
