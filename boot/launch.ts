import type { i18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { App } from '@/hooks/useApp';
import { createI18n } from '@/i18n';
import type { Adapters } from '@/ports/adapters';

import { createApp } from './createApp';

export interface Launch {
  i18n: i18n;
  app: App | null;
  /** Set if the storage could not be read. Starting empty instead would write over it. */
  retry: (() => void) | null;
}

export function beginLaunch(adapters: Adapters): StoreApi<Launch> {
  const launch = createStore<Launch>(() => ({ i18n: createI18n(), app: null, retry: null }));
  let isLaunchStarted = false;

  async function launchApp(): Promise<void> {
    // A second app on the same adapters would write stale records and cancel new reminders.
    if (isLaunchStarted) return;
    isLaunchStarted = true;
    try {
      launch.setState({ app: await createApp(adapters, launch.getState().i18n.t), retry: null });
    } catch (error) {
      console.error(error);
      isLaunchStarted = false;
      launch.setState({ retry: launchApp });
    }
  }

  void launchApp();
  return launch;
}
