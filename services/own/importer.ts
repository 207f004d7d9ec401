import { assertSizeLimit } from '@/rules/own/limits';
import { suggestName } from '@/rules/own/suggestName';
import { getUrlFileName, normalizeUrl } from '@/rules/own/url';
import type { Core } from '@/services/core';
import { type DownloadProgress, INITIAL_PROGRESS } from '@/stores/ownAudio';
import type { UserSound } from '@/types/userSound';

import { createUserSound } from './createUserSound';
import { getErrorMessage } from './errorMessage';
import { downloadFile } from './files/downloadFile';
import type { Ingester } from './files/ingest';
import type { Preview } from './preview';
import { watchSheet } from './watchSheet';

/** Imports one file or link at a time, and opens Preview & Name. It never starts playback. */
export interface Importer {
  importFile(): Promise<void>;
  importLink(input: string): Promise<void>;
  cancelImport(): void;
}

export function createImporter(core: Core, { ingestFile }: Ingester, preview: Preview): Importer {
  const { audioDirectory, chance, filePicker, t } = core;
  const { audioImport, linkInput, sheets } = core.stores;
  const idleState = audioImport.getInitialState();
  let controller = new AbortController();

  function cancelImport(): void {
    controller.abort();
    audioImport.setState(idleState);
  }

  async function loadPickedSound(signal: AbortSignal): Promise<UserSound | null> {
    const pickedFile = await filePicker.pickAudioFile();
    if (!pickedFile) return null;
    try {
      if (signal.aborted) return null;
      assertSizeLimit(pickedFile.size);
      audioImport.setState({ isReadingFile: true });
      const id = chance.uuid();
      const file = await ingestFile(id, pickedFile.storeFile);
      const name = suggestName(pickedFile.name);
      return createUserSound(core, { id, name, origin: 'imported', sourceUrl: null }, file);
    } finally {
      pickedFile.deleteTemporaryCopy();
    }
  }

  async function loadLinkSound(input: string, signal: AbortSignal): Promise<UserSound> {
    const url = normalizeUrl(input);
    function onProgress(downloadProgress: DownloadProgress): void {
      if (!signal.aborted) audioImport.setState({ downloadProgress });
    }
    onProgress(INITIAL_PROGRESS);
    const id = chance.uuid();
    const file = await ingestFile(id, (fileName) =>
      downloadFile(core, { url, fileName, signal, onProgress }),
    );
    if (!signal.aborted) linkInput.setState({ text: '' });
    const name = suggestName(getUrlFileName(url));
    return createUserSound(core, { id, name, origin: 'link', sourceUrl: url }, file);
  }

  async function runImport(
    errorField: 'fileError' | 'linkError',
    loadSound: (signal: AbortSignal) => Promise<UserSound | null>,
  ): Promise<void> {
    cancelImport();
    controller = new AbortController();
    const { signal } = controller;
    try {
      const sound = await loadSound(signal);
      if (!sound?.localPath) return;
      if (signal.aborted) return await audioDirectory.deleteFile(sound.localPath);
      audioImport.setState(idleState);
      preview.openNewSound(sound);
    } catch (error) {
      if (signal.aborted) return;
      audioImport.setState({ ...idleState, [errorField]: getErrorMessage(error, t) });
    }
  }

  watchSheet(sheets, 'addAudio', { onClose: cancelImport });
  watchSheet(sheets, 'link', { onOpen: cancelImport, onClose: cancelImport });
  watchSheet(sheets, 'record', { onOpen: cancelImport });

  return {
    cancelImport,
    importFile: () => runImport('fileError', loadPickedSound),
    importLink: (input) => runImport('linkError', (signal) => loadLinkSound(input, signal)),
  };
}
