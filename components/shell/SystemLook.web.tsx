import Head from 'expo-router/head';
import type { ReactElement } from 'react';

import { usePalette } from '@/theme';

/** Has what the browser draws follow the chosen theme: its toolbar, scroll bars and pickers. */
export function SystemLook(): ReactElement {
  const { ground, scheme } = usePalette();
  return (
    <Head>
      <meta name="color-scheme" content={scheme} />
      <meta name="theme-color" content={ground} />
    </Head>
  );
}
