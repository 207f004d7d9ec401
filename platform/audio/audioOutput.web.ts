import type { AudioOutput } from '@/ports/audioOutput';
import { SAMPLE_RATE } from '@/types/units';

import { readBlob } from '../files/blobStore';
import { bundledAsset } from './bundledAsset';
import { openWebStage } from './webStage';
import { loadMedia, unloadMedia } from './webStream';

export function createAudioOutput(): AudioOutput {
  // Starts Chromium's audio process, which the first AudioContext would otherwise block on.
  // `mediaDevices` is undefined on an insecure origin.
  void navigator.mediaDevices?.enumerateDevices();

  // An offline context decodes at our rate, and has no way to the speaker.
  let decoder: OfflineAudioContext | undefined;

  return {
    async decode(file) {
      const body = await ('localPath' in file
        ? readBlob(file.localPath)
        : fetch(bundledAsset(file.assetPath).uri));
      decoder ??= new OfflineAudioContext(2, 1, SAMPLE_RATE);
      return decoder.decodeAudioData(await body.arrayBuffer());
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
