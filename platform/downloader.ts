import { fetch } from 'expo/fetch';

import type { Downloader } from '@/ports/downloader';

/** Unlike expo-file-system's download, Expo's fetch exposes the headers before the body arrives. */
export const fetchDownloader: Downloader = {
  async sendRequest(url, signal) {
    const { status, headers, body } = await fetch(url, { signal, credentials: 'omit' });
    const reader = body?.getReader();
    return {
      status,
      contentType: headers.get('content-type'),
      contentLength: Number(headers.get('content-length')) || null,
      readChunk: async () => (await reader?.read())?.value ?? null,
    };
  },
};
