import type { AudioBuffer, AudioContext, AudioNode } from 'react-native-audio-api';

import type { Stage } from '@/ports/audioOutput';
import { type Frames, SAMPLE_RATE } from '@/types/units';

/** A gap is filled with silent buffers of these lengths, longest first. */
const SILENCE_FRAMES: Frames[] = [24_000, 4_800, 960, 192, 48];

/**
 * Lanes on the phone library's buffer queue, which lasts all night where new sources would leak.
 * A queue takes no start time, so the delay before a take is queued as silence.
 */
export function createLaneFactory(context: AudioContext): Stage['createLane'] {
  const silences = SILENCE_FRAMES.map((frames) => context.createBuffer(2, frames, SAMPLE_RATE));

  return (destination: AudioNode, sampleRate) => {
    const queue = context.createBufferQueueSource();
    // The queue ignores the sample rate of its buffers. This makes it read all at `sampleRate`.
    queue.playbackRate.value = sampleRate / SAMPLE_RATE;
    queue.connect(destination);
    // The library's default `offset` of -1 throws a RangeError.
    queue.start(0, 0);
    let endFrame: Frames = 0;

    function enqueueBuffer(buffer: AudioBuffer): void {
      queue.enqueueBuffer(buffer);
      endFrame += buffer.length;
    }

    return {
      add(buffer: AudioBuffer, at) {
        // An empty queue plays the next buffer immediately.
        endFrame = Math.max(endFrame, Math.round(context.currentTime * sampleRate));
        const startFrame = Math.round(at * sampleRate);
        for (const silence of silences) {
          while (endFrame + silence.length <= startFrame) enqueueBuffer(silence);
        }
        enqueueBuffer(buffer);
      },
      dispose() {
        queue.stop();
        queue.clearBuffers();
        queue.disconnect();
      },
    };
  };
}
