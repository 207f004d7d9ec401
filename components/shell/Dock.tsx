import { useIsFocused } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomClearanceContext } from '@/components/ui/bottomClearance';
import { useTopSheet } from '@/hooks/useSheets';
import { space } from '@/theme';

import { Notices } from './Notices';

interface Props {
  /** How far above the window's bottom edge it floats. */
  bottom: number;
  /** What stays under the notices. */
  bar?: ReactNode;
  children: ReactNode;
}

/** Floats the notices over the foot of a screen, and tells its lists how far to scroll clear. */
export function Dock({ bottom, bar, children }: Props): ReactElement {
  const [height, setHeight] = useState(0);
  const topSheet = useTopSheet();
  const isInFront = useIsFocused() && !topSheet;

  return (
    <BottomClearanceContext value={height}>
      {children}
      <View
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        style={[styles.dock, { bottom }]}
      >
        {isInFront && <Notices />}
        {bar}
      </View>
    </BottomClearanceContext>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: space.x3,
    right: space.x3,
    gap: space.x2,
    paddingBottom: space.x2,
    pointerEvents: 'box-none',
  },
});
