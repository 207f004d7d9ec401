import type { Seconds } from '@/types/units';

import type { ExternalFile } from './audioDirectory';

export interface ActiveRecording {
  extension: string;
  /** Returns null once the system has stopped or paused the recording. `levelDb` is in dBFS. */
  getStatus(): { elapsedSec: Seconds; levelDb: number } | null;
  stopRecording(): Promise<ExternalFile>;
}

export interface Recorder {
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  startRecording(): Promise<ActiveRecording>;
  /** Deletes the unplayable file of a recording that was active when the process was killed. */
  deleteTemporaryFiles(): void;
}
