import type { Space } from '../../kit/space';

/** Early reflections from stones and banks within a few meters. */
export const NEARBY_ROCKS: Space = {
  decaySec: 0.2,
  trebleDecaySec: 0.12,
  firstEchoSec: 0.002,
  echoesPerSec: 3000,
  wetDb: -9,
};
