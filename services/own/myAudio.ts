import { nameProblem, tidyName } from '@/rules/names';
import { live, markDeleted, markEdited } from '@/rules/stamps';
import type { Core } from '@/services/core';
import type { UserSound } from '@/types/userSound';

const NO_FILE = { status: 'missing', localPath: null } as const;

/** Edits saved user sounds. It writes only their records: subscribers update files and mixes. */
export interface MyAudio {
  renameSound(soundId: string, name: string): void;
  deleteSound(soundId: string): void;
  /** Deletes a link sound's file on this device, and keeps its record. */
  removeDownload(soundId: string): void;
}

export function createMyAudio({ clock, stores: { userSounds } }: Core): MyAudio {
  function updateSound(soundId: string, applyChange: (sound: UserSound) => UserSound): void {
    const sound = live(userSounds.getState()[soundId]);
    if (sound) userSounds.setState({ [soundId]: applyChange(sound) });
  }

  return {
    renameSound(soundId, name) {
      if (nameProblem(name)) return;
      updateSound(soundId, (sound) => markEdited({ ...sound, name: tidyName(name) }, clock.now()));
    },
    deleteSound(soundId) {
      updateSound(soundId, (sound) => markDeleted({ ...sound, ...NO_FILE }, clock.now()));
    },
    removeDownload(soundId) {
      updateSound(soundId, (sound) => (sound.origin === 'link' ? { ...sound, ...NO_FILE } : sound));
    },
  };
}
