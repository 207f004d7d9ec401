import { BEAT_SEC, type OpenStage, type StageListener } from '@/ports/audioOutput';
import { SAMPLE_RATE, type Seconds } from '@/types/units';

import { webSources } from './webSources';
import { createStreamOpener } from './webStream';

/** A hidden tab that has been silent for a while runs its timers only once a minute. */
const LOOKAHEAD_SEC: Seconds = 70;

export function openWebStage({ onBeat, onLost }: StageListener): OpenStage {
  const context = new AudioContext({ sampleRate: SAMPLE_RATE });
  const beat = setInterval(onBeat, BEAT_SEC * 1000);
  context.onstatechange = () => {
    if (context.state !== 'running') onLost();
  };

  return {
    ...webSources(context),
    openStream: createStreamOpener(context, onLost),
    graph: context,
    lookaheadSec: LOOKAHEAD_SEC,
    async close() {
      clearInterval(beat);
      context.onstatechange = null;
      if (context.state !== 'closed') await context.close();
    },
  };
}
