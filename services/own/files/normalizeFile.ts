import type { AudioDirectory } from '@/ports/audioDirectory';
import { detectFormat, SIGNATURE_SIZE } from '@/rules/own/format';
import { ImportError } from '@/rules/own/importError';
import { assertSizeLimit } from '@/rules/own/limits';

import { convertToWav } from './convertToWav';
import { readMp4Codec } from './headers';

const AAC_CODEC = 'mp4a';

interface NormalizedFile {
  localPath: string;
  /** Rethrows the platform decoder's error as the `ImportError` that most likely explains it. */
  throwDecodeError(cause: unknown): never;
}

/**
 * Replaces `temporaryName` with `<soundId>.m4a`, `.mp3` or `.wav`, according to its content.
 * The native library selects its decoder by that extension.
 */
export async function normalizeFile(
  directory: AudioDirectory,
  temporaryName: string,
  soundId: string,
): Promise<NormalizedFile> {
  const file = await directory.openFile(temporaryName);
  if (file.size === 0) throw new ImportError('empty');
  assertSizeLimit(file.size);
  const format = detectFormat(await file.readBytes(0, SIGNATURE_SIZE));
  const codec = format === 'm4a' ? await readMp4Codec(file) : null;

  const isConverted = format === 'aiff' || format === 'caf';
  const localPath = `${soundId}.${isConverted ? 'wav' : format}`;
  if (isConverted) {
    await convertToWav(file, format, directory.createFile(localPath));
    await directory.deleteFile(temporaryName);
  } else {
    await directory.renameFile(temporaryName, localPath);
  }

  function throwDecodeError(cause: unknown): never {
    if (codec && codec !== AAC_CODEC) {
      throw new ImportError('unsupportedCodec', { format, codec: codec.toUpperCase() }, { cause });
    }
    const code = format === 'wav' ? 'corruptOrCompressed' : 'corrupt';
    throw new ImportError(code, { format }, { cause });
  }
  return { localPath, throwDecodeError };
}
