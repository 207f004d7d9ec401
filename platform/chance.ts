import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

import type { Chance } from '@/ports/chance';

export const systemChance: Chance = {
  fraction: Math.random,
  // Hermes has no `crypto` for uuid to draw on.
  uuid: () => v4({ random: getRandomValues(new Uint8Array(16)) }),
};
