import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { glassSurface, radius, size, space, textStyles, themedStyles, usePalette } from '@/theme';

import { BareInput } from './BareInput';
import { Icon } from './Icon';
import { RoundButton } from './RoundButton';

interface Props extends Omit<TextInputProps, 'style'> {
  /** The name that a screen reader says, and the placeholder unless one is given. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ label, style, ...input }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { quiet } = usePalette();
  const [box, setBox] = useState<{ focus: () => void } | null>();

  // The button goes with the text, and would take the focus along.
  function clear(): void {
    input.onChangeText('');
    box?.focus();
  }

  return (
    <View style={[styles.field, style]}>
      <BareInput
        ref={setBox}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        {...input}
        style={styles.input}
      />
      <View style={styles.lens}>
        <Icon name="magnify" color={quiet} />
      </View>
      {input.value !== '' && (
        <RoundButton
          variant="plain"
          icon="close-circle"
          iconSize={20}
          color={quiet}
          label={t('common.clearSearch')}
          onPress={clear}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  field: { justifyContent: 'center' },
  input: {
    ...glassSurface(palette),
    ...textStyles.input,
    minHeight: size.target + 2,
    paddingHorizontal: size.target,
    paddingVertical: space.x2,
    borderRadius: radius.medium,
    color: palette.text,
    outlineColor: palette.accent,
  },
  lens: { position: 'absolute', left: space.x4, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
}));
