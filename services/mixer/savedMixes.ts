import { draftOfMix } from '@/rules/drafts';
import { nameProblem, tidyName, uniqueName } from '@/rules/names';
import { allLive, live, markDeleted, markEdited } from '@/rules/stamps';
import type { Core } from '@/services/core';
import type { Mix, MixLayer } from '@/types/mix';
import { NEVER_EDITED } from '@/types/stamp';

/** Each returns the mix as it was saved, or null if the name is bad or the mix has gone. */
export interface SavedMixes {
  /** Writes the draft over the mix that it was opened from. */
  saveDraft(): Mix | null;
  saveDraftAs(name: string): Mix | null;
  rename(id: string, name: string): Mix | null;
  duplicate(id: string): Mix | null;
  remove(id: string): void;
}

export function createSavedMixes({ chance, clock, stores }: Core): SavedMixes {
  const { drafts, mixes } = stores;
  const find = (id: string | null): Mix | undefined =>
    id ? live(mixes.getState()[id]) : undefined;

  function put(mix: Mix): Mix | null {
    if (nameProblem(mix.name)) return null;
    const others = allLive(mixes.getState()).filter((other) => other.id !== mix.id);
    const name = uniqueName(
      tidyName(mix.name),
      others.map((other) => other.name),
    );
    const saved = markEdited({ ...mix, name }, clock.now());
    mixes.setState({ [saved.id]: saved });
    return saved;
  }

  function putNew(name: string, layers: MixLayer[]): Mix | null {
    const id = chance.uuid();
    return put({ id, name, layers, isStarter: false, updatedAt: NEVER_EDITED, deletedAt: null });
  }

  function adopt(saved: Mix | null): Mix | null {
    if (saved) drafts.setState({ current: draftOfMix(saved) });
    return saved;
  }

  return {
    saveDraft() {
      const { mixId, layers } = drafts.getState().current;
      const mix = find(mixId);
      return mix ? adopt(put({ ...mix, layers })) : null;
    },
    saveDraftAs: (name) => adopt(putNew(name, drafts.getState().current.layers)),
    rename(id, name) {
      const mix = find(id);
      return mix ? put({ ...mix, name }) : null;
    },
    duplicate(id) {
      const mix = find(id);
      return mix ? putNew(mix.name, mix.layers) : null;
    },
    remove(id) {
      const mix = find(id);
      if (mix) mixes.setState({ [id]: markDeleted({ ...mix, layers: [] }, clock.now()) });
    },
  };
}
