import { shallow } from 'zustand/vanilla/shallow';

import { draftOfMix } from '@/rules/drafts';
import { hasSameLayers } from '@/rules/layers';
import { live } from '@/rules/stamps';
import type { Stores } from '@/stores/createStores';
import { withSounds } from '@/stores/library';
import { isPlaying } from '@/stores/playback';
import type { Draft } from '@/types/draft';
import type { MixLayer } from '@/types/mix';

/** Updates both drafts when the mix that they were opened from is renamed, synced or deleted. */
export function followSavedMixes({ drafts, library, mixes, playback }: Stores): void {
  const getKnownLayers = (layers: MixLayer[]): MixLayer[] =>
    withSounds(layers, library.getState()).map(({ layer }) => layer);

  /** Layers that are edited or audible are kept, and become unsaved work if the mix's differ. */
  function reconcileDraft(draft: Draft, isAudible: boolean): Draft {
    if (draft.mixId === null) return draft;
    const mix = live(mixes.getState()[draft.mixId]);
    if (!mix) return { ...draft, mixId: null, isEdited: true };

    const isDiverged =
      (draft.isEdited || isAudible) &&
      !hasSameLayers(getKnownLayers(draft.layers), getKnownLayers(mix.layers));
    const next = isDiverged ? { ...draft, name: mix.name, isEdited: true } : draftOfMix(mix);
    return shallow(next, draft) ? draft : next;
  }

  function reconcileDrafts(): void {
    const { current, displaced } = drafts.getState();
    const next = {
      current: reconcileDraft(current, isPlaying(playback.getState())),
      displaced: displaced && reconcileDraft(displaced, false),
    };
    if (!shallow(next, drafts.getState())) drafts.setState(next);
  }

  mixes.subscribe(reconcileDrafts);
  // A tapped mix becomes the draft only after it has loaded, and may have changed by then.
  playback.subscribe(reconcileDrafts);
}
