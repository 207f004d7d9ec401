import type { AudioGraph } from '@/ports/audioGraph';
import type { Cancel, Clock } from '@/ports/clock';

/** Longer than a Bluetooth speaker takes to wake. */
const CHECK_MS = 3000;

/** Notices an audio clock that stands still, which is the only sign of some dead outputs. */
export function watchForStall(graph: AudioGraph, clock: Clock, onStall: () => void): Cancel {
  let cancel: Cancel;
  function checkLater(): void {
    const seen = graph.currentTime;
    cancel = clock.after(CHECK_MS, () => (graph.currentTime > seen ? checkLater() : onStall()));
  }
  checkLater();
  return () => cancel();
}
