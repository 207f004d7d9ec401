import type { Draft } from '@/types/draft';
import type { Mix, MixLayer } from '@/types/mix';
import type { SoundRef } from '@/types/sound';

import { hasSound } from './layers';

export const EMPTY_DRAFT: Draft = { mixId: null, name: null, layers: [], isEdited: false };

export function draftOfLayer(layer: MixLayer): Draft {
  return { ...EMPTY_DRAFT, layers: [layer] };
}

export function draftOfMix({ id, name, layers }: Mix): Draft {
  return { mixId: id, name, layers, isEdited: false };
}

export function isSoloOf(draft: Draft, ref: SoundRef): boolean {
  return draft.name === null && draft.layers.length === 1 && hasSound(draft.layers, ref);
}

export function hasUnsavedWork(draft: Draft): boolean {
  return draft.isEdited && draft.layers.length > 0;
}
