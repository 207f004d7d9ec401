import type { AudioOutput } from '@/ports/audioOutput';
import { type Hertz, SAMPLE_RATE } from '@/types/units';

import { readBlob } from '../files/blobStore';
import { bundledAsset } from './bundledAsset';
import { openWebStage } from './webStage';
import { loadMedia, unloadMedia } from './webStream';

export function createAudioOutput(): AudioOutput {
  // Starts Chromium's audio process, which the first AudioContext would otherwise block on.
  // `mediaDevices` is undefined on an insecure origin.
  void navigator.mediaDevices?.enumerateDevices();

  // An offline context decodes to its own sample rate, and has no output device.
  const decodersByRate: Record<Hertz, OfflineAudioContext> = {};

  return {
    async decode(file, sampleRate = SAMPLE_RATE) {
      const body = await ('localPath' in file
        ? readBlob(file.localPath)
        : fetch(bundledAsset(file.assetPath).uri));
      decodersByRate[sampleRate] ??= new OfflineAudioContext(2, 1, sampleRate);
      return decodersByRate[sampleRate].decodeAudioData(await body.arrayBuffer());
    },
    async readDuration({ localPath }) {
      const element = new Audio();
      try {
        await loadMedia(element, await readBlob(localPath));
        return element.duration;
      } finally {
        unloadMedia(element);
      }
    },
    createSamples: (length) =>
      new AudioBuffer({ length, numberOfChannels: 2, sampleRate: SAMPLE_RATE }),
    open: openWebStage,
  };
}
