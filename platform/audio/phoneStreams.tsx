import { type ComponentType, createRef, type ReactElement, useEffect } from 'react';
import {
  Audio,
  type AudioContext,
  type AudioNode,
  type AudioTagHandle,
  GainNode,
} from 'react-native-audio-api';
import { createStore, useStore } from 'zustand';

import type { Stream, StreamRequest } from '@/ports/audioOutput';

import { getAudioFile } from '../files/audioFiles';

export interface PhoneStreams {
  /** Mounts one `<Audio>` per open stream. The library has no other way to stream a file. */
  StreamHost: ComponentType;
  waitForStreamHost(): Promise<void>;
  openStream(context: AudioContext, request: StreamRequest, destination: AudioNode): Stream;
}

interface StreamEntry {
  element: ReactElement;
  onFailure(): void;
}

export function createPhoneStreams(): PhoneStreams {
  const entries = createStore<StreamEntry[]>(() => []);
  const mountCallbacks: (() => void)[] = [];
  let isHostMounted = false;
  let lastKey = 0;

  /** Android unmounts the root when it destroys the activity, which silences every stream. */
  function trackHostMount(): () => void {
    isHostMounted = true;
    for (const onMount of mountCallbacks.splice(0)) onMount();
    return () => {
      isHostMounted = false;
      for (const { onFailure } of entries.getState()) onFailure();
    };
  }

  function StreamHost(): ReactElement[] {
    useEffect(() => trackHostMount(), []);
    return useStore(entries).map(({ element }) => element);
  }

  async function waitForStreamHost(): Promise<void> {
    if (!isHostMounted) await new Promise<void>((resolve) => mountCallbacks.push(resolve));
  }

  function openStream(
    context: AudioContext,
    request: StreamRequest,
    destination: AudioNode,
  ): Stream {
    const { localPath, startSec, onReady, onFailure } = request;
    const file = getAudioFile(localPath);
    // A ref, because a handle that outlived its element would reload the file on `play`.
    const handle = createRef<AudioTagHandle>();
    const upmixer = new GainNode(context, { channelCount: 2, channelCountMode: 'explicit' });
    upmixer.connect(destination);
    let sourceNode: AudioNode | null = null;
    let isDisposed = false;

    /** The library calls this again, with a new unrouted source, whenever the file ends. */
    function onLoad(): void {
      if (isDisposed || !handle.current) return;
      // The library loads a missing file without an error, and plays silence.
      if (!file.exists) return onFailure();
      // Route before `play`: the library connects an unrouted source straight to the output.
      sourceNode?.disconnect();
      sourceNode = context.createMediaElementSource(handle.current);
      sourceNode.connect(upmixer);
      handle.current.seekToTime(startSec);
      // The decoder starts, and applies the seek, only on the first `play`.
      handle.current.play();
      handle.current.pause();
      onReady();
    }

    // With `loop`, a file shorter than its declared duration wraps around instead of ending.
    const element = (
      <Audio
        key={++lastKey}
        ref={handle}
        source={file.uri}
        context={context}
        loop
        onLoad={onLoad}
        onError={onFailure}
      />
    );
    entries.setState([...entries.getState(), { element, onFailure }], true);
    if (!isHostMounted) queueMicrotask(onFailure);

    return {
      startPlayback: () => handle.current?.play(),
      resetPlayback() {
        handle.current?.pause();
        handle.current?.seekToTime(startSec);
      },
      dispose() {
        isDisposed = true;
        // Pause first: a source that is disconnected while playing goes straight to the output.
        handle.current?.pause();
        sourceNode?.disconnect();
        upmixer.disconnect();
        entries.setState((current) => current.filter((entry) => entry.element !== element), true);
      },
    };
  }

  return { StreamHost, waitForStreamHost, openStream };
}
