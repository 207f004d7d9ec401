import { useState } from 'react';
import { useStore } from 'zustand';

import { hasUnsavedWork } from '@/rules/drafts';
import { hasSound } from '@/rules/layers';
import { allLive, live } from '@/rules/stamps';
import { createOwnSound, type OwnSound, withSounds } from '@/stores/library';
import type { DownloadProgress } from '@/stores/ownAudio';
import type { Draft } from '@/types/draft';
import type { SoundRef } from '@/types/sound';

import { useApp } from './useApp';

interface OwnSoundControl {
  /** The current state, or `initialSound` after a deletion, for the sheet's exit animation. */
  sound: OwnSound;
  downloadProgress: DownloadProgress | null;
  renameSound(name: string): void;
  openTrimEditor(): void;
  deleteSound(): void;
  downloadSound(): void;
  cancelDownload(): void;
  removeDownload(): void;
}

export function useOwnSound(initialSound: OwnSound): OwnSoundControl {
  const { services, stores } = useApp();
  const { linkSounds, myAudio, preview } = services.own;
  const { id } = initialSound.ref;
  const record = useStore(stores.userSounds, (sounds) => live(sounds[id]));
  return {
    sound: record ? createOwnSound(record) : initialSound,
    downloadProgress: useStore(stores.linkDownloads, (downloads) => downloads[id] ?? null),
    renameSound: (name) => myAudio.renameSound(id, name),
    openTrimEditor: () => preview.openSavedSound(id),
    deleteSound: () => myAudio.deleteSound(id),
    downloadSound: () => void linkSounds.downloadSound(id),
    cancelDownload: () => linkSounds.cancelDownload(id),
    removeDownload: () => myAudio.removeDownload(id),
  };
}

/** The saved mixes and unsaved drafts that use `ref`. Read on mount, so a closing sheet keeps its layout. */
export function useDependentMixes(ref: SoundRef): Pick<Draft, 'name' | 'layers'>[] {
  const { drafts, mixes } = useApp().stores;
  const [dependents] = useState(() => {
    const savedMixes = allLive(mixes.getState()).filter(({ layers }) => hasSound(layers, ref));
    const { current, displaced } = drafts.getState();
    const unsavedDrafts = (displaced ? [current, displaced] : [current])
      .filter((draft) => hasUnsavedWork(draft) && hasSound(draft.layers, ref))
      .filter(({ mixId }) => !savedMixes.some(({ id }) => id === mixId));
    return [...savedMixes, ...unsavedDrafts];
  });
  return dependents;
}

/** The link sounds of `source` that have no file on this device. Read on mount. */
export function useMissingLinks(source: Draft): {
  missingSounds: OwnSound[];
  hasReadyLayers: boolean;
} {
  const { library } = useApp().stores;
  const [layers] = useState(() => withSounds(source.layers, library.getState()));
  return {
    missingSounds: layers.flatMap(({ sound }) =>
      sound.kind === 'own' && sound.availability === 'downloadable' ? sound : [],
    ),
    hasReadyLayers: layers.some(({ sound }) => sound.availability === 'ready'),
  };
}
