import AsyncStorage from '@react-native-async-storage/async-storage';
import pLimit from 'p-limit';

import type { Analytics } from '@/ports/analytics';
import { unwrap, wrap } from '@/stores/archive/envelope';
import { type UsageCounts, usageCountsSchema } from '@/types/usage';

const KEY = 'tinroof-usage';

/** Keeps usage counts on the device, and sends them nowhere. */
export function createDeviceTallies(): Analytics {
  const inTurn = pLimit(1);

  async function read(): Promise<UsageCounts> {
    return unwrap((await AsyncStorage.getItem(KEY)) ?? '', usageCountsSchema) ?? {};
  }

  return {
    track: (name) =>
      inTurn(async () => {
        const counts = await read();
        await AsyncStorage.setItem(KEY, wrap({ ...counts, [name]: (counts[name] ?? 0) + 1 }));
      }),
    counts: () => inTurn(read),
    clear: () => inTurn(() => AsyncStorage.removeItem(KEY)),
  };
}
