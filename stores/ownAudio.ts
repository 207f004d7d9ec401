import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Bytes, Seconds } from '@/types/units';
import type { UserSound } from '@/types/userSound';

const METER_LEVEL_COUNT = 48;

export interface DownloadProgress {
  receivedBytes: Bytes;
  /** Null if Content-Length is absent or has been exceeded. */
  totalBytes: Bytes | null;
}

export const INITIAL_PROGRESS: DownloadProgress = { receivedBytes: 0, totalBytes: null };

/** The file import or link download that precedes Preview & Name. */
export interface ImportState {
  isReadingFile: boolean;
  fileError: string | null;
  downloadProgress: DownloadProgress | null;
  linkError: string | null;
}

export interface RecordingState {
  phase: 'requestingPermission' | 'denied' | 'ready' | 'starting' | 'recording' | 'saving';
  elapsedSec: Seconds;
  /** The latest input levels from 0 to 1, oldest first. */
  levels: number[];
  error: string | null;
}

export interface PreviewSession {
  /** Includes unsaved trim changes. */
  sound: UserSound;
  /** False when a saved sound is trimmed again. */
  isNew: boolean;
  /** True when Add Audio was opened from the Mixer's picker. */
  isForMix: boolean;
  /** Explains why a recording stopped, if the user did not stop it. */
  notice: string | null;
}

export interface PreviewState {
  session: PreviewSession | null;
  /** The waveform. Null until the file is decoded, and always for a streamed file. */
  peaks: number[] | null;
  /** The playback position within the file. */
  positionSec: Seconds;
  /** The ID of the last new sound that was saved. */
  addedSoundId: string | null;
}

export interface OwnAudioStores {
  audioImport: StoreApi<ImportState>;
  /** The active downloads of saved link sounds, by sound ID. */
  linkDownloads: StoreApi<Partial<Record<string, DownloadProgress>>>;
  /** Outlives the Link sheet, so that closing it loses no typed text. */
  linkInput: StoreApi<{ text: string }>;
  preview: StoreApi<PreviewState>;
  recording: StoreApi<RecordingState>;
}

/** None of these stores is persisted. */
export function createOwnAudioStores(): OwnAudioStores {
  return {
    audioImport: createStore<ImportState>(() => ({
      isReadingFile: false,
      fileError: null,
      downloadProgress: null,
      linkError: null,
    })),
    linkDownloads: createStore(() => ({})),
    linkInput: createStore(() => ({ text: '' })),
    preview: createStore<PreviewState>(() => ({
      session: null,
      peaks: null,
      positionSec: 0,
      addedSoundId: null,
    })),
    recording: createStore<RecordingState>(() => ({
      phase: 'requestingPermission',
      elapsedSec: 0,
      levels: new Array<number>(METER_LEVEL_COUNT).fill(0),
      error: null,
    })),
  };
}
