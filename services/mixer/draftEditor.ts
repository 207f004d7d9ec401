import { hasUnsavedWork } from '@/rules/drafts';
import { changeLayer, createAddedLayer, hasSameLayers, hasSound } from '@/rules/layers';
import { live } from '@/rules/stamps';
import type { Core } from '@/services/core';
import type { LibrarySound } from '@/stores/library';
import type { Message } from '@/stores/messages';
import type { Draft } from '@/types/draft';
import { type LayerChange, MAX_LAYERS, type MixLayer } from '@/types/mix';
import type { SoundRef } from '@/types/sound';

import { describeLayerSound } from './describeLayer';
import { followSavedMixes } from './followSavedMixes';

/** Edits the draft. Playback follows it if it is playing, and nothing here starts sound. */
export interface DraftEditor {
  /** Makes `next` the draft. Unsaved work that it displaces is kept, and Undo is offered. */
  replace(next: Draft): void;
  restoreDisplaced(): void;
  /** Deletes the displaced draft, and offers Undo. */
  discardDisplaced(): void;
  /** Returns whether it was added. If not, the listener has been told why. */
  addSound(sound: LibrarySound): boolean;
  changeLayer(id: string, change: LayerChange): void;
  removeLayer(id: string): void;
}

export function createDraftEditor({ chance, stores, say, t }: Core): DraftEditor {
  const { drafts, library, messages, mixes, sheets } = stores;
  const getLayers = (): MixLayer[] => drafts.getState().current.layers;
  const getSoundName = (ref: SoundRef): string =>
    describeLayerSound(ref, library.getState(), t).name;
  /** Its Undo applies to the current draft only, so `replace` dismisses it. */
  let removalMessage: Message | null = null;

  followSavedMixes(stores);

  function setLayers(layers: MixLayer[]): void {
    const { current } = drafts.getState();
    if (hasSameLayers(layers, current.layers)) return;
    const mix = current.mixId === null ? undefined : live(mixes.getState()[current.mixId]);
    const isEdited = !mix || !hasSameLayers(layers, mix.layers);
    drafts.setState({ current: { ...current, layers, isEdited } });
  }

  /** Returns false, with a message, if the draft is full or already has the layer's sound. */
  function insertLayer(layer: MixLayer, index: number): boolean {
    const layers = getLayers();
    if (hasSound(layers, layer.soundRef)) {
      say(t('draft.alreadyIn', { name: getSoundName(layer.soundRef) }));
      return false;
    }
    if (layers.length >= MAX_LAYERS) {
      say(t('draft.full', { count: MAX_LAYERS }));
      return false;
    }
    setLayers([...layers.slice(0, index), layer, ...layers.slice(index)]);
    return true;
  }

  function replaceDraft(next: Draft): void {
    const { current, displaced } = drafts.getState();
    const isKept = hasUnsavedWork(current);
    if (messages.getState().current === removalMessage) messages.getState().dismiss();
    drafts.setState({ current: next, displaced: isKept ? current : displaced });
    if (isKept) say(t('draft.displaced'), restoreDisplaced);
  }

  function restoreDisplaced(): void {
    const { displaced } = drafts.getState();
    if (!displaced) return;
    messages.getState().dismiss();
    drafts.setState({ displaced: null });
    replaceDraft(displaced);
  }

  return {
    replace: replaceDraft,
    restoreDisplaced,

    discardDisplaced() {
      const { displaced } = drafts.getState();
      drafts.setState({ displaced: null });
      say(t('draft.discarded'), () => drafts.setState({ displaced }));
    },

    addSound(sound) {
      const layers = getLayers();
      if (sound.availability === 'ready') {
        return insertLayer(createAddedLayer(chance.uuid(), sound, layers), layers.length);
      }
      if (sound.availability === 'locked') sheets.getState().open({ name: 'unlock' });
      else say(t('draft.notHere', { name: sound.name }));
      return false;
    },

    changeLayer(id, change) {
      setLayers(getLayers().map((layer) => (layer.id === id ? changeLayer(layer, change) : layer)));
    },

    removeLayer(id) {
      const layers = getLayers();
      const index = layers.findIndex((layer) => layer.id === id);
      if (index < 0) return;
      const removedLayer = layers[index];
      setLayers(layers.filter((layer) => layer !== removedLayer));
      const name = getSoundName(removedLayer.soundRef);
      say(t('draft.removed', { name }), () => insertLayer(removedLayer, index));
      removalMessage = messages.getState().current;
    },
  };
}
