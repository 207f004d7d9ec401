import type { AudioDecoder } from '@/ports/audioOutput';
import type { Cancel } from '@/ports/clock';
import { soloLayer } from '@/rules/layers';
import { nameProblem, tidyName } from '@/rules/names';
import { isStreamed } from '@/rules/own/limits';
import { computePeaks } from '@/rules/own/samples';
import { clampTrim } from '@/rules/own/trim';
import { live, markEdited } from '@/rules/stamps';
import { decodeOwnFile } from '@/services/audio/decodeOwnFile';
import type { Speaker } from '@/services/audio/speaker';
import type { Core } from '@/services/core';
import type { DraftEditor } from '@/services/mixer/draftEditor';
import type { Tap } from '@/services/tap/Tap';
import { createOwnSound, type LayerWithSound } from '@/stores/library';
import type { PreviewSession } from '@/stores/ownAudio';
import { isPreviewActive } from '@/stores/playback';
import type { Milliseconds, Seconds } from '@/types/units';
import type { Trim, UserSound } from '@/types/userSound';

import type { MyAudio } from './myAudio';
import { watchSheet } from './watchSheet';

const PEAK_COUNT = 56;
/** Each trim change decodes the file again, so rapid steps are debounced. */
const TRIM_DEBOUNCE_MS: Milliseconds = 150;

/** The Preview & Name sheet. Opening it never starts playback. */
export interface Preview {
  openNewSound(sound: UserSound, notice?: string | null): void;
  openSavedSound(soundId: string): void;
  playPreview(tap: Tap): Promise<void>;
  pausePreview(): void;
  setTrim(trim: Trim): void;
  saveSound(options: { name: string; isAddedToMix: boolean }): Promise<void>;
  /** Deletes a new sound, or drops the unsaved changes to a saved one. */
  discardChanges(): void;
}

interface Dependencies {
  decoder: AudioDecoder;
  draft: DraftEditor;
  myAudio: MyAudio;
  speaker: Speaker;
}

export function createPreview(
  core: Core,
  { decoder, draft, myAudio, speaker }: Dependencies,
): Preview {
  const { archive, audioDirectory, clock, device, say, t } = core;
  const { playback, preview, sheets, userSounds } = core.stores;
  const { open, close, isOpen } = sheets.getState();
  /** Null once the sheet closes. The store keeps its copy for the exit animation. */
  let session: PreviewSession | null = null;
  let cancelTrimUpdate: Cancel | undefined;

  function setPosition(positionSec: Seconds): void {
    preview.setState({ positionSec });
  }

  function createLayers(record: UserSound): LayerWithSound[] {
    const sound = createOwnSound(record);
    return [{ layer: soloLayer(record.id, sound.ref), sound, onPosition: setPosition }];
  }

  function updateSpeaker(): void {
    if (!session) return;
    setPosition(session.sound.trimStartSec);
    speaker.updateLayers('preview', createLayers(session.sound));
  }

  async function loadPeaks({ id, name, localPath, durationSec }: UserSound): Promise<void> {
    if (!localPath || isStreamed(durationSec)) return;
    try {
      const peaks = computePeaks(await decodeOwnFile(decoder, localPath), PEAK_COUNT);
      if (session?.sound.id === id) preview.setState({ peaks });
    } catch {
      if (session?.sound.id === id) say(t('player.unreadable', { name }));
    }
  }

  function startSession(options: Omit<PreviewSession, 'isForMix'>): void {
    for (const name of ['preview', 'record', 'link', 'addAudio'] as const) close(name);
    session = { ...options, isForMix: isOpen('addSound') };
    preview.setState({ session, peaks: null, positionSec: session.sound.trimStartSec });
    open({ name: 'preview' });
    void loadPeaks(session.sound);
  }

  function pausePreview(): void {
    // If the main channel is starting, a stop would invalidate its tap.
    if (isPreviewActive(playback.getState())) speaker.stop('preview');
  }

  function endSession(): void {
    const sound = session?.sound;
    session = null;
    pausePreview();
    if (sound?.localPath && !userSounds.getState()[sound.id]) {
      audioDirectory.deleteFile(sound.localPath).catch(() => say(t('own.errors.directory')));
    }
  }

  watchSheet(sheets, 'preview', { onClose: endSession });
  // A preview has no lock-screen controls, so nothing could stop it in the background.
  device.onBackground(pausePreview);
  // Sync can delete the sound while it is open.
  userSounds.subscribe((sounds) => {
    if (session && sounds[session.sound.id]?.deletedAt) close('preview');
  });

  return {
    pausePreview,
    openNewSound: (sound, notice = null) => startSession({ sound, isNew: true, notice }),

    openSavedSound(soundId) {
      const sound = live(userSounds.getState()[soundId]);
      if (sound?.status === 'ready') startSession({ sound, isNew: false, notice: null });
    },

    async playPreview(tap) {
      if (session) await speaker.startPlayback(tap, 'preview', createLayers(session.sound));
      // The trim may have changed during the load.
      updateSpeaker();
    },

    setTrim(trim) {
      if (!session) return;
      const { sound } = session;
      session = { ...session, sound: { ...sound, ...clampTrim(trim, sound.durationSec) } };
      preview.setState({ session });
      cancelTrimUpdate?.();
      cancelTrimUpdate = clock.after(TRIM_DEBOUNCE_MS, updateSpeaker);
    },

    async saveSound({ name, isAddedToMix }) {
      if (!session || nameProblem(name)) return;
      const { id, trimStartSec, trimEndSec } = session.sound;
      const latestRecord = userSounds.getState()[id] ?? session.sound;
      const sound = { ...latestRecord, name: tidyName(name), trimStartSec, trimEndSec };
      userSounds.setState({ [id]: markEdited(sound, clock.now()) });
      if (session.isNew) preview.setState({ addedSoundId: id });
      close('preview');
      // A full mix and a failed write each show their own message.
      if (isAddedToMix && !draft.addSound(createOwnSound(sound))) return;
      if (!(await archive.flush())) return;
      say(t(isAddedToMix ? 'own.savedAndAdded' : 'own.saved', { name: sound.name }));
    },

    discardChanges() {
      if (session?.isNew) myAudio.deleteSound(session.sound.id);
      close('preview');
    },
  };
}
