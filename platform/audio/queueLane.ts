import type { AudioBuffer, AudioContext, AudioNode } from 'react-native-audio-api';

import type { Lane } from '@/ports/audioOutput';
import { type Frames, SAMPLE_RATE } from '@/types/units';

/** Gaps are counted out in these, like coins. */
const SILENCE_FRAMES: Frames[] = [24_000, 4_800, 960, 192, 48];

/**
 * Lanes on the phone library's buffer queue, which lasts all night where new sources would leak.
 * A queue takes no start time, so the wait before a take is queued as silence.
 */
export function queueLanes(context: AudioContext): (to: AudioNode) => Lane {
  const silences = SILENCE_FRAMES.map((frames) => context.createBuffer(2, frames, SAMPLE_RATE));

  return (to) => {
    const queue = context.createBufferQueueSource();
    queue.connect(to);
    // Its own default offset is one that it refuses.
    queue.start(0, 0);
    let filledTo: Frames = 0;

    function enqueue(buffer: AudioBuffer): void {
      queue.enqueueBuffer(buffer);
      filledTo += buffer.length;
    }

    return {
      add(buffer: AudioBuffer, at) {
        // A queue that ran dry plays what it gets at once.
        filledTo = Math.max(filledTo, Math.round(context.currentTime * SAMPLE_RATE));
        const start = Math.round(at * SAMPLE_RATE);
        for (const silence of silences) {
          while (filledTo + silence.length <= start) enqueue(silence);
        }
        enqueue(buffer);
      },
      dispose() {
        queue.stop();
        queue.clearBuffers();
        queue.disconnect();
      },
    };
  };
}
