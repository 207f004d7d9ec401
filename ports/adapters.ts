import type { Analytics } from './analytics';
import type { AudioOutput } from './audioOutput';
import type { AudioSession } from './audioSession';
import type { Billing } from './billing';
import type { Chance } from './chance';
import type { Clock } from './clock';
import type { Device } from './device';
import type { KeyValueStore } from './keyValueStore';
import type { Scheduler } from './scheduler';
import type { SyncStore } from './syncStore';

/** Everything that the app needs from outside itself. An entry point, or a test, hands it in. */
export interface Adapters {
  analytics: Analytics;
  audioOutput: AudioOutput;
  audioSession: AudioSession;
  billing: Billing;
  chance: Chance;
  clock: Clock;
  device: Device;
  scheduler: Scheduler;
  storage: KeyValueStore;
  /** Null on a platform with no private cloud. */
  syncStore: SyncStore | null;
}
