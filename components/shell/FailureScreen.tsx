import { StatusBar } from 'expo-status-bar';
import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/ui/EmptyState';
import { Ground } from '@/components/ui/Ground';
import { usePalette } from '@/theme';

/** Replaces the whole app, so it depends on neither the router nor the stores. */
export function FailureScreen(props: ComponentProps<typeof EmptyState>): ReactElement {
  const { scheme } = usePalette();
  return (
    <SafeAreaProvider>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <Ground />
      <SafeAreaView role="main" style={styles.screen}>
        <ScrollView contentContainerStyle={styles.content}>
          <EmptyState {...props} />
        </ScrollView>
      </SafeAreaView>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 }, content: { flexGrow: 1 } });
