import type { TFunction } from 'i18next';

import { searchFor } from '@/rules/search';
import { soundKey } from '@/rules/soundKey';
import { live } from '@/rules/stamps';
import type { LibrarySound } from '@/stores/library';
import type { Favorite } from '@/types/favorite';
import { CATEGORIES, type Kind } from '@/types/sound';

export type SoundFilter = 'all' | 'favorites' | 'free' | 'premium';

export interface KindSection {
  kind: Kind;
  sounds: LibrarySound[];
}

const KINDS: Kind[] = [...CATEGORIES, 'own'];

export function passesFilter(
  sound: LibrarySound,
  filter: SoundFilter,
  favorites: Record<string, Favorite>,
): boolean {
  if (filter === 'all') return true;
  if (filter === 'favorites') return Boolean(live(favorites[soundKey(sound.ref)]));
  return sound.kind !== 'own' && sound.record.tier === filter;
}

function physicalWords(sound: LibrarySound, t: TFunction): string {
  if (sound.kind === 'own') return t(`library.origins.${sound.record.origin}`);
  const { id } = sound.record;
  return `${t(`sounds.${id}.about`)} ${t(`sounds.${id}.words`)}`;
}

/** The sounds whose name, kind or description match what was typed. */
export function searchSounds(sounds: LibrarySound[], query: string, t: TFunction): LibrarySound[] {
  if (query === '') return sounds;
  const matches = searchFor(query);
  return sounds.filter((sound) =>
    matches(`${sound.name} ${t(`kinds.${sound.kind}.name`)}`, physicalWords(sound, t)),
  );
}

/** Groups sounds in the Library's order, and leaves out the kinds that have none. */
export function byKind(sounds: LibrarySound[]): KindSection[] {
  return KINDS.map((kind) => ({
    kind,
    sounds: sounds.filter((sound) => sound.kind === kind),
  })).filter((section) => section.sounds.length > 0);
}
