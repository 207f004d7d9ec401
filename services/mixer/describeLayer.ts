import type { TFunction } from 'i18next';

import { soundKey } from '@/rules/soundKey';
import { type Library, type LibrarySound, withSounds } from '@/stores/library';
import type { MixLayer, Position } from '@/types/mix';
import type { SoundRef } from '@/types/sound';

export type LayerSound = Pick<LibrarySound, 'name' | 'icon' | 'kind' | 'isShort' | 'availability'>;

/** A layer's sound for display. One that `library` lacks, as sync can bring, counts as missing. */
export function describeLayerSound(ref: SoundRef, library: Library, t: TFunction): LayerSound {
  return (
    library.get(soundKey(ref)) ?? {
      name: t('draft.unknownSound'),
      icon: 'help',
      kind: 'own',
      isShort: false,
      availability: 'missing',
    }
  );
}

export function getSoundNames(layers: MixLayer[], library: Library): string[] {
  return withSounds(layers, library).map(({ sound }) => sound.name);
}

/** A position in words: "Center", "Full left" or "55% left, 40% behind". */
export function describePosition({ x, y }: Position, t: TFunction): string {
  if (Math.abs(x) === 1) return t(x < 0 ? 'mixer.position.fullLeft' : 'mixer.position.fullRight');
  const axes = [
    { direction: x < 0 ? 'left' : 'right', percent: Math.round(100 * Math.abs(x)) },
    { direction: y < 0 ? 'behind' : 'front', percent: Math.round(100 * Math.abs(y)) },
  ] as const;
  const phrases = axes
    .filter(({ percent }) => percent > 0)
    .map(({ direction, percent }) => t(`mixer.position.${direction}`, { percent }));
  return phrases.join(', ') || t('mixer.position.center');
}
