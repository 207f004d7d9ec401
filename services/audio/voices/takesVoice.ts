import type { Samples } from '@/ports/audioGraph';
import { laneCount, planTakes, type TakePool } from '@/rules/takePlan';
import type { Hertz, Seconds } from '@/types/units';

import { soonest } from '../soonest';
import type { Delivery } from './backlog';
import type { Voice } from './voice';

interface Takes extends TakePool {
  deliveries: Delivery[];
  sampleRate: Hertz;
  /** The wait before the first take. */
  delaySec: Seconds;
}

/** Schedules a plan of takes, keeping the stage's lanes filled ahead of the audio clock. */
export function createTakesVoice(takes: Takes, fraction: () => number): Voice {
  return (stage, outlet) => {
    const lanes = Array.from({ length: laneCount(takes.gap) }, () =>
      stage.createLane(outlet.node, takes.sampleRate),
    );
    const loaded = new Map<number, Samples>();
    const plan = planTakes(takes, fraction);
    let cue = plan.next().value;
    let origin = stage.graph.currentTime + takes.delaySec;

    function advance(): void {
      const horizon = stage.graph.currentTime + stage.lookaheadSec;
      while (origin + cue.at < horizon) {
        const samples = loaded.get(cue.take);
        if (!samples) return;
        // A take that is late delays the whole plan, so that none is cut or crowded.
        origin = Math.max(origin, soonest(stage.graph) - cue.at);
        lanes[cue.lane].add(samples, origin + cue.at);
        cue = plan.next().value;
      }
    }

    const cancels = takes.deliveries.map((deliver, take) =>
      deliver((samples) => {
        loaded.set(take, samples);
        advance();
      }, outlet.onFailure),
    );

    return {
      advance,
      dispose() {
        for (const cancel of cancels) cancel();
        for (const lane of lanes) lane.dispose();
      },
    };
  };
}
