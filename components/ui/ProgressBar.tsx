import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius, themedStyles, usePalette } from '@/theme';

interface Props {
  /** The name that a screen reader says. */
  label: string;
  /** From 0 to 1, or null while the total is not known. */
  share: number | null;
  tint?: string;
}

export function ProgressBar({ label, share, tint }: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const percent = share === null ? undefined : Math.round(Math.min(1, Math.max(0, share)) * 100);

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
        style={[
          styles.fill,
          { backgroundColor: tint ?? palette.accent },
          percent === undefined ? styles.unknown : { width: `${percent}%` },
        ]}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { borderRadius: radius.pill, backgroundColor: palette.track },
  fill: { height: 6, borderRadius: radius.pill },
  unknown: { opacity: 0.35 },
}));
