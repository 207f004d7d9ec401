import type { DownloadResponse } from '@/ports/downloader';
import { ImportError } from '@/rules/own/importError';
import { assertSizeLimit } from '@/rules/own/limits';
import { isAudioContentType } from '@/rules/own/url';
import type { Core } from '@/services/core';
import type { DownloadProgress } from '@/stores/ownAudio';
import type { Milliseconds } from '@/types/units';

/** Applies to the headers and to each chunk. The whole download has no time limit. */
const READ_TIMEOUT_MS: Milliseconds = 20_000;
const PROGRESS_INTERVAL_MS: Milliseconds = 100;

interface DownloadOptions {
  url: string;
  /** The target in the audio directory. */
  fileName: string;
  signal: AbortSignal;
  onProgress(progress: DownloadProgress): void;
}

function assertAudioResponse({ status, contentType, contentLength }: DownloadResponse): void {
  if (status < 200 || status >= 300) throw new ImportError('httpStatus', { status });
  if (!isAudioContentType(contentType)) throw new ImportError('contentType');
  assertSizeLimit(contentLength);
}

/** Counts the received bytes, so that the size limit holds for any Content-Length. */
export async function downloadFile(
  { audioDirectory, clock, device, downloader }: Core,
  { url, fileName, signal, onProgress }: DownloadOptions,
): Promise<void> {
  const connection = new AbortController();
  const abortConnection = (): void => connection.abort();
  signal.addEventListener('abort', abortConnection);

  async function awaitServer<T>(operation: Promise<T>): Promise<T> {
    const cancelTimeout = clock.after(READ_TIMEOUT_MS, abortConnection);
    try {
      return await operation;
    } catch (cause) {
      if (signal.aborted) throw cause;
      if (connection.signal.aborted) throw new ImportError('timeout');
      const code = (await device.isOnline()) ? 'connectionFailed' : 'offline';
      throw new ImportError(code, {}, { cause });
    } finally {
      cancelTimeout();
    }
  }

  async function saveBody({ contentLength, readChunk }: DownloadResponse): Promise<void> {
    const writer = audioDirectory.createFile(fileName);
    let receivedBytes = 0;
    let lastProgressTime = -Infinity;
    let chunk = await awaitServer(readChunk());
    while (chunk) {
      receivedBytes += chunk.length;
      assertSizeLimit(receivedBytes);
      writer.appendBytes(chunk);
      const isComplete = receivedBytes === contentLength;
      if (isComplete || clock.now() - lastProgressTime >= PROGRESS_INTERVAL_MS) {
        lastProgressTime = clock.now();
        const isLengthValid = contentLength !== null && receivedBytes <= contentLength;
        onProgress({ receivedBytes, totalBytes: isLengthValid ? contentLength : null });
      }
      chunk = await awaitServer(readChunk());
    }
    await writer.finishFile();
  }

  if (!(await device.isOnline())) throw new ImportError('offline');
  try {
    const response = await awaitServer(downloader.sendRequest(url, connection.signal));
    assertAudioResponse(response);
    await saveBody(response);
  } finally {
    abortConnection();
  }
}
