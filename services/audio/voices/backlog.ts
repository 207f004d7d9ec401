import pLimit from 'p-limit';

import type { Samples } from '@/ports/audioGraph';
import type { Cancel } from '@/ports/clock';
import type { Clip } from '@/types/sound';
import type { Hertz } from '@/types/units';

export type DecodeClip = (clip: Clip, sampleRate?: Hertz) => Promise<Samples>;

/** Audio that arrives after its voice has begun. */
export type Delivery = (onLoaded: (samples: Samples) => void, onFailure: () => void) => Cancel;

/** Decodes one file at a time, which keeps memory's peak low and leaves a core for the next tap. */
export function createBacklog(decode: DecodeClip): (clip: Clip, sampleRate?: Hertz) => Delivery {
  const runSerially = pLimit(1);
  return (clip, sampleRate) => (onLoaded, onFailure) => {
    let isCanceled = false;
    void runSerially(async () => {
      if (isCanceled) return;
      try {
        const samples = await decode(clip, sampleRate);
        if (!isCanceled) onLoaded(samples);
      } catch (error) {
        console.warn(error);
        if (!isCanceled) onFailure();
      }
    });
    return () => {
      isCanceled = true;
    };
  };
}

export function alreadyLoaded(samples: Samples): Delivery {
  return (onLoaded) => {
    onLoaded(samples);
    return () => undefined;
  };
}
