import type { ReactElement } from 'react';

import {
  glassSurface,
  radius,
  size,
  space,
  themedStyles,
  usePalette,
  type IconName,
  type Tone,
} from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Tappable, type ControlProps } from './Tappable';

type Variant = 'primary' | 'glass' | 'plain' | 'danger';

const TONES: Record<Variant, Tone> = {
  primary: 'onFill',
  glass: 'text',
  plain: 'text',
  danger: 'onFill',
};

interface Props extends ControlProps {
  label: string;
  variant?: Variant;
  icon?: IconName;
  /** Lower and narrower, for a header or a row. */
  compact?: boolean;
  /** Shows a spinner and ignores presses, but keeps the keyboard's focus. */
  busy?: boolean;
}

export function PillButton({
  label,
  variant = 'primary',
  icon,
  compact,
  busy,
  onPress,
  style,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  const tone = TONES[variant];
  const color = usePalette()[tone];

  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      {...rest}
      onPress={busy ? undefined : onPress}
      style={[styles.pill, styles[variant], !compact && styles.full, style]}
    >
      {busy ? <Spinner color={color} /> : icon && <Icon name={icon} size={20} color={color} />}
      <AppText variant="action" tone={tone} align="center" style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.x2,
    maxWidth: '100%',
    paddingHorizontal: space.x4,
    paddingVertical: space.x2,
    borderRadius: radius.large,
  },
  full: { minHeight: size.control, paddingHorizontal: space.x5 },
  primary: { backgroundColor: palette.accentFill },
  glass: glassSurface(palette),
  plain: {},
  danger: { backgroundColor: palette.dangerFill },
  label: { flexShrink: 1 },
}));
