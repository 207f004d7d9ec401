import type { ReactElement } from 'react';

import { glassSurface, radius, size, themedStyles, type IconName } from '@/theme';

import { Icon } from './Icon';
import { Tappable, type ControlProps } from './Tappable';

interface Props extends ControlProps {
  icon: IconName;
  /** The name that a screen reader says. */
  label: string;
  variant?: 'glass' | 'plain';
  color?: string;
  iconSize?: number;
}

/** A button that shows only an icon. */
export function RoundButton({
  icon,
  label,
  variant = 'glass',
  color,
  iconSize,
  style,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();

  return (
    <Tappable
      aria-label={label}
      {...rest}
      style={[styles.round, variant === 'glass' && styles.glass, style]}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  round: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  glass: glassSurface(palette),
}));
