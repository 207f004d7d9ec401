import { OfflineAudioContext } from 'node-web-audio-api';
import { createOggEncoder } from 'wasm-media-encoders';

import { SAMPLE_RATE } from '@/types/units';

import type { Stereo } from '../kit/signal';

/** About 120 kbit/s. Lower settings fold the treble to mono. */
const USUAL_QUALITY = 4;
const CHUNK_FRAMES = 4800;
/** Where an Ogg page's header counts the frames so far. */
const GRANULE_OFFSET = 6;

/** Encodes a sound as Ogg Vorbis. The same samples always give the same bytes. */
export async function encodeVorbis(sound: Stereo, quality = USUAL_QUALITY): Promise<Buffer> {
  const encoder = await createOggEncoder();
  encoder.configure({ sampleRate: SAMPLE_RATE, channels: 2, vbrQuality: quality, oggSerialNo: 1 });
  // The encoder reuses the memory that it returns, so each part is copied.
  const parts: Buffer[] = [];
  for (let start = 0; start < sound[0].length; start += CHUNK_FRAMES) {
    const chunk = sound.map((channel) => channel.subarray(start, start + CHUNK_FRAMES));
    parts.push(Buffer.from(encoder.encode(chunk)));
  }
  return Buffer.concat([...parts, encoder.finalize()]);
}

/** Decodes to the exact frame, as phones and browsers do: Node's decoder leaves padding on. */
export async function decodeVorbis(file: Buffer): Promise<Stereo> {
  const frames = Number(file.readBigInt64LE(file.lastIndexOf('OggS') + GRANULE_OFFSET));
  const context = new OfflineAudioContext(2, 1, SAMPLE_RATE);
  const audio = await context.decodeAudioData(new Uint8Array(file).buffer);
  return [audio.getChannelData(0).slice(0, frames), audio.getChannelData(1).slice(0, frames)];
}
