import type { GraphNode } from '@/ports/audioGraph';
import type { Source, Stage, StreamRequest } from '@/ports/audioOutput';
import { between } from '@/rules/numbers';
import type { Seconds } from '@/types/units';

/** An equal-power fade curve is approximated by this many linear ramps. */
const FADE_SEGMENT_COUNT = 5;

interface Interval {
  start: Seconds;
  end: Seconds;
}

/** A stream behind a gain node, which is 0 except during an iteration of the loop. */
interface StreamPlayer extends Source {
  isReady(): boolean;
  /** Starts now. Both fades are scheduled on the audio clock, so a late beat cannot delay them. */
  playIteration(fadeIn: Interval, fadeOut: Interval): void;
  /** Replaces the scheduled fade-out, if `fadeOut` starts earlier. */
  rescheduleFadeOut(fadeOut: Interval): void;
  resetFinishedStream(): void;
}

export function createStreamPlayer(
  stage: Stage,
  request: StreamRequest,
  destination: GraphNode,
): StreamPlayer {
  const envelope = stage.graph.createGain();
  envelope.gain.value = 0;
  envelope.connect(destination);
  let isLoaded = false;
  let scheduledFadeOut: Interval | null = null;

  function onReady(): void {
    isLoaded = true;
    request.onReady();
  }
  const stream = stage.openStream({ ...request, onReady }, envelope);

  function scheduleFade({ start, end }: Interval, computeGain: (angle: number) => number): void {
    envelope.gain.setValueAtTime(computeGain(0), start);
    for (let segment = 1; segment <= FADE_SEGMENT_COUNT; segment++) {
      const progress = segment / FADE_SEGMENT_COUNT;
      const gain = computeGain((progress * Math.PI) / 2);
      envelope.gain.linearRampToValueAtTime(gain, between(start, end, progress));
    }
  }

  return {
    isReady: () => isLoaded && !scheduledFadeOut,
    playIteration(fadeIn, fadeOut) {
      scheduledFadeOut = fadeOut;
      stream.startPlayback();
      scheduleFade(fadeIn, Math.sin);
      scheduleFade(fadeOut, Math.cos);
    },
    rescheduleFadeOut(fadeOut) {
      if (!scheduledFadeOut || scheduledFadeOut.start <= fadeOut.start) return;
      envelope.gain.cancelScheduledValues(fadeOut.start);
      scheduleFade(fadeOut, Math.cos);
    },
    resetFinishedStream() {
      if (!scheduledFadeOut || stage.graph.currentTime < scheduledFadeOut.end) return;
      scheduledFadeOut = null;
      stream.resetPlayback();
    },
    dispose() {
      stream.dispose();
      envelope.disconnect();
    },
  };
}
