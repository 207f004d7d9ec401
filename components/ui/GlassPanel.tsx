import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { glassSurface, radius, space, themedStyles } from '@/theme';

/** A padded card of glass. */
export function GlassPanel({ style, ...rest }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...rest} style={[styles.panel, style]} />;
}

const useStyles = themedStyles((palette) => ({
  panel: { ...glassSurface(palette), borderRadius: radius.medium, padding: space.x4 },
}));
