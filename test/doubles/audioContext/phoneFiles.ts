/** A double of the file APIs of react-native-audio-api: its decoder and its `<Audio>`. */
import { OfflineAudioContext } from 'node-web-audio-api';
import { useEffect, useImperativeHandle, useState } from 'react';

import { File } from '@/test/doubles/fileSystem';
import { SAMPLE_RATE } from '@/types/units';

import { SimulatedNode } from './standard';

export { AudioBuffer } from 'node-web-audio-api';
export { AudioContext } from './phone';

/** The library selects FFmpeg for the m4a extension, and otherwise a decoder for wav and mp3. */
function readSupportedFile(uri) {
  const bytes = new File(uri).bytesSync();
  const signature = uri.endsWith('.m4a') ? /^.{4}ftyp/s : /^(RIFF|ID3|\xff)/;
  if (!signature.test(bytes.toString('latin1', 0, 8))) throw new Error(`Failed to open ${uri}`);
  return bytes;
}

/** Node's decoder cannot seek, so an m4a's index must precede its data. FFmpeg needs no such step. */
function moveIndexToFront(bytes) {
  const dataOffset = bytes.indexOf('mdat') - 4;
  const indexOffset = bytes.lastIndexOf('moov') - 4;
  const index = Buffer.from(bytes.subarray(indexOffset));
  const tableOffset = index.indexOf('stco') + 12;
  for (let entry = 0; entry < index.readUInt32BE(tableOffset - 4); entry++) {
    const entryOffset = tableOffset + 4 * entry;
    index.writeUInt32BE(index.readUInt32BE(entryOffset) + index.length, entryOffset);
  }
  return Buffer.concat([
    bytes.subarray(0, dataOffset),
    index,
    bytes.subarray(dataOffset, indexOffset),
  ]);
}

/** Keeps encoder padding, as the native decoder does. */
async function decodeFile(uri, sampleRate) {
  const fileBytes = readSupportedFile(uri);
  const bytes = uri.endsWith('.m4a') ? moveIndexToFront(fileBytes) : fileBytes;
  const buffer = new ArrayBuffer(bytes.length);
  bytes.copy(Buffer.from(buffer));
  return new OfflineAudioContext(2, 1, sampleRate).decodeAudioData(buffer);
}

export const decodeAudioData = jest.fn(decodeFile);

export async function getAudioDuration(uri) {
  if (!uri.endsWith('.m4a')) return (await decodeFile(uri, 8000)).duration;
  const bytes = readSupportedFile(uri);
  const headerOffset = bytes.indexOf('mvhd');
  if (headerOffset < 0) throw new Error('Audio duration metadata is unavailable');
  return bytes.readUInt32BE(headerOffset + 20) / bytes.readUInt32BE(headerOffset + 16);
}

export class GainNode extends SimulatedNode {
  constructor(context, options) {
    super(context, 'Gain', { gain: 1 });
    Object.assign(this, options);
  }
}

/** As in the library, a source that plays without a source node goes straight to the output. */
function createFileSource(context, loop) {
  const state = { buffer: null, positionSec: 0, sourceNode: null, activePlay: null };

  function startPlayback() {
    if (state.activePlay) return;
    const { buffer, positionSec: offset } = state;
    const node = state.sourceNode ?? { target: context.destination };
    state.activePlay = { node, buffer, offset, loop, at: context.currentTime, until: Infinity };
    context.plays.push(state.activePlay);
  }

  function pausePlayback() {
    if (!state.activePlay) return;
    state.activePlay.until = context.currentTime;
    state.positionSec += context.currentTime - state.activePlay.at;
    state.activePlay = null;
  }

  function disconnectSourceNode() {
    const isPlaying = state.activePlay !== null;
    pausePlayback();
    state.sourceNode = null;
    if (isPlaying) startPlayback();
  }

  return {
    play: startPlayback,
    pause: pausePlayback,
    seekToTime: (time) => (state.positionSec = time),
    loadFile: async (uri) => void (state.buffer = await decodeFile(uri, SAMPLE_RATE)),
    createSourceNode() {
      const node = {
        connect: (target) => (node.target = target),
        disconnect: disconnectSourceNode,
      };
      state.sourceNode = node;
      return node;
    },
  };
}

export const pendingLoads = [];

export function Audio({ ref, source: uri, context, loop, onLoad }) {
  const [source] = useState(() => createFileSource(context, loop));
  useImperativeHandle(ref, () => source);
  useEffect(() => {
    // The library calls `onLoad` even if it cannot open the file.
    pendingLoads.push(source.loadFile(uri).then(onLoad, onLoad));
    return source.pause;
  }, [onLoad, source, uri]);
  return null;
}
