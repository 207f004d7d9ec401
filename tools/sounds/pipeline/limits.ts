import { measureTruePeak } from '../kit/loudness';
import { durationOf } from '../kit/signal';
import { renderAtMeanPace, type SoundAudio } from './perform';

const SHORTEST_BED_SEC = 31;
const LONGEST_TAKE_SEC = 30;
const FEWEST_TAKES = 3;
/** With the bed's opening, this is 24 MB once decoded. */
const BUDGET_SEC = 58;
const HIGHEST_PEAK_DB = -3;

/** Says, a sentence each, which of the library's limits a sound breaks. */
export function brokenLimits(audio: SoundAudio): string[] {
  const bedSec = audio.bed ? durationOf(audio.bed[0]) : 0;
  const takesSec = audio.takes?.clips.map(([left]) => durationOf(left)) ?? [];
  const totalSec = takesSec.reduce((sum, seconds) => sum + seconds, bedSec);
  const peak = measureTruePeak(renderAtMeanPace(audio), HIGHEST_PEAK_DB - 1);
  return [
    audio.bed && bedSec < SHORTEST_BED_SEC && `The bed is under ${SHORTEST_BED_SEC} s.`,
    audio.takes && takesSec.length < FEWEST_TAKES && `It has under ${FEWEST_TAKES} takes.`,
    Math.max(...takesSec) > LONGEST_TAKE_SEC && `A take is over ${LONGEST_TAKE_SEC} s.`,
    totalSec > BUDGET_SEC && `It lasts ${totalSec.toFixed(1)} s in all, over ${BUDGET_SEC}.`,
    peak > HIGHEST_PEAK_DB && `It peaks at ${peak.toFixed(1)} dBTP, over ${HIGHEST_PEAK_DB}.`,
  ].filter((fault) => typeof fault === 'string');
}
