import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, useEffect } from 'react';
import { Appearance } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '@/hooks/useApp';
import { usePalette } from '@/theme';

/** Has what the system draws follow the chosen theme: its bars, pickers and the window behind. */
export function SystemLook(): ReactElement {
  const theme = useStore(useApp().stores.settings, (settings) => settings.theme);
  const { ground, scheme } = usePalette();

  useEffect(() => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme), [theme]);
  useEffect(() => void setBackgroundColorAsync(ground), [ground]);

  return <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />;
}
