import type { Bytes } from '@/types/units';

import type { ByteArray } from './audioDirectory';

export interface DownloadResponse {
  status: number;
  contentType: string | null;
  /** The Content-Length header. It may be absent or wrong. */
  contentLength: Bytes | null;
  /** Resolves null at the end of the body. Rejects if the connection drops. */
  readChunk(): Promise<ByteArray | null>;
}

export interface Downloader {
  /** Sends one GET without cookies and follows redirects. `signal` also aborts the body. */
  sendRequest(url: string, signal: AbortSignal): Promise<DownloadResponse>;
}
