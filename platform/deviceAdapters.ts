import type { Adapters } from '@/ports/adapters';

import { createAudioOutput } from './audio/audioOutput';
import { systemChance } from './chance';
import { systemClock } from './clock';
import { createPrivateCloud } from './cloud/privateCloud';
import { createDevice } from './device';
import { fetchDownloader } from './downloader';
import { audioDirectory } from './files/audioDirectory';
import { systemFilePicker } from './files/filePicker';
import { microphoneRecorder } from './recorder/recorder';
import { createScheduler } from './reminders/scheduler';
import { createAudioSession } from './session/audioSession';
import { deviceStorage } from './storage';

/** The adapters that both entry points hand in. */
export function createDeviceAdapters(): Omit<Adapters, 'analytics' | 'billing'> {
  return {
    audioDirectory,
    audioOutput: createAudioOutput(),
    audioSession: createAudioSession(),
    chance: systemChance,
    clock: systemClock,
    device: createDevice(),
    downloader: fetchDownloader,
    filePicker: systemFilePicker,
    recorder: microphoneRecorder,
    scheduler: createScheduler(systemClock),
    storage: deviceStorage,
    syncStore: createPrivateCloud(),
  };
}
