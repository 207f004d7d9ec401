import { Stack } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTopSheet } from '@/hooks/useSheets';
import { usePalette } from '@/theme';

import { Dock } from './Dock';

/** The tabs, and the screens that open over them. The tabs bring a dock of their own. */
export function ScreenStack(): ReactElement {
  const { ground } = usePalette();
  return (
    <BehindSheets>
      <Stack
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: ground } }}
        screenLayout={({ route, children }) =>
          route.name === '(tabs)' ? children : <Dock>{children}</Dock>
        }
      />
    </BehindSheets>
  );
}

/** Hidden from screen readers while a sheet is open, since TalkBack reads past a modal dialog. */
function BehindSheets({ children }: { children: ReactNode }): ReactElement {
  const isCovered = useTopSheet() !== undefined;
  return (
    <View role="main" aria-hidden={isCovered} collapsable={false} style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
