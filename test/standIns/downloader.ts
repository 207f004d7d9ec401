/** Responds to every request with audio headers. The test controls the body through `requests`. */
export function createTestDownloader() {
  const downloader = {
    requests: [],
    contentLength: null,
    async sendRequest(url, signal) {
      signal.throwIfAborted();
      let body;
      const reader = new ReadableStream({ start: (controller) => (body = controller) }).getReader();
      const dropConnection = () => body.error(new Error('ECONNRESET'));
      signal.addEventListener('abort', dropConnection);
      downloader.requests.push({
        url,
        signal,
        dropConnection,
        sendChunk: (bytes) => body.enqueue(bytes),
        endBody: () => body.close(),
      });
      return {
        status: 200,
        contentType: 'audio/wav',
        contentLength: downloader.contentLength,
        readChunk: async () => (await reader.read()).value ?? null,
      };
    },
  };
  return downloader;
}
