import type { TFunction } from 'i18next';

import { soundKey } from '@/rules/soundKey';
import { live } from '@/rules/stamps';
import type { Core } from '@/services/core';
import { describeSource, type SourceSummary } from '@/services/playback/describeSource';
import { filterByAvailability, type Library } from '@/stores/library';
import type { Mix } from '@/types/mix';
import type { ReminderTarget } from '@/types/reminder';

export interface TargetSummary extends SourceSummary {
  target: ReminderTarget;
  isLocked: boolean;
}

/** The display data of `target`, or null if it is deleted or failed to load. */
export function describeTarget(
  target: ReminderTarget,
  mixes: Record<string, Mix>,
  library: Library,
  t: TFunction,
): TargetSummary | null {
  if (target.kind === 'mix') {
    const mix = live(mixes[target.id]);
    if (!mix) return null;
    const isLocked = filterByAvailability(mix.layers, library, 'locked').length > 0;
    return { ...describeSource(mix, library, t), target, isLocked };
  }
  const sound = library.get(soundKey(target));
  if (!sound) return null;
  return {
    target,
    title: sound.name,
    subtitle: t(`kinds.${sound.kind}.name`),
    lead: sound,
    isLocked: sound.availability === 'locked',
  };
}

export function getTargetName({ stores, t }: Core, target: ReminderTarget): string | undefined {
  return describeTarget(target, stores.mixes.getState(), stores.library.getState(), t)?.title;
}
