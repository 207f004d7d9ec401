import { draftOfMix } from '@/rules/drafts';
import { nameProblem, tidyName, uniqueName } from '@/rules/names';
import { allLive, live, markDeleted, markEdited } from '@/rules/stamps';
import { isSyncEligible } from '@/rules/sync/eligibility';
import type { Core } from '@/services/core';
import type { Mix, MixLayer } from '@/types/mix';
import { NEVER_EDITED } from '@/types/stamp';

/** A write returns the stored mix, or null if the name is invalid or the mix is deleted. */
export interface SavedMixes {
  /** Writes the draft over the mix that it was opened from. */
  saveDraft(): Mix | null;
  saveDraftAs(name: string): Mix | null;
  rename(id: string, name: string): Mix | null;
  duplicate(id: string): Mix | null;
  remove(id: string): void;
  /** The name that saving would store: tidied, and unique among the mixes other than `mixId`. */
  resolveName(name: string, mixId?: string): string;
  /** Whether `saveDraft` would make a synced mix device-only, which deletes it on other devices. */
  isSyncLostOnSave(): boolean;
}

export function createSavedMixes({ chance, clock, stores }: Core): SavedMixes {
  const { drafts, mixes, settings, userSounds } = stores;
  const findMix = (id: string | null): Mix | undefined =>
    id ? live(mixes.getState()[id]) : undefined;

  function resolveName(name: string, mixId?: string): string {
    const otherMixes = allLive(mixes.getState()).filter(({ id }) => id !== mixId);
    return uniqueName(
      tidyName(name),
      otherMixes.map((mix) => mix.name),
    );
  }

  function writeMix(mix: Mix): Mix | null {
    if (nameProblem(mix.name)) return null;
    const saved = markEdited({ ...mix, name: resolveName(mix.name, mix.id) }, clock.now());
    mixes.setState({ [saved.id]: saved });
    return saved;
  }

  function createMix(name: string, layers: MixLayer[]): Mix | null {
    const id = chance.uuid();
    return writeMix({
      id,
      name,
      layers,
      isStarter: false,
      updatedAt: NEVER_EDITED,
      deletedAt: null,
    });
  }

  function openAsDraft(saved: Mix | null): Mix | null {
    if (saved) drafts.setState({ current: draftOfMix(saved) });
    return saved;
  }

  return {
    resolveName,
    isSyncLostOnSave() {
      const { mixId, layers } = drafts.getState().current;
      const mix = findMix(mixId);
      if (!mix || !settings.getState().syncEnabled) return false;
      const sounds = userSounds.getState();
      return isSyncEligible(mix.layers, sounds) && !isSyncEligible(layers, sounds);
    },
    saveDraft() {
      const { mixId, layers } = drafts.getState().current;
      const mix = findMix(mixId);
      return mix ? openAsDraft(writeMix({ ...mix, layers })) : null;
    },
    saveDraftAs: (name) => openAsDraft(createMix(name, drafts.getState().current.layers)),
    rename(id, name) {
      const mix = findMix(id);
      return mix ? writeMix({ ...mix, name }) : null;
    },
    duplicate(id) {
      const mix = findMix(id);
      return mix ? createMix(mix.name, mix.layers) : null;
    },
    remove(id) {
      const mix = findMix(id);
      if (mix) mixes.setState({ [id]: markDeleted({ ...mix, layers: [] }, clock.now()) });
    },
  };
}
