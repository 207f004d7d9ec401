import isEqual from 'fast-deep-equal';

import { FULL_VOLUME, type LayerChange, MAX_SPACING_SEC, type MixLayer } from '@/types/mix';
import type { SoundRef } from '@/types/sound';
import type { Seconds } from '@/types/units';

import { clamp } from './numbers';
import { findFreePosition } from './pad';
import { clampToCircle } from './placement';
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

/** The default layer for a `sound` that is added to `otherLayers`. */
export function createAddedLayer(
  id: string,
  sound: { ref: SoundRef; isShort: boolean },
  otherLayers: MixLayer[],
): MixLayer {
  return {
    ...soloLayer(id, sound.ref),
    ...findFreePosition(otherLayers),
    volume: ADDED_VOLUME,
    mode: sound.isShort ? 'spaced' : 'continuous',
  };
}

export function findLayerBySound(layers: MixLayer[], ref: SoundRef): MixLayer | undefined {
  return layers.find((layer) => soundKey(layer.soundRef) === soundKey(ref));
}

export function hasSound(layers: MixLayer[], ref: SoundRef): boolean {
  return findLayerBySound(layers, ref) !== undefined;
}

export function wholeVolume(volume: number): number {
  return clamp(Math.round(volume), 0, FULL_VOLUME);
}

export type Spacing = Pick<MixLayer, 'spacingMinSec' | 'spacingMaxSec'>;

/** Keeps 0 ≤ min ≤ max ≤ `MAX_SPACING_SEC`. If the bounds cross, the changed one sets both. */
export function changeSpacing(spacing: Spacing, change: Partial<Spacing>): Spacing {
  const next = { ...spacing, ...change };
  const min = clamp(Math.round(next.spacingMinSec), 0, MAX_SPACING_SEC);
  const max = clamp(Math.round(next.spacingMaxSec), 0, MAX_SPACING_SEC);
  const spacingMinSec = min === spacing.spacingMinSec ? Math.min(min, max) : min;
  return { spacingMinSec, spacingMaxSec: Math.max(spacingMinSec, max) };
}

/** Applies `change`, with the position, volume and spacing clamped to their ranges. */
export function changeLayer(layer: MixLayer, change: LayerChange): MixLayer {
  const next = { ...layer, ...change };
  return {
    ...next,
    ...clampToCircle(next),
    ...changeSpacing(layer, change),
    volume: wholeVolume(next.volume),
  };
}

function omitId({ id: _id, ...layer }: MixLayer): Omit<MixLayer, 'id'> {
  return layer;
}

/** Whether both lists have the same sounds with the same settings, in order. Ids are ignored. */
export function hasSameLayers(layers: MixLayer[], otherLayers: MixLayer[]): boolean {
  return isEqual(layers.map(omitId), otherLayers.map(omitId));
}
