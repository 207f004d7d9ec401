import { fetchDownloader } from '@/platform/downloader';
import { settle } from '@/test/standIns/clock';

// If the connection drops before the first read, expo/fetch on iOS emits no error and removes its
// abort listener, so that read never settles.
jest.mock('expo/fetch', () => ({
  fetch: async () => ({
    status: 200,
    headers: new Map(),
    body: { getReader: () => ({ read: () => new Promise(() => {}) }) },
  }),
}));

test('an abort rejects a read that the library never settles', async () => {
  const controller = new AbortController();
  const response = await fetchDownloader.sendRequest('https://audio.example/', controller.signal);
  const onRejected = jest.fn();
  response.readChunk().catch(onRejected);
  controller.abort();
  await settle();
  expect(onRejected).toHaveBeenCalledTimes(1);
});
