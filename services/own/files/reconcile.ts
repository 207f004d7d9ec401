import { allLive, live } from '@/rules/stamps';
import type { Speaker } from '@/services/audio/speaker';
import type { Core } from '@/services/core';

import { parseSoundId } from './ingest';

/** Maintains two invariants: every file has a record, and every `ready` record has a file. */
export function reconcileFiles(core: Core, speaker: Speaker): void {
  const { archive, audioDirectory, device, recorder, say, t } = core;
  const { linkDownloads, userSounds } = core.stores;
  const reportError = (): void => say(t('own.errors.directory'));

  function isDownloading(soundId: string): boolean {
    return linkDownloads.getState()[soundId] !== undefined;
  }

  function isReferenced(fileName: string): boolean {
    if (isDownloading(parseSoundId(fileName))) return true;
    return allLive(userSounds.getState()).some(({ localPath }) => localPath === fileName);
  }

  /** `status` is local to this device, so `updatedAt` does not change. */
  async function updateStatuses(): Promise<void> {
    const sounds = allLive(userSounds.getState());
    if (sounds.length === 0) return;
    const fileNames = await audioDirectory.listFiles();
    for (const sound of sounds) {
      const hasChanged = userSounds.getState()[sound.id] !== sound;
      if (hasChanged || isDownloading(sound.id)) continue;
      const hasFile = sound.localPath !== null && fileNames.includes(sound.localPath);
      if (!hasFile && sound.status === 'failed') continue;
      const status = hasFile ? 'ready' : 'missing';
      if (status !== sound.status) userSounds.setState({ [sound.id]: { ...sound, status } });
    }
  }

  /** Safe only at launch: later, an import or a preview may own a file that has no record yet. */
  async function deleteOrphanFiles(): Promise<void> {
    const unreadableIds = archive.unreadableIds('userSounds');
    const orphans = (await audioDirectory.listFiles()).filter(
      (fileName) => !isReferenced(fileName) && !unreadableIds.includes(parseSoundId(fileName)),
    );
    await Promise.all(orphans.map(audioDirectory.deleteFile));
    recorder.deleteTemporaryFiles();
  }

  /** Deletes the file even if the record's write fails: on a full disk, the retry needs the space. */
  async function releaseFile(fileName: string): Promise<void> {
    const isSaved = await archive.flush();
    if (!isReferenced(fileName)) await audioDirectory.deleteFile(fileName);
    if (!isSaved) await archive.flush();
  }

  userSounds.subscribe((sounds, previousSounds) => {
    for (const { id, localPath } of allLive(previousSounds)) {
      const isReleased = localPath !== null && live(sounds[id])?.localPath !== localPath;
      if (isReleased) releaseFile(localPath).catch(reportError);
    }
  });

  const checkFiles = (): void => void updateStatuses().catch(reportError);
  deleteOrphanFiles().catch(reportError);
  checkFiles();
  device.onForeground(checkFiles);
  // Also emitted after a start that failed because its file is missing.
  speaker.events.on('idle', checkFiles);
}
