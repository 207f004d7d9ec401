import {
  type AudioBuffer,
  type AudioBufferSourceNode,
  AudioContext,
  type AudioNode,
} from 'react-native-audio-api';

import { BEAT_SEC, type OpenStage, type StageListener } from '@/ports/audioOutput';
import { SAMPLE_RATE, type Seconds } from '@/types/units';

import type { PhoneStreams } from './phoneStreams';
import { createLaneFactory } from './queueLane';

/** Short, because the queue holds a copy of every take in it. */
const LOOKAHEAD_SEC: Seconds = 5;
/** The library truncates times to frames, so a time that is exactly on one can lose it. */
const HALF_FRAME: Seconds = 0.5 / SAMPLE_RATE;

export function openPhoneStage(
  { onBeat, onLost }: StageListener,
  streams: PhoneStreams,
): OpenStage {
  const context = new AudioContext({ sampleRate: SAMPLE_RATE });

  function startLoop(
    buffer: AudioBuffer,
    to: AudioNode,
    at = 0,
    offset = 0,
  ): AudioBufferSourceNode {
    const source = context.createBufferSource();
    source.buffer = buffer;
    source.loop = true;
    // Setting the buffer resets this, so it comes second.
    source.loopEnd = buffer.length / SAMPLE_RATE + HALF_FRAME;
    source.connect(to);
    source.start(at, offset);
    return source;
  }

  function end(source: AudioBufferSourceNode): void {
    source.stop();
    source.disconnect();
    // Frees the source's own copy of the audio without waiting for garbage collection.
    source.buffer = null;
  }

  // Audio events go on where Android has stopped JavaScript's timers.
  const silence = context.createBuffer(2, BEAT_SEC * SAMPLE_RATE, SAMPLE_RATE);
  const heartbeat = startLoop(silence, context.destination);
  heartbeat.onLoopEnded = onBeat;
  context.resume().catch(onLost);

  return {
    graph: context,
    lookaheadSec: LOOKAHEAD_SEC,
    createLane: createLaneFactory(context),
    openStream: (request, to: AudioNode) => streams.openStream(context, request, to),
    loop(buffer: AudioBuffer, to: AudioNode, at, offset) {
      const source = startLoop(buffer, to, at, offset);
      return { dispose: () => end(source) };
    },
    close() {
      heartbeat.onLoopEnded = null;
      end(heartbeat);
      return context.close();
    },
  };
}
