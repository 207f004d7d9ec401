import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

const PLATFORMS = ['ios', 'android', 'web'];
const NOT_FOR_RELEASE = /^\/(dev|test|tools)\//;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

/** What is wrong with the bundles that `expo export --source-maps` wrote to a folder. */
function faultsIn(folder: string, platform: string): string[] {
  const bundles = path.join(folder, '_expo/static/js', platform);
  const sources = readdirSync(bundles)
    .filter((file) => file.endsWith('.map'))
    .map((file) => JSON.parse(readFileSync(path.join(bundles, file), 'utf8')))
    .flatMap((map) => sourceMapSchema.parse(map).sources);
  // Without this, a change in how maps write their paths would pass everything.
  if (!sources.includes('/boot/createApp.ts')) return ['does not hold the app'];
  return sources
    .filter((source) => NOT_FOR_RELEASE.test(source))
    .map((source) => `holds ${source}`);
}

for (const platform of PLATFORMS) {
  const faults = faultsIn(process.argv[2], platform);
  console.log(`The ${platform} bundle ${faults.join(', ') || 'holds only release code'}.`);
  if (faults.length > 0) process.exitCode = 1;
}
