import { randomUUID } from 'node:crypto';

import { Random } from '@/tools/sounds/kit/random';

export function createTestChance(seed = 'test') {
  const random = new Random(seed);
  return { fraction: () => random.unit(), uuid: () => randomUUID() };
}
