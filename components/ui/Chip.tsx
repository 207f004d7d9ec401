import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  glassSurface,
  radius,
  space,
  themedStyles,
  usePalette,
  wash,
  type IconName,
} from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable, type ControlProps } from './Tappable';

interface Props extends ControlProps {
  label: string;
  selected: boolean;
  /** A `tab` belongs in a view with the role `tablist`, and a `radio` in a `radiogroup`. */
  role?: 'checkbox' | 'radio' | 'tab';
  icon?: IconName;
  /** Colors the icon and the selected state. Without it, a selected chip has the accent fill. */
  tint?: string;
}

/** A small choice, such as a kind of sound or a weekday. */
export function Chip({
  label,
  selected,
  role = 'checkbox',
  icon,
  tint,
  style,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const selectedStyle = tint
    ? { backgroundColor: wash(tint), borderColor: tint }
    : { backgroundColor: palette.accentFill, borderColor: palette.accentFill };
  const tone = selected && !tint ? 'onFill' : 'text';
  const state = role === 'tab' ? { 'aria-selected': selected } : { 'aria-checked': selected };

  return (
    <Tappable role={role} aria-label={label} {...state} {...rest} style={[styles.target, style]}>
      <View style={[styles.chip, selected && selectedStyle]}>
        {icon && <Icon name={icon} size={18} color={tint ?? palette[tone]} />}
        <AppText variant="label" tone={tone}>
          {label}
        </AppText>
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  target: { paddingVertical: 3, borderRadius: radius.small, outlineOffset: 0 },
  chip: {
    ...glassSurface(palette),
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.x3,
    borderRadius: radius.small,
  },
}));
