import { Stack } from 'expo-router';
import { type ReactElement, type ReactNode, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { CoveredBySheetContext } from '@/components/ui/coveredBySheet';
import { useApp } from '@/hooks/useApp';
import { useTopSheet } from '@/hooks/useSheets';
import { topSheet } from '@/stores/sheets';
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
  const { sheets } = useApp().stores;
  const hasOpenSheet = useCallback(() => topSheet(sheets.getState().stack) !== undefined, [sheets]);

  return (
    <View role="main" aria-hidden={isCovered} collapsable={false} style={styles.fill}>
      <CoveredBySheetContext value={hasOpenSheet}>{children}</CoveredBySheetContext>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
