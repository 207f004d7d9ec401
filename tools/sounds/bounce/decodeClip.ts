import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { AudioBuffer } from 'node-web-audio-api';

import { SAMPLE_RATE } from '@/types/units';

import type { Stereo } from '../kit/signal';
import { SOUNDS_DIRECTORY } from '../paths';
import { decodeVorbis } from '../pipeline/vorbis';

export function toAudioBuffer(sound: Stereo): AudioBuffer {
  const buffer = new AudioBuffer({
    length: sound[0].length,
    numberOfChannels: 2,
    sampleRate: SAMPLE_RATE,
  });
  sound.forEach((channel, side) => buffer.copyToChannel(new Float32Array(channel), side));
  return buffer;
}

export async function readClip({ assetPath }: { assetPath: string }): Promise<Stereo> {
  return decodeVorbis(await readFile(path.join(SOUNDS_DIRECTORY, assetPath)));
}

export async function decodeClip(clip: { assetPath: string }): Promise<AudioBuffer> {
  return toAudioBuffer(await readClip(clip));
}
