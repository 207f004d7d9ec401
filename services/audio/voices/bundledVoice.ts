import { between } from '@/rules/numbers';
import type { Gap, SoundFiles, TakeFiles } from '@/types/sound';
import { SAMPLE_RATE } from '@/types/units';

import { alreadyLoaded, createBacklog, type DecodeClip } from './backlog';
import { bedVoice } from './bedVoice';
import { createTakesVoice } from './takesVoice';
import { together, type Voice } from './voice';

/** How long a bed is heard alone before its first take. */
const FIRST_TAKE: Gap = { minSec: 0.5, maxSec: 2.5 };

/** Loads a bundled sound's first moments. With a `spacing`, only its takes play, that far apart. */
export type LoadBundled = (sound: SoundFiles, spacing: Gap | null) => Promise<Voice>;

export function createBundledLoader(decode: DecodeClip, fraction: () => number): LoadBundled {
  const queueDecode = createBacklog(decode);

  async function loadTakes(takes: TakeFiles, isOverBed: boolean): Promise<Voice> {
    const { clips, gap, decodeRate: sampleRate } = takes;
    const first = Math.floor(fraction() * clips.length);
    const deliveries = clips.map((clip) => queueDecode(clip, sampleRate));
    if (!isOverBed) deliveries[first] = alreadyLoaded(await decode(clips[first], sampleRate));
    const durations = clips.map((clip) => clip.frames / SAMPLE_RATE);
    const delaySec = isOverBed ? between(FIRST_TAKE.minSec, FIRST_TAKE.maxSec, fraction()) : 0;
    return createTakesVoice({ deliveries, sampleRate, durations, gap, first, delaySec }, fraction);
  }

  return async ({ bed, takes }, spacing) => {
    const voices: Voice[] = [];
    if (bed && !spacing) voices.push(bedVoice(await decode(bed.opening), queueDecode(bed.loop)));
    const hasBed = voices.length > 0;
    if (takes) voices.push(await loadTakes({ ...takes, gap: spacing ?? takes.gap }, hasBed));
    return together(voices);
  };
}
