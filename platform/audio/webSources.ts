import type { Stage } from '@/ports/audioOutput';
import { SAMPLE_RATE, type Seconds } from '@/types/units';

/** Loops and lanes on standard Web Audio, where each take is a source of its own. */
export function webSources(context: BaseAudioContext): Pick<Stage, 'loop' | 'createLane'> {
  function sourceOf(buffer: AudioBuffer, to: AudioNode): AudioBufferSourceNode {
    const source = context.createBufferSource();
    source.buffer = buffer;
    source.connect(to);
    return source;
  }

  function end(source: AudioBufferSourceNode): void {
    source.stop();
    source.disconnect();
    source.buffer = null;
  }

  return {
    loop(buffer: AudioBuffer, to: AudioNode, at, offset) {
      const source = sourceOf(buffer, to);
      source.loop = true;
      source.start(at, offset);
      return { dispose: () => end(source) };
    },

    createLane(to: AudioNode) {
      const endTimes = new Map<AudioBufferSourceNode, Seconds>();
      function clearEndedBy(time: Seconds): void {
        for (const [source, endTime] of endTimes) {
          if (endTime >= time) return;
          end(source);
          endTimes.delete(source);
        }
      }
      return {
        add(buffer: AudioBuffer, at) {
          clearEndedBy(context.currentTime);
          const source = sourceOf(buffer, to);
          // A start between two frames is interpolated, which dulls the take.
          source.start(Math.round(at * SAMPLE_RATE) / SAMPLE_RATE);
          endTimes.set(source, at + buffer.duration);
        },
        dispose: () => clearEndedBy(Infinity),
      };
    },
  };
}
