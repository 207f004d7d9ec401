import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '@/ports/keyValueStore';

export const deviceStorage: KeyValueStore = {
  async readAll() {
    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    return new Map(entries.map(([key, text]) => [key, text ?? '']));
  },
  write: (key, text) => AsyncStorage.setItem(key, text),
  remove: (key) => AsyncStorage.removeItem(key),
};
