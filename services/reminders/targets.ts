import type { TFunction } from 'i18next';

import { soundKey } from '@/rules/soundKey';
import { live } from '@/rules/stamps';
import type { Core } from '@/services/core';
import { describeSource, type SourceSummary } from '@/services/playback/describeSource';
import type { Library } from '@/stores/library';
import type { Mix } from '@/types/mix';
import type { ReminderTarget } from '@/types/reminder';

/** The display name and icon source of `target`, or null if it is deleted or failed to load. */
export function describeTarget(
  target: ReminderTarget,
  mixes: Record<string, Mix>,
  library: Library,
  t: TFunction,
): SourceSummary | null {
  if (target.kind === 'mix') {
    const mix = live(mixes[target.id]);
    return mix ? describeSource(mix, library, t) : null;
  }
  const lead = library.get(soundKey(target));
  return lead ? { title: lead.name, subtitle: t(`kinds.${lead.kind}.name`), lead } : null;
}

export function getTargetName({ stores, t }: Core, target: ReminderTarget): string | undefined {
  return describeTarget(target, stores.mixes.getState(), stores.library.getState(), t)?.title;
}
