import type { TFunction } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { CATALOGUE, type CatalogueSound } from '@/data/catalogue';
import { SHORT_SOUND_SEC } from '@/rules/layers';
import { getTrimmedDuration } from '@/rules/own/trim';
import { soundKey } from '@/rules/soundKey';
import { allLive } from '@/rules/stamps';
import type { IconName } from '@/theme';
import type { Entitlement } from '@/types/entitlement';
import type { MixLayer } from '@/types/mix';
import type { Category, SoundKey, SoundRef } from '@/types/sound';
import type { Seconds } from '@/types/units';
import type { UserSound } from '@/types/userSound';

import type { Collection } from './archive/archive';

/** A bundled or own sound, as screens show it and playback finds it. */
export type LibrarySound = {
  ref: SoundRef;
  name: string;
  icon: IconName;
  isShort: boolean;
  /** `downloadable` is a link sound whose file is not on this device. */
  availability: 'ready' | 'locked' | 'downloadable' | 'downloading' | 'missing';
} & ({ kind: Category; record: CatalogueSound } | { kind: 'own'; record: UserSound });

export type OwnSound = Extract<LibrarySound, { kind: 'own' }>;
export type BundledSound = Extract<LibrarySound, { kind: Category }>;

export type Library = ReadonlyMap<SoundKey, LibrarySound>;

export const ORIGIN_ICONS: Record<UserSound['origin'], IconName> = {
  recorded: 'microphone',
  imported: 'file-music',
  link: 'link-variant',
};

function fromCatalogue(record: CatalogueSound, isUnlocked: boolean, t: TFunction): LibrarySound {
  return {
    record,
    kind: record.category,
    ref: { kind: 'bundled', id: record.id },
    name: t(`sounds.${record.id}.name`),
    icon: record.icon,
    isShort: record.isShort,
    availability: isUnlocked || record.tier === 'free' ? 'ready' : 'locked',
  };
}

export function createOwnSound(record: UserSound): OwnSound {
  const { status, origin } = record;
  const absence = origin === 'link' ? 'downloadable' : 'missing';
  return {
    record,
    kind: 'own',
    ref: { kind: 'user', id: record.id },
    name: record.name,
    icon: ORIGIN_ICONS[origin],
    isShort: getTrimmedDuration(record) <= SHORT_SOUND_SEC,
    availability: status === 'ready' || status === 'downloading' ? status : absence,
  };
}

/** Every sound there is. It follows the unlock and the listener's own audio. */
export function createLibraryStore(
  entitlement: StoreApi<Entitlement>,
  userSounds: Collection<UserSound>,
  t: TFunction,
): StoreApi<Library> {
  function gather(): Library {
    const { premiumUnlocked } = entitlement.getState();
    const bundled = CATALOGUE.map((sound) => fromCatalogue(sound, premiumUnlocked, t));
    const own = allLive(userSounds.getState())
      .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt))
      .map(createOwnSound);
    return new Map([...bundled, ...own].map((sound) => [soundKey(sound.ref), sound]));
  }

  const store = createStore(gather);
  userSounds.subscribe(() => store.setState(gather(), true));
  entitlement.subscribe((next, previous) => {
    if (next.premiumUnlocked !== previous.premiumUnlocked) store.setState(gather(), true);
  });
  return store;
}

export interface LayerWithSound {
  layer: MixLayer;
  sound: LibrarySound;
  /** Called on each beat with the file position of a Continuous user sound. */
  onPosition?: (position: Seconds) => void;
}

/** Leaves out a layer whose sound is unknown here, as a newer version's would be. */
export function withSounds(layers: MixLayer[], library: Library): LayerWithSound[] {
  return layers.flatMap((layer) => {
    const sound = library.get(soundKey(layer.soundRef));
    return sound ? [{ layer, sound }] : [];
  });
}

export function filterByAvailability(
  layers: MixLayer[],
  library: Library,
  availability: LibrarySound['availability'],
): LayerWithSound[] {
  return withSounds(layers, library).filter(({ sound }) => sound.availability === availability);
}
