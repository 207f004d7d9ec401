import { createOggEncoder } from 'wasm-media-encoders';

import { SAMPLE_RATE } from '@/types/units';

import type { Stereo } from '../kit/signal';

const USUAL_QUALITY = 3;
const CHUNK_FRAMES = 4800;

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
