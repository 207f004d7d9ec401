import AsyncStorage from '@react-native-async-storage/async-storage';

import { createDeviceTallies } from '@/platform/deviceTallies';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const analytics = createDeviceTallies();
beforeEach(() => AsyncStorage.clear());

test('concurrent events are all persisted', async () => {
  await Promise.all(['timerSet', 'appOpened', 'timerSet'].map(analytics.track));
  expect(await createDeviceTallies().counts()).toEqual({ timerSet: 2, appOpened: 1 });
});

test('clearing also removes an event that was still being written', async () => {
  await Promise.all([analytics.track('timerSet'), analytics.clear()]);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('corrupt counts restart from zero', async () => {
  await AsyncStorage.setItem('tinroof-usage', '{"version":');
  await analytics.track('timerSet');
  expect(await analytics.counts()).toEqual({ timerSet: 1 });
});

test('a failed write does not block later events', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await expect(analytics.track('timerSet')).rejects.toThrow('SQLITE_FULL');
  await analytics.track('appOpened');
  expect(await analytics.counts()).toEqual({ appOpened: 1 });
});
