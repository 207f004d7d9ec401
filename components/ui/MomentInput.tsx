import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { fieldSurface, themedStyles, usePalette } from '@/theme';

import type { MomentInputProps } from './moment';

/** The compact picker of iOS. Its wheels open above the app, where no sheet's drag can take them. */
export function MomentInput({
  mode,
  label,
  value,
  earliest,
  onChange,
}: MomentInputProps): ReactElement {
  const styles = useStyles();
  const { scheme, accent } = usePalette();

  return (
    <View style={styles.box}>
      <DateTimePicker
        accessibilityLabel={label}
        mode={mode}
        display="compact"
        value={value}
        minimumDate={earliest}
        themeVariant={scheme}
        accentColor={accent}
        onValueChange={(_event, picked) => onChange(picked)}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  box: { ...fieldSurface(palette), alignItems: 'flex-start', justifyContent: 'center' },
}));
