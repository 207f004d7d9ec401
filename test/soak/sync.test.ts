import fc from 'fast-check';

import { PROPERTIES } from '@/test/support/syncModel/properties';
import { runScenario, scenarioArbitrary } from '@/test/support/syncModel/simulation';

test('the sync properties hold over 500 three-device scenarios', async () => {
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    const result = await runScenario(scenario);
    for (const assertProperty of Object.values(PROPERTIES)) await assertProperty(result);
  });
  await fc.assert(property, { seed: 7, numRuns: 500, includeErrorInReport: true });
}, 600_000);
