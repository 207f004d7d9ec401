import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import Head from 'expo-router/head';
import { preventAutoHideAsync } from 'expo-splash-screen';

import type { Adapters } from '@/ports/adapters';

import { AppRoot } from './AppRoot';
import { beginLaunch } from './launch';

const routes = require.context('../app', true, /\.tsx$/);

/** What both entry points call. */
export function startApp(adapters: Adapters): void {
  void preventAutoHideAsync();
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
