import { useTranslation } from 'react-i18next';

import { useApp } from './useApp';
import { useSheets } from './useSheets';

interface SaveDraft {
  /** Saves, after asking for a name or for consent to stop syncing where either is needed. */
  requestSave(): void;
  requestSaveAs(): void;
  overwriteMix(): void;
}

export function useSaveDraft(): SaveDraft {
  const { t } = useTranslation();
  const { say, services } = useApp();
  const { open } = useSheets();
  const requestSaveAs = (): void => open({ name: 'mixName', mix: null });

  function overwriteMix(): void {
    const mix = services.mixes.saveDraft();
    if (mix) say(t('mixer.savedMessage', { name: mix.name }));
    else requestSaveAs();
  }

  return {
    requestSaveAs,
    overwriteMix,
    requestSave() {
      if (services.mixes.isSyncLostOnSave()) open({ name: 'unsyncMix' });
      else overwriteMix();
    },
  };
}
