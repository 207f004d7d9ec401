import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { textStyles, usePalette, type TextVariant, type Tone } from '@/theme';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'center' | 'right';
}

/** Words in one of the theme's text styles and tones. */
export function AppText({
  variant = 'plain',
  tone = 'text',
  align,
  style,
  ...rest
}: Props): ReactElement {
  const palette = usePalette();
  // A heading takes the keyboard focus when a control in its section disappears.
  const focusRing = rest.role === 'heading' && { outlineColor: palette.accent, outlineOffset: 2 };
  return (
    <Text
      {...rest}
      style={[textStyles[variant], { color: palette[tone], textAlign: align }, focusRing, style]}
    />
  );
}
