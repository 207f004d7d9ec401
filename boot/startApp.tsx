import { registerRootComponent } from 'expo';
import { loadAsync } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import Head from 'expo-router/head';
import { preventAutoHideAsync } from 'expo-splash-screen';

import type { Adapters } from '@/ports/adapters';
import { FONT_FILES } from '@/theme';

import { AppRoot } from './AppRoot';
import { beginLaunch } from './launch';
import { configureListScheduling } from './listScheduling';

const routes = require.context('../app', true, /\.tsx$/);

/** What both entry points call. */
export function startApp(adapters: Adapters): void {
  void preventAutoHideAsync();
  configureListScheduling();
  // Requested before the first render, so that the fonts load while the app is being built.
  loadAsync(FONT_FILES).catch(console.warn);
  // Outside React, because Android unmounts the root while the process lives on.
  const launch = beginLaunch(adapters);
  const { StreamHost } = adapters.audioOutput;
  registerRootComponent(() => (
    <AppRoot launch={launch}>
      <Head.Provider>
        <ExpoRoot context={routes} />
      </Head.Provider>
      {StreamHost && <StreamHost />}
    </AppRoot>
  ));
}
