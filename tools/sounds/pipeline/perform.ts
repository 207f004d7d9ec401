import type { Gap } from '@/types/sound';
import type { Seconds } from '@/types/units';

import { Random } from '../kit/random';
import { addStereo, durationOf, stereoSilence, type Stereo } from '../kit/signal';

/** One sound's samples. */
export interface SoundAudio {
  bed?: Stereo;
  takes?: { clips: Stereo[]; gap: Gap };
}

function* shuffledForever(random: Random, clips: Stereo[]): Generator<Stereo> {
  let last: Stereo | undefined;
  for (;;) {
    const round = random.shuffle(clips);
    if (round[0] === last) round.reverse();
    last = round.at(-1);
    yield* round;
  }
}

/** Lays shuffled takes, at most two at once, over the looping bed, so that they can be measured. */
export function perform(random: Random, { bed, takes }: SoundAudio, seconds: Seconds): Stereo {
  const output = stereoSilence(seconds);
  if (bed) {
    for (let at = 0; at < seconds; at += durationOf(bed[0])) addStereo(output, bed, at);
  }
  if (takes) {
    let at = 0;
    let otherLaneFree = 0;
    for (const clip of shuffledForever(random, takes.clips)) {
      if (at >= seconds) break;
      addStereo(output, clip, at);
      const end = at + durationOf(clip[0]);
      at = Math.max(otherLaneFree, end + random.between(takes.gap.minSec, takes.gap.maxSec));
      otherLaneFree = end;
    }
  }
  return output;
}

/** The whole bed, and whole rounds of the takes with the mean gap after each. */
export function atMeanPace({ bed, takes }: SoundAudio): Stereo {
  const random = new Random('mean pace');
  const bedSec = bed ? durationOf(bed[0]) : 0;
  if (!takes) return perform(random, { bed }, bedSec);
  const gapSec = (takes.gap.minSec + takes.gap.maxSec) / 2;
  const roundSec = takes.clips.reduce((sum, [left]) => sum + durationOf(left) + gapSec, 0);
  const paced = { ...takes, gap: { minSec: gapSec, maxSec: gapSec } };
  return perform(
    random,
    { bed, takes: paced },
    roundSec * Math.max(1, Math.ceil(bedSec / roundSec)),
  );
}
