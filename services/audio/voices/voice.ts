import type { GraphNode } from '@/ports/audioGraph';
import type { Source, Stage } from '@/ports/audioOutput';

export interface Outlet {
  node: GraphNode;
  /** Audio that was still loading when the voice began turned out to be unreadable. */
  onFailure(): void;
}

export interface Sounding extends Source {
  /** Called on each beat, to schedule what comes next. */
  advance(): void;
}

/** A sound that has loaded enough to begin at once. */
export type Voice = (stage: Stage, outlet: Outlet) => Sounding;

export function together(voices: Voice[]): Voice {
  return (stage, outlet) => {
    const parts = voices.map((voice) => voice(stage, outlet));
    return {
      advance: () => parts.forEach((part) => part.advance()),
      dispose: () => parts.forEach((part) => part.dispose()),
    };
  };
}
