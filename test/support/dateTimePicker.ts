import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { acting } from './renderApp';

/** Selects `date` in the time or date field `label`: inline on iOS, and in a dialog on Android. */
export async function selectDateTime(label, date) {
  const field = screen.getByLabelText(label);
  if (Platform.OS === 'ios') return acting(() => fireEvent(field, 'valueChange', {}, date));
  await acting(() => fireEvent.press(field));
  const [dialogOptions] = DateTimePickerAndroid.open.mock.lastCall;
  await acting(() => dialogOptions.onValueChange({}, date));
}
