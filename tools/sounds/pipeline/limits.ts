import { SAMPLE_RATE } from '@/types/units';

import { measureTruePeak } from '../kit/loudness';
import { durationOf } from '../kit/signal';
import { renderAtMeanPace, type SoundAudio } from './perform';

const SHORTEST_BED_SEC = 31;
const LONGEST_TAKE_SEC = 30;
const FEWEST_TAKES = 3;
/** With the bed's opening, this is 24 MB at `SAMPLE_RATE`. */
const BUDGET_SEC = 58;
const HIGHEST_PEAK_DB = -3;

/** Returns a message for each of the library's limits that `audio` breaks. */
export function findBrokenLimits(audio: SoundAudio): string[] {
  const bedSec = audio.bed ? durationOf(audio.bed[0]) : 0;
  const takesSec = audio.takes?.clips.map(([left]) => durationOf(left)) ?? [];
  const rateRatio = (audio.takes?.decodeRate ?? SAMPLE_RATE) / SAMPLE_RATE;
  const totalSec = takesSec.reduce((sum, seconds) => sum + seconds * rateRatio, bedSec);
  const peak = measureTruePeak(renderAtMeanPace(audio), HIGHEST_PEAK_DB - 1);
  return [
    audio.bed && bedSec < SHORTEST_BED_SEC && `The bed is under ${SHORTEST_BED_SEC} s.`,
    audio.takes && takesSec.length < FEWEST_TAKES && `It has under ${FEWEST_TAKES} takes.`,
    Math.max(...takesSec) > LONGEST_TAKE_SEC && `A take is over ${LONGEST_TAKE_SEC} s.`,
    totalSec > BUDGET_SEC && `It needs the memory of ${totalSec.toFixed(1)} s, over ${BUDGET_SEC}.`,
    peak > HIGHEST_PEAK_DB && `It peaks at ${peak.toFixed(1)} dBTP, over ${HIGHEST_PEAK_DB}.`,
  ].filter((fault) => typeof fault === 'string');
}
