import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { SheetHost } from '@/components/shell/SheetHost';
import { usePalette } from '@/theme';

export const unstable_settings = { anchor: '(tabs)' };

export default function AppLayout(): ReactElement {
  const { ground, scheme } = usePalette();
  return (
    <>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: ground } }} />
      <SheetHost />
    </>
  );
}
