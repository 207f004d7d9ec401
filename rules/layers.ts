import { FULL_VOLUME, type LayerChange, MAX_SPACING_SEC, type MixLayer } from '@/types/mix';
import type { SoundRef } from '@/types/sound';
import type { Seconds } from '@/types/units';

import { clamp } from './numbers';
import { clampToCircle, freeSpot } from './placement';
import { soundKey } from './soundKey';

/** The longest sound that can be Spaced. */
export const SHORT_SOUND_SEC: Seconds = 30;

const ADDED_VOLUME = 70;

/** A sound played alone: centred, Continuous and at full volume. */
export function soloLayer(id: string, soundRef: SoundRef): MixLayer {
  return {
    id,
    soundRef,
    volume: FULL_VOLUME,
    x: 0,
    y: 0,
    mode: 'continuous',
    spacingMinSec: 5,
    spacingMaxSec: 20,
  };
}

/** A sound as it joins `others` in a mix. */
export function addedLayer(
  id: string,
  sound: { ref: SoundRef; isShort: boolean },
  others: MixLayer[],
): MixLayer {
  return {
    ...soloLayer(id, sound.ref),
    ...freeSpot(others),
    volume: ADDED_VOLUME,
    mode: sound.isShort ? 'spaced' : 'continuous',
  };
}

export function usesSound(layers: MixLayer[], ref: SoundRef): boolean {
  return layers.some((layer) => soundKey(layer.soundRef) === soundKey(ref));
}

export function wholeVolume(volume: number): number {
  return clamp(Math.round(volume), 0, FULL_VOLUME);
}

/** Applies a change within the limits. The end of the spacing that moved pushes the other. */
export function changeLayer(layer: MixLayer, change: LayerChange): MixLayer {
  const next = { ...layer, ...change };
  const min = clamp(Math.round(next.spacingMinSec), 0, MAX_SPACING_SEC);
  const max = clamp(Math.round(next.spacingMaxSec), 0, MAX_SPACING_SEC);
  const spacingMinSec = min === layer.spacingMinSec ? Math.min(min, max) : min;
  return {
    ...next,
    ...clampToCircle(next),
    volume: wholeVolume(next.volume),
    spacingMinSec,
    spacingMaxSec: Math.max(spacingMinSec, max),
  };
}
