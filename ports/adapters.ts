import type { AudioOutput } from './audioOutput';
import type { AudioSession } from './audioSession';
import type { Chance } from './chance';
import type { Clock } from './clock';
import type { Device } from './device';
import type { KeyValueStore } from './keyValueStore';

/** Everything that the app needs from outside itself. An entry point, or a test, hands it in. */
export interface Adapters {
  audioOutput: AudioOutput;
  audioSession: AudioSession;
  chance: Chance;
  clock: Clock;
  device: Device;
  storage: KeyValueStore;
}
