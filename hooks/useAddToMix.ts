import { useTranslation } from 'react-i18next';

import type { LibrarySound } from '@/stores/library';

import { useApp } from './useApp';

/** Adds a sound to the draft from outside the Mixer, where only a message can show that it worked. */
export function useAddToMix(): (sound: LibrarySound) => void {
  const { t } = useTranslation();
  const { say, services } = useApp();
  return (sound) => {
    if (!services.draft.addSound(sound)) return;
    say(t('library.added', { name: sound.name }));
  };
}
