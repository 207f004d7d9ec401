import pLimit from 'p-limit';

import type { Samples } from '@/ports/audioGraph';
import type { Cancel } from '@/ports/clock';
import type { Clip } from '@/types/sound';

export type DecodeClip = (clip: Clip) => Promise<Samples>;

/** Audio that arrives after its voice has begun. */
export type Delivery = (onLoaded: (samples: Samples) => void, onFailure: () => void) => Cancel;

/** Decodes one file at a time, which keeps memory's peak low and leaves a core for the next tap. */
export function createBacklog(decode: DecodeClip): (clip: Clip) => Delivery {
  const inTurn = pLimit(1);
  return (clip) => (onLoaded, onFailure) => {
    let isWanted = true;
    void inTurn(async () => {
      try {
        const samples = isWanted && (await decode(clip));
        if (samples && isWanted) onLoaded(samples);
      } catch {
        if (isWanted) onFailure();
      }
    });
    return () => {
      isWanted = false;
    };
  };
}

export function alreadyLoaded(samples: Samples): Delivery {
  return (onLoaded) => {
    onLoaded(samples);
    return () => undefined;
  };
}
