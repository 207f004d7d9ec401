import { createApp } from '@/boot/createApp';
import { createLocalAnalytics } from '@/dev/localAnalytics';
import { createLocalBilling } from '@/dev/localBilling';
import { createI18n } from '@/i18n';
import { BEAT_SEC } from '@/ports/audioOutput';
import { Tap } from '@/services/tap/Tap';
import { createTestDirectory } from '@/test/standIns/audioDirectory';
import { createTestOutput } from '@/test/standIns/audioOutput';
import { createTestSession } from '@/test/standIns/audioSession';
import { createTestChance } from '@/test/standIns/chance';
import { createTestClock, settle } from '@/test/standIns/clock';
import { createTestDevice } from '@/test/standIns/device';
import { createTestDownloader } from '@/test/standIns/downloader';
import { createTestFilePicker } from '@/test/standIns/filePicker';
import { createTestRecorder } from '@/test/standIns/recorder';
import { createTestScheduler } from '@/test/standIns/scheduler';
import { createTestStorage } from '@/test/standIns/storage';
import { createTestCloud } from '@/test/standIns/syncStore';

import { bundled } from './records';

const { t } = createI18n();

/**
 * A phone made of stand-ins, on which the real app can be launched, killed and launched again.
 * A stand-in's `kill` drops whatever would die with the app's process.
 */
export function createPhone({ clock = createTestClock(), ...overrides } = {}) {
  const audioDirectory = createTestDirectory();
  const adapters = {
    analytics: createLocalAnalytics(),
    audioDirectory,
    audioOutput: createTestOutput(),
    audioSession: createTestSession(),
    billing: createLocalBilling(createTestStorage()),
    chance: createTestChance(),
    clock,
    device: createTestDevice(),
    downloader: createTestDownloader(),
    filePicker: createTestFilePicker(audioDirectory),
    recorder: createTestRecorder(audioDirectory),
    scheduler: createTestScheduler(clock),
    storage: createTestStorage(),
    syncStore: createTestCloud().connectDevice(),
    ...overrides,
  };

  const phone = {
    ...adapters,
    adapters,
    kill: () => Object.values(adapters).forEach((adapter) => adapter?.kill?.()),

    /** Gives the phone the running app's `services`, `stores` and `archive`. */
    async launch() {
      Object.assign(phone, await createApp(adapters, t));
      await settle();
      return phone;
    },

    /** Leaves the app as a person would, then starts it cold. */
    async relaunch() {
      adapters.device.background();
      await settle();
      phone.kill();
      return phone.launch();
    },

    async enterForeground() {
      adapters.device.foreground();
      await settle();
    },

    /** Lets time pass on the wall clock and the audio clock. */
    async pass(seconds) {
      await settle();
      for (let left = seconds; left > 0; left -= BEAT_SEC) {
        const step = Math.min(left, BEAT_SEC);
        adapters.clock.advance(step * 1000);
        adapters.audioOutput.advance(step);
        await settle();
      }
    },

    tap: () => new Tap(phone.services.gate),
    play: (id) => phone.services.playback.playSound(phone.tap(), bundled(id)),
    sound: (id) => phone.stores.library.getState().get(`bundled:${id}`),
    draft: () => phone.stores.drafts.getState().current,
    message: () => phone.stores.messages.getState().current,
    openSheets: () =>
      phone.stores.sheets
        .getState()
        .stack.flatMap(({ isOpen, request }) => (isOpen ? request.name : [])),

    /** What is playing once loads and ramps have had a second to finish. */
    async heard() {
      await phone.pass(1);
      return adapters.audioOutput.heard();
    },
  };
  return phone;
}

export const launchPhone = (overrides = {}) => createPhone(overrides).launch();
