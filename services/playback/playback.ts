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
  /** Plays the draft. */
  resume(tap: Tap): Promise<void>;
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
  /** Link sounds that the listener went on without, so that Play after a pause asks no more. */
  let goneWithout = new Set<string>();

  function selectLayers(
    availability: LibrarySound['availability'],
    source: Draft,
  ): LayerWithSound[] {
    return filterByAvailability(source.layers, library.getState(), availability);
  }

  function followDraft(): void {
    speaker.updateLayers('main', selectLayers('ready', draft()));
  }
  drafts.subscribe(followDraft);
  library.subscribe(followDraft);
  // Applies the edits made during a load as playback starts, before any layer is audible.
  playback.subscribe(followDraft);

  async function playWhatIsHere(tap: Tap, source: Draft): Promise<void> {
    const parts = selectLayers('ready', source);
    if (parts.length === 0) {
      return say(t(source.layers.length === 0 ? 'player.emptyMix' : 'player.nothingHere'));
    }
    goneWithout = new Set(selectLayers('downloadable', source).map(({ sound }) => sound.ref.id));
    const adopt = source === draft() ? undefined : () => editor.replace(source);
    await speaker.startPlayback(tap, 'main', parts, adopt);
  }

  async function play(tap: Tap, source: Draft, answered = new Set<string>()): Promise<void> {
    const { open } = sheets.getState();
    const absent = selectLayers('downloadable', source);
    if (selectLayers('locked', source).length > 0) open({ name: 'unlock' });
    else if (absent.every(({ sound }) => answered.has(sound.ref.id)))
      await playWhatIsHere(tap, source);
    else open({ name: 'missingLinks', draft: source });
  }

  async function resume(tap: Tap): Promise<void> {
    if (!isPlaying(playback.getState())) await play(tap, draft(), goneWithout);
  }

  return {
    resume,
    playWhatIsHere,
    playSound(tap, ref) {
      const isOn = isPlaying(playback.getState()) && isSoloOf(draft(), ref);
      return isOn ? Promise.resolve() : play(tap, solo(ref));
    },
    playMix(tap, mix) {
      const isOn = isPlaying(playback.getState()) && draft().mixId === mix.id;
      return isOn ? Promise.resolve() : play(tap, draftOfMix(mix));
    },
    pause: () => speaker.stop('listener'),
    warm: (ref) => selectLayers('ready', solo(ref)).forEach(speaker.warm),
    setMasterVolume: (volume) => master.setState({ volume: wholeVolume(volume) }),
  };
}
