import fc from 'fast-check';

import { PROPERTIES } from '@/test/support/syncModel/properties';
import { runScenario, scenarioArbitrary } from '@/test/support/syncModel/simulation';

// The properties share their scenarios for speed. The soak test runs more, and shrinks a failure.
describe('after random edits, deletes, delays and failures on three skewed clocks', () => {
  const results = [];
  beforeAll(async () => {
    for (const scenario of fc.sample(scenarioArbitrary, { seed: 7, numRuns: 15 })) {
      results.push(await runScenario(scenario));
    }
  });

  test.each(Object.entries(PROPERTIES))('%s', async (_title, assertProperty) => {
    for (const result of results) await assertProperty(result);
  });
});
