import { createAudioSession } from '@/platform/session/audioSession.web';
import { installBrowserMedia } from '@/test/doubles/browserMedia';

const PLAYING = { title: 'Campfire', subtitle: 'Fire', kind: 'fire', isPlaying: true };
const PAUSED = { ...PLAYING, isPlaying: false };

const eventsDelivered = () => new Promise((resolve) => setTimeout(resolve));

let browser;
let session;
let reported;

beforeEach(() => {
  browser = installBrowserMedia();
  session = createAudioSession();
  reported = [];
  session.onEvent((event) => reported.push(event));
});

test('there are no controls before the first card', async () => {
  await session.claim();
  expect(browser).toMatchObject({ handlers: new Map(), element: { src: '', paused: true } });
});

test('a claim does not wait for a card that is still appearing', async () => {
  const shown = session.show(PLAYING);
  expect(await Promise.race([shown, session.claim()])).toBe(true);
  await shown;
});

test('media keys are play and pause, and only report', async () => {
  await session.show(PLAYING);
  browser.handlers.get('pause')();
  await session.show(PAUSED);
  browser.handlers.get('play')();
  await eventsDelivered();

  expect([...browser.handlers.keys()]).toEqual(['play', 'pause']);
  expect(reported).toEqual(['remotePause', 'remotePlay']);
  expect(browser.mediaSession).toMatchObject({
    playbackState: 'paused',
    metadata: { title: 'Campfire' },
  });
  expect(browser.element.paused).toBe(true);
});

test('a pause that the browser makes is reported, and our own are not', async () => {
  await Promise.all([session.show(PLAYING), session.show(PAUSED), session.show(PLAYING)]);
  await eventsDelivered();
  expect(reported).toEqual([]);
  browser.element.pause();
  await eventsDelivered();
  expect(reported).toEqual(['remotePause']);
});

test('a release leaves the browser nothing to show or play', async () => {
  await Promise.all([session.show(PLAYING), session.release()]);
  expect(browser.handlers.size).toBe(0);
  expect(browser.mediaSession).toMatchObject({ metadata: null, playbackState: 'none' });
  expect(browser.element).toMatchObject({ src: '', paused: true });
});
