import type { Stage } from '@/ports/audioOutput';

import { readBlob } from '../files/blobStore';

/** Resolves once `element` has decoded the first frames of `blob`. */
export function loadMedia(element: HTMLAudioElement, blob: Blob): Promise<void> {
  return new Promise((resolve, reject) => {
    element.oncanplay = () => resolve();
    element.onerror = () => reject(new Error(element.error?.message));
    element.src = URL.createObjectURL(blob);
    // Mobile Safari does not preload without an explicit call.
    element.load();
  });
}

/** Removes the source of `element`, so that a media key cannot play it. */
export function unloadMedia(element: HTMLAudioElement): void {
  URL.revokeObjectURL(element.src);
  element.removeAttribute('src');
  element.load();
}

/** Streams through media elements. Each is routed into the graph before it has a source. */
export function createStreamOpener(context: AudioContext, onLost: () => void): Stage['openStream'] {
  return ({ localPath, startSec, onReady, onFailure }, destination: AudioNode) => {
    const element = new Audio();
    const upmixer = new GainNode(context, { channelCount: 2, channelCountMode: 'explicit' });
    context.createMediaElementSource(element).connect(upmixer).connect(destination);
    let state: 'paused' | 'playing' | 'disposed' = 'paused';

    function reportFailure(): void {
      if (state !== 'disposed') onFailure();
    }

    async function loadFile(): Promise<void> {
      const blob = await readBlob(localPath);
      if (state === 'disposed') return;
      const loading = loadMedia(element, blob);
      element.currentTime = startSec;
      await loading;
      element.onerror = reportFailure;
      onReady();
    }

    // A file shorter than its declared duration wraps around instead of ending.
    element.loop = true;
    // The browser's media controls can play or pause the element directly.
    element.onplay = () => state !== 'playing' && element.pause();
    element.onpause = () => state === 'playing' && element.paused && onLost();
    loadFile().catch(reportFailure);

    return {
      startPlayback() {
        state = 'playing';
        element.play().catch(() => state === 'playing' && onLost());
      },
      resetPlayback() {
        state = 'paused';
        element.pause();
        element.currentTime = startSec;
      },
      dispose() {
        state = 'disposed';
        unloadMedia(element);
        upmixer.disconnect();
      },
    };
  };
}
