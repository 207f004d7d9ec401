import fc from 'fast-check';
import { v5 as createUuid } from 'uuid';

import { createTestChance } from '@/test/standIns/chance';
import { createTestClock } from '@/test/standIns/clock';
import { createTestCloud } from '@/test/standIns/syncStore';
import { launchSyncedPhone, waitForSync } from '@/test/support/sync';

import { ACTIONS } from './actions';

const DEVICE_COUNT = 3;
const BASE_TIME = Date.UTC(2028, 5, 1);
const CLOCK_SKEWS_MS = [0, 0, 1, -90_000, 3_600_000, -365 * 86_400_000];

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  action: fc.constantFrom(...Object.keys(ACTIONS), 'createMix', 'toggleFavorite', 'restoreCloud'),
  choice: fc.nat(59),
  isFollowedBySync: fc.boolean(),
});

export const scenarioArbitrary = fc.record({
  skews: fc.array(fc.constantFrom(...CLOCK_SKEWS_MS), {
    minLength: DEVICE_COUNT,
    maxLength: DEVICE_COUNT,
  }),
  steps: fc.array(stepArbitrary, { maxLength: 60, size: 'max' }),
});

/** Ids decide name collisions, so they must be reproducible. */
function createSeededChance(deviceIndex) {
  let idCount = 0;
  return {
    ...createTestChance(),
    uuid: () => createUuid(`${deviceIndex}/${idCount++}`, createUuid.URL),
  };
}

/** Runs `steps` on three app instances, then restores the cloud and waits until sync is idle. */
export async function runScenario({ skews, steps }) {
  const cloud = createTestCloud();
  const history = { mixVersions: [], favoriteVersions: [], privateSoundIds: [] };
  const phones = [];
  for (const [deviceIndex, skew] of skews.entries()) {
    const clock = createTestClock(BASE_TIME + skew);
    phones.push(await launchSyncedPhone(cloud, { clock, chance: createSeededChance(deviceIndex) }));
  }

  for (const { deviceIndex, action, choice, isFollowedBySync } of steps) {
    const pickItem = (items) => items[choice % items.length];
    await ACTIONS[action]({ phone: phones[deviceIndex], pickItem, history });
    if (isFollowedBySync) await waitForSync(...phones);
  }
  for (const phone of phones) ACTIONS.restoreCloud({ phone });
  await waitForSync(...phones);
  return { cloud, phones, history };
}
