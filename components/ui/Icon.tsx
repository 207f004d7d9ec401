import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import { usePalette, type IconName } from '@/theme';

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** A glyph. Screen readers skip it, so the words or the control around it must carry its meaning. */
export function Icon({ name, size = 22, color }: Props): ReactElement {
  const palette = usePalette();
  return (
    <MaterialCommunityIcons aria-hidden name={name} size={size} color={color ?? palette.text} />
  );
}
