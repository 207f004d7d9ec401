import { type AudioData, decoder as createAiffDecoder } from '@audio/decode-aiff';
import { decoder as createCafDecoder } from '@audio/decode-caf';

import type { FileWriter, ReadableFile } from '@/ports/audioDirectory';
import { ImportError } from '@/rules/own/importError';
import { assertDurationLimit } from '@/rules/own/limits';
import { sliceChannels } from '@/rules/own/samples';
import {
  encodeWavHeader,
  encodeWavSamples,
  WAV_HEADER_SIZE,
  type WavFormat,
} from '@/rules/own/wav';
import type { Bytes } from '@/types/units';

import { readAiffHeader } from './headers';

const CHUNK_SIZE: Bytes = 512 * 1024;
const AIFF_INTEGER_PCM = ['none', 'twos', 'sowt'];
/** The library also accepts IMA and GSM, but cannot stream them and decodes IMA incorrectly. */
const AIFF_COMPRESSIONS = [...AIFF_INTEGER_PCM, 'fl32', 'fl64', 'alaw', 'ulaw'];

type ChunkDecoder = (chunk: Uint8Array) => AudioData;

const flipSignBit = (sample: number): number => (sample < 0 ? sample + 1 : sample - 1);

async function openAiffDecoder(file: ReadableFile): Promise<ChunkDecoder> {
  const header = await readAiffHeader(file);
  if (!header || !AIFF_COMPRESSIONS.includes(header.compression)) {
    throw new ImportError('corruptOrCompressed', { format: 'aiff' });
  }
  const decoder = createAiffDecoder();
  // The library decodes the signed samples of 8-bit AIFF as unsigned.
  const hasWrongSign = header.bitsPerSample === 8 && AIFF_INTEGER_PCM.includes(header.compression);
  // The library also decodes any tag after the audio as samples.
  let remainingFrames = header.frameCount;

  return (chunk) => {
    const { channelData, sampleRate } = decoder.decode(chunk);
    const channels = sliceChannels(channelData, 0, remainingFrames);
    remainingFrames -= channels[0]?.length ?? 0;
    return {
      sampleRate,
      channelData: hasWrongSign ? channels.map((channel) => channel.map(flipSignBit)) : channels,
    };
  };
}

/** Converts `file` to 16-bit WAV, which every platform plays, one chunk in memory at a time. */
export async function convertToWav(
  file: ReadableFile,
  format: 'aiff' | 'caf',
  writer: FileWriter,
): Promise<void> {
  const decodeChunk = format === 'aiff' ? await openAiffDecoder(file) : createCafDecoder().decode;
  let output: WavFormat = { channelCount: 0, sampleRate: 0, frameCount: 0 };

  async function readAudio(offset: Bytes): Promise<AudioData> {
    const chunk = await file.readBytes(offset, CHUNK_SIZE);
    try {
      return decodeChunk(chunk);
    } catch (cause) {
      throw new ImportError('corruptOrCompressed', { format }, { cause });
    }
  }

  writer.appendBytes(new Uint8Array(WAV_HEADER_SIZE));
  for (let offset = 0; offset < file.size; offset += CHUNK_SIZE) {
    const { channelData, sampleRate } = await readAudio(offset);
    if (channelData.length === 0) continue;
    const frameCount = output.frameCount + channelData[0].length;
    assertDurationLimit(frameCount / sampleRate);
    writer.appendBytes(encodeWavSamples(channelData));
    output = { channelCount: channelData.length, sampleRate, frameCount };
  }

  if (output.frameCount === 0) throw new ImportError('corrupt', { format });
  await writer.finishFile(encodeWavHeader(output));
}
