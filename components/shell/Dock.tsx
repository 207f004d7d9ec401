import { useIsFocused } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomClearanceContext } from '@/components/ui/bottomClearance';
import { useTopSheet } from '@/hooks/useSheets';
import { space } from '@/theme';

import { KeyboardSupport } from './KeyboardSupport';
import { Notices } from './Notices';

interface Props {
  /** The height of a bar that lies between the screen and the window's bottom edge. */
  lift?: number;
  /** What stays under the notices. */
  bar?: ReactNode;
  children: ReactNode;
}

/** Floats the notices over the foot of a screen, and tells its lists how far to scroll clear. */
export function Dock({ lift = 0, bar, children }: Props): ReactElement {
  const bottom = useSafeAreaInsets().bottom + lift;
  const [height, setHeight] = useState(0);
  const topSheet = useTopSheet();
  const isRouteFocused = useIsFocused();
  const isInFront = isRouteFocused && !topSheet;

  return (
    <BottomClearanceContext value={lift > 0 ? height : bottom + height}>
      {children}
      {isRouteFocused && <KeyboardSupport coveredHeight={isInFront ? height : 0} />}
      <View
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        style={[styles.dock, { bottom }]}
      >
        {isInFront && <Notices />}
        <View style={styles.bar}>{bar}</View>
      </View>
    </BottomClearanceContext>
  );
}

const styles = StyleSheet.create({
  dock: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  bar: { paddingHorizontal: space.x3, paddingBottom: space.x2, pointerEvents: 'box-none' },
});
