import { hasSound } from '@/rules/layers';
import type { Speaker } from '@/services/audio/speaker';
import type { Stores } from '@/stores/createStores';
import type { Drafts } from '@/stores/drafts';
import { filterByAvailability, withSounds } from '@/stores/library';
import { isPlaying } from '@/stores/playback';

/** Keeps the playing layers equal to the playable layers of the draft. */
export function followDraft({ drafts, library, playback }: Stores, speaker: Speaker): void {
  /** Edit, Revert and Undo would otherwise bypass the Unlock sheet and the download prompt. */
  function pauseOnUnplayableLayer({ current }: Drafts, { current: previous }: Drafts): void {
    // While `starting` is set, the new draft comes from a tap that has passed those checks.
    if (!isPlaying(playback.getState()) || playback.getState().starting) return;
    const addedLayers = current.layers.filter(
      ({ soundRef }) => !hasSound(previous.layers, soundRef),
    );
    const addedSounds = withSounds(addedLayers, library.getState()).map(({ sound }) => sound);
    if (addedSounds.some(({ availability }) => availability !== 'ready')) speaker.stop('listener');
  }

  function updateLayers(): void {
    const { layers } = drafts.getState().current;
    speaker.updateLayers('main', filterByAvailability(layers, library.getState(), 'ready'));
  }

  drafts.subscribe(pauseOnUnplayableLayer);
  drafts.subscribe(updateLayers);
  library.subscribe(updateLayers);
  // Applies the edits made during a load as playback starts, before any layer is audible.
  playback.subscribe(updateLayers);
}
