import { useFonts } from 'expo-font';
import { hide } from 'expo-splash-screen';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { type StoreApi, useStore } from 'zustand';

import { LaunchFailure } from '@/components/shell/LaunchFailure';
import { type App, AppContext } from '@/hooks/useApp';
import { FONT_FILES, PaletteProvider } from '@/theme';

import type { Launch } from './launch';

interface Props {
  launch: StoreApi<Launch>;
  children: ReactNode;
}

/** Keeps the splash screen up until the app and its fonts are ready, then provides them. */
export function AppRoot({ launch, children }: Props): ReactElement | null {
  const { app, i18n, retry } = useStore(launch);
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  if (!(hasFonts || fontError) || !(app || retry)) return null;

  return (
    <GestureHandlerRootView onLayout={hide}>
      <I18nextProvider i18n={i18n}>
        {app && <AppProviders app={app}>{children}</AppProviders>}
        {retry && <LaunchFailure onRetry={retry} />}
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}

function AppProviders({ app, children }: { app: App; children: ReactNode }): ReactElement {
  const { theme, accent } = useStore(app.stores.settings);
  return (
    <AppContext value={app}>
      <PaletteProvider theme={theme} accent={accent}>
        {children}
      </PaletteProvider>
    </AppContext>
  );
}
