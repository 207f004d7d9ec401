import { hasUnsavedWork } from '@/rules/drafts';
import { addedLayer, changeLayer, usesSound } from '@/rules/layers';
import { soundKey } from '@/rules/soundKey';
import { live } from '@/rules/stamps';
import type { Core } from '@/services/core';
import type { LibrarySound } from '@/stores/library';
import type { Draft } from '@/types/draft';
import { type LayerChange, MAX_LAYERS, type Mix, type MixLayer } from '@/types/mix';

/** Edits the draft. Playback follows it if it is playing, and nothing here starts sound. */
export interface DraftEditor {
  /** Makes `next` the draft. Unsaved work that it displaces is kept, and Undo is offered. */
  replace(next: Draft): void;
  restoreDisplaced(): void;
  discardDisplaced(): void;
  /** Returns whether it was added. If not, the listener has been told why. */
  addSound(sound: LibrarySound): boolean;
  changeLayer(id: string, change: LayerChange): void;
  removeLayer(id: string): void;
}

/** A draft takes its mix's new name, and outlives its mix as unsaved work. */
function followMix(draft: Draft, mixes: Record<string, Mix>): Draft {
  if (draft.mixId === null) return draft;
  const mix = live(mixes[draft.mixId]);
  if (!mix) return { ...draft, mixId: null, isEdited: true };
  return mix.name === draft.name ? draft : { ...draft, name: mix.name };
}

export function createDraftEditor({ chance, stores, say, t }: Core): DraftEditor {
  const { drafts, library, mixes, sheets } = stores;
  const layers = (): MixLayer[] => drafts.getState().current.layers;

  mixes.subscribe((all) =>
    drafts.setState(({ current, displaced }) => ({
      current: followMix(current, all),
      displaced: displaced && followMix(displaced, all),
    })),
  );

  function setLayers(next: MixLayer[]): void {
    drafts.setState(({ current }) => ({ current: { ...current, layers: next, isEdited: true } }));
  }

  function refusal({ ref, name, availability }: LibrarySound): string | null {
    if (usesSound(layers(), ref)) return t('draft.alreadyIn', { name });
    if (layers().length >= MAX_LAYERS) return t('draft.full', { count: MAX_LAYERS });
    return availability === 'ready' ? null : t('draft.notHere', { name });
  }

  function replace(next: Draft): void {
    const { current, displaced } = drafts.getState();
    const isKept = hasUnsavedWork(current);
    drafts.setState({ current: next, displaced: isKept ? current : displaced });
    if (isKept) say(t('draft.displaced'), restoreDisplaced);
  }

  function discardDisplaced(): void {
    drafts.setState({ displaced: null });
  }

  function restoreDisplaced(): void {
    const { displaced } = drafts.getState();
    discardDisplaced();
    if (displaced) replace(displaced);
  }

  return {
    replace,
    restoreDisplaced,
    discardDisplaced,

    addSound(sound) {
      if (sound.availability === 'locked') {
        sheets.getState().open({ name: 'unlock' });
        return false;
      }
      const reason = refusal(sound);
      if (reason) say(reason);
      else setLayers([...layers(), addedLayer(chance.uuid(), sound, layers())]);
      return !reason;
    },

    changeLayer(id, change) {
      setLayers(layers().map((layer) => (layer.id === id ? changeLayer(layer, change) : layer)));
    },

    removeLayer(id) {
      const index = layers().findIndex((layer) => layer.id === id);
      if (index < 0) return;
      const removed = layers()[index];
      const soundOf = (): LibrarySound | undefined =>
        library.getState().get(soundKey(removed.soundRef));
      setLayers(layers().filter((layer) => layer !== removed));

      say(t('draft.removed', { name: soundOf()?.name ?? t('draft.unknownSound') }), () => {
        const hasRoom = layers().length < MAX_LAYERS && !usesSound(layers(), removed.soundRef);
        if (!hasRoom || !soundOf()) return;
        setLayers([...layers().slice(0, index), removed, ...layers().slice(index)]);
      });
    },
  };
}
