import type { ReadableFile } from '@/ports/audioDirectory';
import type { Bytes } from '@/types/units';

const CHUNK_HEADER_SIZE: Bytes = 8;
const AIFF_FORM_HEADER_SIZE: Bytes = 12;
/** Bounds the search in a corrupt file. Valid files have about ten chunks per level. */
const MAX_CHUNK_COUNT = 256;
const SAMPLE_DESCRIPTION_PATH = ['moov', 'trak', 'mdia', 'minf', 'stbl', 'stsd'];

/** `totalSize` includes the chunk's header and padding. */
type ChunkHeaderParser = (header: DataView) => { type: string; totalSize: Bytes };

interface AiffHeader {
  frameCount: number;
  bitsPerSample: number;
  /** The AIFF-C compression type in lower case, or "none" for plain AIFF. */
  compression: string;
}

function getFourCc(view: DataView, offset: Bytes): string {
  return String.fromCharCode(...new Uint8Array(view.buffer, offset, 4));
}

/** Bytes past the end of `file` read as 0. */
async function readView(file: ReadableFile, offset: Bytes, length: Bytes): Promise<DataView> {
  const bytes = new Uint8Array(length);
  bytes.set(await file.readBytes(offset, length));
  return new DataView(bytes.buffer);
}

const parseAiffChunk: ChunkHeaderParser = (header) => {
  const dataSize = header.getUint32(4);
  return { type: getFourCc(header, 0), totalSize: CHUNK_HEADER_SIZE + dataSize + (dataSize % 2) };
};

const parseMp4Box: ChunkHeaderParser = (header) => ({
  type: getFourCc(header, 4),
  totalSize: header.getUint32(0),
});

/** Returns the data offset of the first chunk of `type` at or after `startOffset`, or null. */
async function findChunk(
  file: ReadableFile,
  parseHeader: ChunkHeaderParser,
  type: string,
  startOffset: Bytes,
): Promise<Bytes | null> {
  let offset = startOffset;
  for (let index = 0; index < MAX_CHUNK_COUNT && offset < file.size; index++) {
    const chunk = parseHeader(await readView(file, offset, CHUNK_HEADER_SIZE));
    if (chunk.type === type) return offset + CHUNK_HEADER_SIZE;
    offset += chunk.totalSize;
  }
  return null;
}

/** Reads the COMM chunk. Returns null if `file` has none. */
export async function readAiffHeader(file: ReadableFile): Promise<AiffHeader | null> {
  const offset = await findChunk(file, parseAiffChunk, 'COMM', AIFF_FORM_HEADER_SIZE);
  if (offset === null) return null;
  const isAifc = getFourCc(await readView(file, 0, AIFF_FORM_HEADER_SIZE), 8) === 'AIFC';
  const common = await readView(file, offset, 22);
  return {
    frameCount: common.getUint32(2),
    bitsPerSample: common.getUint16(6),
    compression: isAifc ? getFourCc(common, 18).toLowerCase() : 'none',
  };
}

/** Returns the first track's codec, such as "mp4a" or "alac", or null if `file` has no index. */
export async function readMp4Codec(file: ReadableFile): Promise<string | null> {
  let offset: Bytes | null = 0;
  for (const type of SAMPLE_DESCRIPTION_PATH) {
    offset = await findChunk(file, parseMp4Box, type, offset);
    if (offset === null) return null;
  }
  // The first entry follows the version, flags and entry count.
  return parseMp4Box(await readView(file, offset + 8, CHUNK_HEADER_SIZE)).type;
}
