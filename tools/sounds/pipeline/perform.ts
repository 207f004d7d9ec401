import { planTakes } from '@/rules/takePlan';
import type { Gap } from '@/types/sound';
import type { Hertz, Seconds } from '@/types/units';

import { addStereo, durationOf, stereoSilence, type Stereo } from '../kit/signal';

/** One sound's samples. */
export interface SoundAudio {
  bed?: Stereo;
  /** `decodeRate` is known only after encoding. */
  takes?: { clips: Stereo[]; gap: Gap; decodeRate?: Hertz };
}

/** Mixes the takes over the looping bed on the app's own schedule, for measurement. */
function renderPerformance(
  drawFraction: () => number,
  { bed, takes }: SoundAudio,
  seconds: Seconds,
): Stereo {
  const output = stereoSilence(seconds);
  if (bed) {
    for (let at = 0; at < seconds; at += durationOf(bed[0])) addStereo(output, bed, at);
  }
  if (takes) {
    const durations = takes.clips.map(([left]) => durationOf(left));
    for (const cue of planTakes({ durations, gap: takes.gap, first: 0 }, drawFraction)) {
      if (cue.at >= seconds) break;
      addStereo(output, takes.clips[cue.take], cue.at);
    }
  }
  return output;
}

/** Makes `planTakes` cycle through the takes in index order, so that each has equal weight. */
const drawZero = (): number => 0;

/** The whole bed, and whole rounds of the takes with the mean gap after each. */
export function renderAtMeanPace({ bed, takes }: SoundAudio): Stereo {
  const bedSec = bed ? durationOf(bed[0]) : 0;
  if (!takes) return renderPerformance(drawZero, { bed }, bedSec);
  const gapSec = (takes.gap.minSec + takes.gap.maxSec) / 2;
  const roundSec = takes.clips.reduce((sum, [left]) => sum + durationOf(left) + gapSec, 0);
  const paced = { ...takes, gap: { minSec: gapSec, maxSec: gapSec } };
  return renderPerformance(
    drawZero,
    { bed, takes: paced },
    roundSec * Math.max(1, Math.ceil(bedSec / roundSec)),
  );
}
