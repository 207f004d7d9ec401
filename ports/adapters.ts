import type { Analytics } from './analytics';
import type { AudioDirectory } from './audioDirectory';
import type { AudioOutput } from './audioOutput';
import type { AudioSession } from './audioSession';
import type { Billing } from './billing';
import type { Chance } from './chance';
import type { Clock } from './clock';
import type { Device } from './device';
import type { Downloader } from './downloader';
import type { FilePicker } from './filePicker';
import type { KeyValueStore } from './keyValueStore';
import type { Recorder } from './recorder';
import type { Scheduler } from './scheduler';
import type { SyncStore } from './syncStore';

/** Everything that the app needs from outside itself. An entry point, or a test, hands it in. */
export interface Adapters {
  analytics: Analytics;
  audioDirectory: AudioDirectory;
  audioOutput: AudioOutput;
  audioSession: AudioSession;
  billing: Billing;
  chance: Chance;
  clock: Clock;
  device: Device;
  downloader: Downloader;
  filePicker: FilePicker;
  recorder: Recorder;
  scheduler: Scheduler;
  storage: KeyValueStore;
  /** Null on a platform with no private cloud. */
  syncStore: SyncStore | null;
}
