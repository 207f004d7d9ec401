import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { AudioBuffer } from 'node-web-audio-api';

import { type Hertz, SAMPLE_RATE } from '@/types/units';

import { eachChannel, type Stereo } from '../kit/signal';
import { SOUNDS_DIRECTORY } from '../paths';
import { decimateSignal } from '../pipeline/decodeRate';
import { decodeVorbis } from '../pipeline/vorbis';

export function toAudioBuffer(sound: Stereo, sampleRate: Hertz = SAMPLE_RATE): AudioBuffer {
  const buffer = new AudioBuffer({
    length: sound[0].length,
    numberOfChannels: 2,
    sampleRate,
  });
  sound.forEach((channel, side) => buffer.copyToChannel(new Float32Array(channel), side));
  return buffer;
}

export async function readClip({ assetPath }: { assetPath: string }): Promise<Stereo> {
  return decodeVorbis(await readFile(path.join(SOUNDS_DIRECTORY, assetPath)));
}

export async function decodeClip(
  clip: { assetPath: string },
  sampleRate: Hertz = SAMPLE_RATE,
): Promise<AudioBuffer> {
  const sound = eachChannel(await readClip(clip), (channel) => decimateSignal(channel, sampleRate));
  return toAudioBuffer(sound, sampleRate);
}
