import { fetch } from 'expo/fetch';

import type { ByteArray } from '@/ports/audioDirectory';
import type { Downloader } from '@/ports/downloader';

/** On iOS, expo/fetch ignores `signal` if the connection dropped before the first read. */
function rejectOnAbort<T>(operation: Promise<T>, signal: AbortSignal): Promise<T> {
  return new Promise((resolve, reject) => {
    const onAbort = (): void => reject(new Error('The read was aborted by signal'));
    signal.addEventListener('abort', onAbort);
    void operation
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', onAbort));
  });
}

/** Unlike expo-file-system's download, Expo's fetch exposes the headers before the body arrives. */
export const fetchDownloader: Downloader = {
  async sendRequest(url, signal) {
    const { status, headers, body } = await fetch(url, { signal, credentials: 'omit' });
    const reader = body?.getReader();
    const readChunk = async (): Promise<ByteArray | null> => (await reader?.read())?.value ?? null;
    return {
      status,
      contentType: headers.get('content-type'),
      contentLength: Number(headers.get('content-length')) || null,
      readChunk: () => rejectOnAbort(readChunk(), signal),
    };
  },
};
