import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Runs the check on an export whose source maps list `sources`. */
function checkSources(sources) {
  const exportDirectory = mkdtempSync(path.join(tmpdir(), 'tinroof-export-'));
  for (const platform of ['ios', 'android', 'web']) {
    const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
    mkdirSync(bundleDirectory, { recursive: true });
    writeFileSync(path.join(bundleDirectory, 'index.js.map'), JSON.stringify({ sources }));
  }
  const nodeArguments = ['--import', 'tsx', 'tools/checkBundles.ts', exportDirectory];
  const result = spawnSync(process.execPath, nodeArguments, { encoding: 'utf8' });
  rmSync(exportDirectory, { recursive: true });
  return result;
}

test('a bundle of release code passes', () => {
  expect(checkSources(['/boot/createApp.ts', '/node_modules/a/test/b.js']).status).toBe(0);
});

test.each(['/dev/localBilling.ts', '/test/standIns/syncStore.ts'])(
  'a bundle that holds %s fails',
  (source) => {
    expect(checkSources(['/boot/createApp.ts', source])).toMatchObject({
      status: 1,
      stdout: expect.stringContaining(source),
    });
  },
);
