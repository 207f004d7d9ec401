import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getInertProps } from '@/components/ui/focusNavigation';

/** Wraps a tab's screen. A hidden tab stays mounted, and must not take the keyboard focus. */
export function TabPanel({ children }: { children: ReactNode }): ReactElement {
  const isSelected = useIsFocused();
  return (
    <View {...getInertProps(!isSelected)} style={styles.panel}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ panel: { flex: 1 } });
