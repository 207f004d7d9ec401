import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useCalendars } from 'expo-localization';
import type { ReactElement } from 'react';

import { fieldSurface, themedStyles } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import type { MomentInputProps } from './moment';
import { Tappable } from './Tappable';

/** A field that opens Android's own clock or calendar dialog. */
export function MomentInput({
  mode,
  label,
  value,
  earliest,
  onChange,
}: MomentInputProps): ReactElement {
  const styles = useStyles();
  const is24Hour = useCalendars()[0].uses24hourClock === true;
  const text =
    mode === 'time'
      ? value.toLocaleTimeString([], {
          hour: 'numeric',
          minute: '2-digit',
          hourCycle: is24Hour ? 'h23' : 'h12',
        })
      : value.toLocaleDateString([], {
          weekday: 'short',
          day: 'numeric',
          month: 'short',
          year: 'numeric',
        });

  function openDialog(): void {
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour,
      minimumDate: earliest,
      onValueChange: (_event, picked) => onChange(picked),
    });
  }

  return (
    <Tappable aria-label={label} aria-valuetext={text} onPress={openDialog} style={styles.box}>
      <AppText variant="name" style={styles.text}>
        {text}
      </AppText>
      <Icon name={mode === 'time' ? 'clock-outline' : 'calendar-blank-outline'} />
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  box: { ...fieldSurface(palette), flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
}));
