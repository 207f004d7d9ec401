import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { draftOfMix, EMPTY_DRAFT } from '@/rules/drafts';
import type { Mix } from '@/types/mix';

import { useApp } from './useApp';
import { useSheets } from './useSheets';

interface MixCommands {
  startNewMix(): void;
  editMix(mix: Mix): void;
  duplicateMix(mix: Mix): void;
  deleteMix(mix: Mix): void;
}

/** None of these starts sound. */
export function useMixCommands(): MixCommands {
  const { t } = useTranslation();
  const { say, services, stores } = useApp();
  const { open } = useSheets();

  return {
    startNewMix() {
      services.draft.replace(EMPTY_DRAFT);
      router.navigate('/mixer');
      open({ name: 'addSound' });
    },
    editMix(mix) {
      if (stores.drafts.getState().current.mixId !== mix.id) {
        services.draft.replace(draftOfMix(mix));
      }
      router.navigate('/mixer');
    },
    duplicateMix(mix) {
      const copy = services.mixes.duplicate(mix.id);
      say(copy ? t('mixes.duplicated', { name: copy.name }) : t('mixes.notFound'));
    },
    deleteMix(mix) {
      services.mixes.remove(mix.id);
      say(t('mixes.deleted', { name: mix.name }));
    },
  };
}
