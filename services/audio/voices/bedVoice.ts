import type { Samples } from '@/ports/audioGraph';
import type { Source, Stage } from '@/ports/audioOutput';
import { type Gain, SAMPLE_RATE, type Seconds } from '@/types/units';

import { soonest } from '../soonest';
import type { Delivery } from './backlog';
import type { Outlet, Voice } from './voice';

/** Long enough for the phone library to copy a bed before it is due. */
const HANDOVER_LEAD_SEC: Seconds = 0.2;
const HANDOVER_SEC: Seconds = 0.03;

interface Loop extends Source {
  crossTo(gain: Gain, at: Seconds): void;
}

function startLoop(
  stage: Stage,
  outlet: Outlet,
  samples: Samples,
  start: { at: Seconds; offset: Seconds; gain: Gain },
): Loop {
  const level = stage.graph.createGain();
  level.gain.value = start.gain;
  level.connect(outlet.node);
  const source = stage.loop(samples, level, start.at, start.offset);
  return {
    crossTo(gain, at) {
      level.gain.setValueAtTime(start.gain, at);
      level.gain.linearRampToValueAtTime(gain, at + HANDOVER_SEC);
    },
    dispose() {
      source.dispose();
      level.disconnect();
    },
  };
}

/** Plays a bed's opening at once, then crosses to the same place in the whole bed. */
export function bedVoice(opening: Samples, bed: Delivery): Voice {
  // Taken out when the voice begins, so that the opening is freed after the handover.
  const unplayed = [opening];
  const openingSec = opening.length / SAMPLE_RATE;

  return (stage, outlet) => {
    const startAt = soonest(stage.graph);
    const loops = unplayed
      .splice(0)
      .map((samples) => startLoop(stage, outlet, samples, { at: startAt, offset: 0, gain: 1 }));
    let handedOverAt = Infinity;

    const cancel = bed((samples) => {
      const at = soonest(stage.graph, HANDOVER_LEAD_SEC);
      const offset = (at - startAt) % openingSec;
      loops.push(startLoop(stage, outlet, samples, { at, offset, gain: 0 }));
      loops[0].crossTo(0, at);
      loops[1].crossTo(1, at);
      handedOverAt = at + HANDOVER_SEC;
    }, outlet.onFailure);

    return {
      advance() {
        if (loops.length > 1 && stage.graph.currentTime > handedOverAt) loops.shift()?.dispose();
      },
      dispose() {
        cancel();
        for (const loop of loops) loop.dispose();
      },
    };
  };
}
