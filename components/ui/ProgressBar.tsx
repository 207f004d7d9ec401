import type { ReactElement } from 'react';
import { View } from 'react-native';

import { clamp } from '@/rules/numbers';
import { radius, themedStyles } from '@/theme';

interface Props {
  /** The name that a screen reader says. */
  label: string;
  /** From 0 to 1, or null while the total is not known. */
  share: number | null;
}

export function ProgressBar({ label, share }: Props): ReactElement {
  const styles = useStyles();
  const percent = share === null ? undefined : Math.round(clamp(share, 0, 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View
        style={[styles.fill, percent === undefined ? styles.unknown : { width: `${percent}%` }]}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { borderRadius: radius.pill, backgroundColor: palette.track },
  fill: { height: 6, borderRadius: radius.pill, backgroundColor: palette.accent },
  unknown: { opacity: 0.35 },
}));
