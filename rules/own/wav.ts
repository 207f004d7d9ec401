import type { ByteArray } from '@/ports/audioDirectory';
import type { Bytes, Hertz } from '@/types/units';

import type { Channels } from './samples';

export const WAV_HEADER_SIZE: Bytes = 44;
const SAMPLE_SIZE: Bytes = 2;
const FULL_SCALE = 32_767;
const PCM_FORMAT_TAG = 1;

export interface WavFormat {
  channelCount: number;
  sampleRate: Hertz;
  frameCount: number;
}

const encodeAscii = (text: string): number[] => [...text].map((char) => char.charCodeAt(0));
const encodeUint16 = (value: number): number[] => [value & 0xff, (value >>> 8) & 0xff];
const encodeUint32 = (value: number): number[] => [value, value >>> 16].flatMap(encodeUint16);

/** Encodes the header of a 16-bit PCM WAV file. */
export function encodeWavHeader({ channelCount, sampleRate, frameCount }: WavFormat): ByteArray {
  const frameSize = channelCount * SAMPLE_SIZE;
  const dataSize = frameCount * frameSize;
  const format = [
    encodeUint16(PCM_FORMAT_TAG),
    encodeUint16(channelCount),
    encodeUint32(sampleRate),
    encodeUint32(sampleRate * frameSize),
    encodeUint16(frameSize),
    encodeUint16(SAMPLE_SIZE * 8),
  ].flat();
  const body = [
    encodeAscii('WAVEfmt '),
    encodeUint32(format.length),
    format,
    encodeAscii('data'),
    encodeUint32(dataSize),
  ].flat();
  return Uint8Array.from([encodeAscii('RIFF'), encodeUint32(body.length + dataSize), body].flat());
}

/** Encodes `channels` as interleaved 16-bit PCM. */
export function encodeWavSamples(channels: Channels): ByteArray {
  const channelCount = channels.length;
  const interleaved = new Int16Array(channels[0].length * channelCount);
  channels.forEach((channel, index) => {
    for (let frame = 0; frame < channel.length; frame++) {
      const sample = channel[frame];
      // Not `clamp`: Hermes does not inline calls, and this runs up to 50 million times.
      const clamped = sample > 1 ? 1 : sample < -1 ? -1 : sample;
      interleaved[frame * channelCount + index] = FULL_SCALE * clamped;
    }
  });
  return new Uint8Array(interleaved.buffer);
}
