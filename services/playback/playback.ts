import { draftOfLayer, draftOfMix, isSoloOf } from '@/rules/drafts';
import { soloLayer, wholeVolume } from '@/rules/layers';
import type { Speaker } from '@/services/audio/speaker';
import type { Core } from '@/services/core';
import type { DraftEditor } from '@/services/mixer/draftEditor';
import type { Tap } from '@/services/tap/Tap';
import { filterByAvailability, type LayerWithSound, type LibrarySound } from '@/stores/library';
import { isPlaying } from '@/stores/playback';
import type { Draft } from '@/types/draft';
import type { Mix } from '@/types/mix';
import type { SoundRef } from '@/types/sound';

/** The main playback. Each way to play needs a tap, and explains itself if it cannot. */
export interface Playback {
  playSound(tap: Tap, ref: SoundRef): Promise<void>;
  playMix(tap: Tap, mix: Mix): Promise<void>;
  /** Plays the draft. `onPlaying` is called once it plays, also if a download prompt came first. */
  resume(tap: Tap, onPlaying?: () => void): Promise<void>;
  /** Plays a source without the link sounds that are not on this device, once that was asked. */
  playWhatIsHere(tap: Tap, source: Draft): Promise<void>;
  pause(): void;
  /** Begins loading, but never sound, as a finger lands. */
  warm(ref: SoundRef): void;
  setMasterVolume(volume: number): void;
}

export function createPlayback(core: Core, speaker: Speaker, editor: DraftEditor): Playback {
  const { chance, say, t } = core;
  const { drafts, library, master, playback, sheets } = core.stores;
  const draft = (): Draft => drafts.getState().current;
  const solo = (ref: SoundRef): Draft => draftOfLayer(soloLayer(chance.uuid(), ref));
  /** The link sounds that the user chose to play without. `resume` does not prompt for them again. */
  let skippedLinkIds = new Set<string>();
  /** The `onPlaying` of the latest request, kept across its download prompt. */
  let pendingOnPlaying: (() => void) | undefined;

  function selectLayers(
    availability: LibrarySound['availability'],
    source: Draft,
  ): LayerWithSound[] {
    return filterByAvailability(source.layers, library.getState(), availability);
  }

  async function playWhatIsHere(tap: Tap, source: Draft): Promise<void> {
    const parts = selectLayers('ready', source);
    if (parts.length === 0) {
      return say(t(source.layers.length === 0 ? 'player.emptyMix' : 'player.nothingHere'));
    }
    skippedLinkIds = new Set(selectLayers('downloadable', source).map(({ sound }) => sound.ref.id));
    const replaceDraft = source === draft() ? undefined : () => editor.replace(source);
    const onPlaying = pendingOnPlaying;
    await speaker.startPlayback(tap, 'main', parts, replaceDraft);
    if (isPlaying(playback.getState())) onPlaying?.();
  }

  async function playSource(
    tap: Tap,
    source: Draft,
    skippedIds = new Set<string>(),
    onPlaying?: () => void,
  ): Promise<void> {
    pendingOnPlaying = onPlaying;
    const { open } = sheets.getState();
    const missingLinks = selectLayers('downloadable', source);
    if (selectLayers('locked', source).length > 0) open({ name: 'unlock' });
    else if (missingLinks.every(({ sound }) => skippedIds.has(sound.ref.id)))
      await playWhatIsHere(tap, source);
    else open({ name: 'missingLinks', draft: source });
  }

  async function resume(tap: Tap, onPlaying?: () => void): Promise<void> {
    if (isPlaying(playback.getState())) onPlaying?.();
    else await playSource(tap, draft(), skippedLinkIds, onPlaying);
  }

  return {
    resume,
    playWhatIsHere,
    playSound(tap, ref) {
      const isOn = isPlaying(playback.getState()) && isSoloOf(draft(), ref);
      return isOn ? Promise.resolve() : playSource(tap, solo(ref));
    },
    playMix(tap, mix) {
      const isOn = isPlaying(playback.getState()) && draft().mixId === mix.id;
      return isOn ? Promise.resolve() : playSource(tap, draftOfMix(mix));
    },
    pause: () => speaker.stop('listener'),
    warm: (ref) => selectLayers('ready', solo(ref)).forEach(speaker.warm),
    setMasterVolume: (volume) => master.setState({ volume: wholeVolume(volume) }),
  };
}
