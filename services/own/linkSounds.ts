import { createFullTrim } from '@/rules/own/trim';
import { normalizeUrl } from '@/rules/own/url';
import { live, markEdited } from '@/rules/stamps';
import type { Core } from '@/services/core';
import type { DraftEditor } from '@/services/mixer/draftEditor';
import type { Playback } from '@/services/playback/playback';
import type { Tap } from '@/services/tap/Tap';
import { filterByAvailability } from '@/stores/library';
import { type DownloadProgress, INITIAL_PROGRESS } from '@/stores/ownAudio';
import type { Draft } from '@/types/draft';
import type { Seconds } from '@/types/units';
import type { UserSound } from '@/types/userSound';

import { getErrorMessage } from './errorMessage';
import { downloadFile } from './files/downloadFile';
import type { IngestedFile, Ingester } from './files/ingest';

/** The largest difference between two platforms' durations for the same file. */
const DURATION_TOLERANCE_SEC: Seconds = 1;

/** Downloads the missing files of saved link sounds, only at the user's request. */
export interface LinkSounds {
  /** Does nothing unless `soundId` is a link sound without a file or an active download. */
  downloadSound(soundId: string): Promise<void>;
  cancelDownload(soundId: string): void;
  /** Starts the ready layers of `source`. Downloaded layers fade in only if it is still playing. */
  downloadAndPlay(tap: Tap, source: Draft): Promise<void>;
}

export function createLinkSounds(
  core: Core,
  { ingestFile }: Ingester,
  playback: Playback,
  draft: DraftEditor,
): LinkSounds {
  const { audioDirectory, clock, say, stores, t } = core;
  const { library, linkDownloads, userSounds } = stores;
  const controllers = new Map<string, AbortController>();
  const findSound = (id: string): UserSound | undefined => live(userSounds.getState()[id]);

  function setStatus(soundId: string, status: UserSound['status']): void {
    const sound = findSound(soundId);
    if (sound) userSounds.setState({ [soundId]: { ...sound, status } });
  }

  /** If the URL now serves different audio, the trim is reset. Only that changes `updatedAt`. */
  function attachFile(sound: UserSound, { localPath, durationSec }: IngestedFile): UserSound {
    const readySound: UserSound = { ...sound, localPath, status: 'ready' };
    if (Math.abs(durationSec - sound.durationSec) <= DURATION_TOLERANCE_SEC) return readySound;
    return markEdited({ ...readySound, durationSec, ...createFullTrim(durationSec) }, clock.now());
  }

  async function fetchFile({ id, sourceUrl }: UserSound, signal: AbortSignal): Promise<void> {
    // `sourceUrl` may come from sync, so it is validated like typed input.
    const url = normalizeUrl(sourceUrl ?? '');
    function onProgress(progress: DownloadProgress): void {
      linkDownloads.setState({ [id]: progress });
    }
    const file = await ingestFile(id, (fileName) =>
      downloadFile(core, { url, fileName, signal, onProgress }),
    );
    const sound = findSound(id);
    if (!sound) return audioDirectory.deleteFile(file.localPath);
    userSounds.setState({ [id]: attachFile(sound, file) });
    say(t('own.downloaded', { name: sound.name }));
  }

  async function downloadSound(soundId: string): Promise<void> {
    const sound = findSound(soundId);
    if (sound?.origin !== 'link' || sound.status === 'ready' || controllers.has(soundId)) return;
    const controller = new AbortController();
    controllers.set(soundId, controller);
    linkDownloads.setState({ [soundId]: INITIAL_PROGRESS });
    setStatus(soundId, 'downloading');
    try {
      await fetchFile(sound, controller.signal);
    } catch (error) {
      const isCanceled = controller.signal.aborted;
      setStatus(soundId, isCanceled ? 'missing' : 'failed');
      if (!isCanceled) say(getErrorMessage(error, t));
    } finally {
      controllers.delete(soundId);
      linkDownloads.setState({ [soundId]: undefined });
    }
  }

  async function downloadAndPlay(tap: Tap, source: Draft): Promise<void> {
    const downloads = source.layers.map(({ soundRef }) => downloadSound(soundRef.id));
    const isSilent = !stores.playback.getState().sounding;
    if (filterByAvailability(source.layers, library.getState(), 'ready').length > 0) {
      await playback.playWhatIsHere(tap, source);
    } else if (isSilent && source !== stores.drafts.getState().current) {
      // Loaded paused, so that Play starts it after the download.
      draft.replace(source);
    }
    await Promise.all(downloads);
  }

  userSounds.subscribe(() => {
    for (const [soundId, controller] of controllers) if (!findSound(soundId)) controller.abort();
  });

  return {
    downloadSound,
    downloadAndPlay,
    cancelDownload: (soundId) => controllers.get(soundId)?.abort(),
  };
}
