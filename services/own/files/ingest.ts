import type { AudioDirectory, ExternalFile } from '@/ports/audioDirectory';
import type { AudioDecoder } from '@/ports/audioOutput';
import { ImportError } from '@/rules/own/importError';
import { assertDurationLimit, isStreamed, MIN_DURATION_SEC } from '@/rules/own/limits';
import { decodeOwnFile } from '@/services/audio/decodeOwnFile';
import { SAMPLE_RATE, type Seconds } from '@/types/units';

/** A file in the audio directory that is within the limits and playable on this device. */
export interface IngestedFile {
  localPath: string;
  durationSec: Seconds;
}

interface RecordedFile extends ExternalFile {
  extension: string;
  elapsedSec: Seconds;
}

/** Each method leaves one valid file for `soundId` in the audio directory, or rejects and leaves none. */
export interface Ingester {
  /** `storeFile` writes content of an unknown format to the file name that it is passed. */
  ingestFile(soundId: string, storeFile: ExternalFile['storeFile']): Promise<IngestedFile>;
  ingestRecording(soundId: string, recording: RecordedFile): Promise<IngestedFile>;
}

/** Every file is named `<soundId>.<extension>`. */
export function parseSoundId(fileName: string): string {
  return fileName.split('.')[0];
}

/** A browser fetches dynamic imports, so they fail offline. */
function throwOfflineError(cause: unknown): never {
  throw new ImportError('offline', {}, { cause });
}

function assertDurationRange(durationSec: Seconds): void {
  if (durationSec < MIN_DURATION_SEC) throw new ImportError('tooShort');
  assertDurationLimit(durationSec);
}

export function createIngester(directory: AudioDirectory, decoder: AudioDecoder): Ingester {
  /** Decodes a short file, which validates it and gives its duration without padding. */
  async function measureDuration(localPath: string, fallbackSec = Infinity): Promise<Seconds> {
    const declaredSec = await decoder.readDuration({ localPath });
    // A browser's recording may declare no duration.
    const durationSec = Number.isFinite(declaredSec) ? declaredSec : fallbackSec;
    if (isStreamed(durationSec)) return durationSec;
    const [channel] = await decodeOwnFile(decoder, localPath);
    return channel.length / SAMPLE_RATE;
  }

  async function deleteSoundFiles(soundId: string): Promise<void> {
    const fileNames = await directory.listFiles();
    const soundFileNames = fileNames.filter((fileName) => parseSoundId(fileName) === soundId);
    await Promise.all(soundFileNames.map(directory.deleteFile));
  }

  return {
    async ingestFile(soundId, storeFile) {
      try {
        const temporaryName = `${soundId}.part`;
        await storeFile(temporaryName);
        // A dynamic import keeps the parsers and decoders out of the launch path.
        const { normalizeFile } = await import('./normalizeFile').catch(throwOfflineError);
        const { localPath, throwDecodeError } = await normalizeFile(
          directory,
          temporaryName,
          soundId,
        );
        const durationSec = await measureDuration(localPath).catch(throwDecodeError);
        assertDurationRange(durationSec);
        return { localPath, durationSec };
      } catch (error) {
        await deleteSoundFiles(soundId);
        throw error;
      }
    },

    async ingestRecording(soundId, recording) {
      try {
        const localPath = `${soundId}.${recording.extension}`;
        assertDurationRange(recording.elapsedSec);
        await recording.storeFile(localPath);
        const durationSec = await measureDuration(localPath, recording.elapsedSec);
        assertDurationRange(durationSec);
        return { localPath, durationSec };
      } catch (error) {
        await deleteSoundFiles(soundId);
        throw error;
      } finally {
        recording.deleteTemporaryCopy();
      }
    },
  };
}
