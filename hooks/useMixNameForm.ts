import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { nameProblem, shortenName, tidyName } from '@/rules/names';
import { getSoundNames } from '@/services/mixer/describeLayer';
import type { Library } from '@/stores/library';
import type { Draft } from '@/types/draft';
import type { Mix } from '@/types/mix';

import { useApp } from './useApp';

const SUGGESTED_SOUND_COUNT = 2;

interface MixNameForm {
  name: string;
  isDirty: boolean;
  error: string | null;
  /** The name that will be stored if `name` collides with another mix, and otherwise null. */
  suffixedName: string | null;
  setName(name: string): void;
  /** Returns false if the name is invalid. */
  submitName(): boolean;
}

function suggestName({ name, layers }: Draft, library: Library): string {
  const soundNames = getSoundNames(layers, library);
  return name ?? shortenName(soundNames.slice(0, SUGGESTED_SOUND_COUNT).join(' & '));
}

/** Renames `mix`, or saves the draft as a new mix if `mix` is null. */
export function useMixNameForm(mix: Mix | null): MixNameForm {
  const { t } = useTranslation();
  const { say, services, stores } = useApp();
  const [initialName] = useState(
    () => mix?.name ?? suggestName(stores.drafts.getState().current, stores.library.getState()),
  );
  const [name, setName] = useState(initialName);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const problem = nameProblem(name);
  // The field is blank for a moment whenever a name is retyped.
  const isErrorShown = problem === 'tooLong' || (problem === 'blank' && isSubmitted);
  const resolvedName = services.mixes.resolveName(name, mix?.id);

  return {
    name,
    setName,
    isDirty: name !== initialName && problem !== 'blank',
    error: isErrorShown ? t(`common.nameProblems.${problem}`) : null,
    suffixedName: resolvedName === tidyName(name) ? null : resolvedName,
    submitName() {
      setIsSubmitted(true);
      if (problem) return false;
      const savedMix = mix ? services.mixes.rename(mix.id, name) : services.mixes.saveDraftAs(name);
      if (savedMix) say(t(mix ? 'mixes.renamed' : 'mixer.savedMessage', { name: savedMix.name }));
      else say(t('mixes.notFound'));
      return true;
    },
  };
}
