import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius } from '@/theme';

interface Props {
  /** From 0 to 1. */
  levels: number[];
  color: string;
}

/** Draws `levels` as vertical bars that fill the parent view. */
export const LevelBars = memo(function LevelBars({ levels, color }: Props): ReactElement {
  return (
    <View style={styles.row}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[styles.bar, { height: `${100 * level}%`, backgroundColor: color }]}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around' },
  bar: { width: '1.1%', minHeight: 3, borderRadius: radius.pill },
});
