/** Installs a Media Session and an audio element that behave as Chromium's do. */
export function installBrowserMedia() {
  const handlers = new Map();
  const mediaSession = {
    metadata: null,
    playbackState: 'none',
    setActionHandler: (action, handler) =>
      handler ? handlers.set(action, handler) : handlers.delete(action),
    setPositionState() {},
  };

  let onPause;
  const element = {
    src: '',
    paused: true,
    addEventListener: (_, listener) => (onPause = listener),
    async play() {
      element.paused = false;
      await new Promise((resolve) => setTimeout(resolve));
      if (element.paused) throw new Error('AbortError');
    },
    pause() {
      // The event comes later, and does not say who paused.
      if (!element.paused) setTimeout(onPause);
      element.paused = true;
    },
    removeAttribute: (name) => (element[name] = ''),
    load: () => (element.paused = true),
  };

  Object.defineProperty(globalThis, 'navigator', { value: { mediaSession }, configurable: true });
  globalThis.Audio = jest.fn(() => element);
  globalThis.MediaMetadata = jest.fn((metadata) => metadata);
  URL.createObjectURL = () => 'blob:silence';

  return { mediaSession, handlers, element };
}
