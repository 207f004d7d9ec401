import type { Gain } from '@/types/units';

import { loudness } from '../kit/loudness';
import { fromDb, rms, scaleStereo, type Decibels } from '../kit/signal';
import { renderAtMeanPace, type SoundAudio } from './perform';

const TARGET_LUFS: Decibels = -25;

/** The gain that brings a sound, played at its mean pace, to the library's loudness. */
export function gainToTarget(audio: SoundAudio): Gain {
  const played = renderAtMeanPace(audio);
  // A model's own level may lie under the meter's gate, so it is measured near full scale.
  const lift = 1 / Math.hypot(...played.map(rms));
  const gain = lift * fromDb(TARGET_LUFS - loudness(scaleStereo(played, lift)));
  if (!Number.isFinite(gain)) throw new Error('The render is silent, or a sample is not a number.');
  return gain;
}

export function amplify(
  { bed, takes }: SoundAudio,
  bedGain: Gain,
  takesGain = bedGain,
): SoundAudio {
  return {
    bed: bed && scaleStereo(bed, bedGain),
    takes: takes && { ...takes, clips: takes.clips.map((clip) => scaleStereo(clip, takesGain)) },
  };
}
