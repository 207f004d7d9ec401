import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { isSoloOf } from '@/rules/drafts';
import { allLive } from '@/rules/stamps';
import { describeTarget, type TargetSummary } from '@/services/reminders/targets';
import type { ReminderTarget } from '@/types/reminder';

import { useApp } from './useApp';

export function useTargetSummary(target: ReminderTarget | null): TargetSummary | null {
  const { t } = useTranslation();
  const { stores } = useApp();
  const mixes = useStore(stores.mixes);
  const library = useStore(stores.library);
  return target && describeTarget(target, mixes, library, t);
}

/** The selectable targets, each group sorted by name. */
export function useTargetOptions(): Record<'mixes' | 'favorites', TargetSummary[]> {
  const { t } = useTranslation();
  const { stores } = useApp();
  const mixes = useStore(stores.mixes);
  const favorites = useStore(stores.favorites);
  const library = useStore(stores.library);

  return useMemo(() => {
    const collator = new Intl.Collator(undefined, { numeric: true });
    const describeTargets = (targets: ReminderTarget[]): TargetSummary[] =>
      targets
        .flatMap((target) => describeTarget(target, mixes, library, t) ?? [])
        .sort((a, b) => collator.compare(a.title, b.title));
    return {
      mixes: describeTargets(allLive(mixes).map(({ id }) => ({ kind: 'mix', id }))),
      favorites: describeTargets(allLive(favorites).map(({ soundRef }) => soundRef)),
    };
  }, [favorites, library, mixes, t]);
}

/** The current playback source if it is selectable, otherwise the first option. */
export function useDefaultTarget(): ReminderTarget | null {
  const draft = useStore(useApp().stores.drafts, ({ current }) => current);
  const { mixes, favorites } = useTargetOptions();
  const targets = [...mixes, ...favorites].map(({ target }) => target);
  const currentTarget = targets.find((target) =>
    target.kind === 'mix' ? target.id === draft.mixId : isSoloOf(draft, target),
  );
  return currentTarget ?? targets.at(0) ?? null;
}
