// The library's Android entry requires native modules at import time.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

// jest-expo reads the source file of every stack frame for each native view that loads. At Jest's
// limit of 100 frames, that takes seconds in each Android test file.
Error.stackTraceLimit = 20;
