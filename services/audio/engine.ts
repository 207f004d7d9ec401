import type { AudioOutput, StageListener } from '@/ports/audioOutput';
import type { Cancel, Clock } from '@/ports/clock';
import type { Seconds } from '@/types/units';

import type { Fade } from './fade';
import { createLayerRack, type LayerRack, type OnLayerFailure } from './layerRack';
import { createMasterBus } from './masterBus';
import { watchForStall } from './watchdog';

const STOP_RAMP_SEC: Seconds = 0.08;
/** The system holds about this much sound, and closing any sooner would cut the ramp. */
const DRAIN_SEC: Seconds = 0.15;

interface EngineListener extends StageListener {
  onLayerFailure: OnLayerFailure;
  onClosed(): void;
}

export interface Engine {
  setLayers: LayerRack['setLayers'];
  removeFailedLayers: LayerRack['removeFailedLayers'];
  hasPlayableLayer: LayerRack['hasPlayableLayer'];
  setFade: Fade['follow'];
  setVolume(volume: number): void;
  /** Ramps to silence, then closes. */
  windDown(): void;
  close(): Promise<void>;
}

/**
 * One run of sound, from a tap to a pause. It is closed, never suspended, because the phone
 * library restarts a suspended context by itself.
 */
export function openEngine(
  output: AudioOutput,
  clock: Clock,
  volume: number,
  listener: EngineListener,
): Engine {
  const stage = output.open({ onBeat, onLost });
  const bus = createMasterBus(stage.graph, clock, volume);
  const rack = createLayerRack(stage, bus.input, listener.onLayerFailure);
  let cancelTimer: Cancel = watchForStall(stage.graph, clock, onLost);
  let closeAt: Seconds | null = null;
  let closed: Promise<void> | null = null;

  function onBeat(): void {
    if (closeAt === null) {
      rack.advance();
      bus.fade.correct();
      listener.onBeat();
    } else if (stage.graph.currentTime >= closeAt) {
      void close();
    }
  }

  function onLost(): void {
    if (closeAt === null) listener.onLost();
    else void close();
  }

  function close(): Promise<void> {
    closeAt = 0;
    cancelTimer();
    rack.dispose();
    closed ??= stage.close().then(listener.onClosed);
    return closed;
  }

  return {
    setLayers: rack.setLayers,
    removeFailedLayers: rack.removeFailedLayers,
    hasPlayableLayer: rack.hasPlayableLayer,
    setFade: bus.fade.follow,
    setVolume: bus.setVolume,
    close,
    windDown() {
      closeAt = bus.setVolume(0, STOP_RAMP_SEC) + DRAIN_SEC;
      // A beat closes it where timers are stopped, and the timer where the output is.
      cancelTimer();
      cancelTimer = clock.after((closeAt - stage.graph.currentTime) * 1000, () => void close());
    },
  };
}
