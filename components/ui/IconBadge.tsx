import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette, wash, type IconName } from '@/theme';

import { Icon } from './Icon';

const CORNER_SHARE = 0.32;
const GLYPH_SHARE = 0.55;

interface Props {
  icon: IconName;
  /** The accent, unless given. */
  tint?: string;
  size?: number;
}

/** An icon on a rounded square of its own color. */
export function IconBadge({ icon, tint, size = 44 }: Props): ReactElement {
  const palette = usePalette();
  const color = tint ?? palette.accent;
  const shape = { width: size, height: size, borderRadius: size * CORNER_SHARE };

  return (
    <View style={[styles.badge, shape, { backgroundColor: wash(color) }]}>
      <Icon name={icon} size={Math.round(size * GLYPH_SHARE)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({ badge: { alignItems: 'center', justifyContent: 'center' } });
