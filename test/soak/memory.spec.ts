import { once } from 'node:events';
import { createServer } from 'node:net';

import { chromium } from '@playwright/test';

import { button, expect, test } from '@/test/browser/support/fixtures';
import { pageMemoryMb } from '@/tools/pageMemory';

const SOUND_NAMES = ['Drizzle', 'Steady Rain', 'Rain on Tin', 'Distant Storm', 'Rolling Thunder'];
const BASELINE_CYCLE_COUNT = 10;
const CYCLE_COUNT = 300;

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  server.close();
  return port;
}

/**
 * Attaches to the browser's page only for the duration of `action`. An attached session keeps up
 * to 200 MB of response bodies in the page's process, which would count as the app's memory.
 */
async function runOnPage(port, action) {
  const connection = await chromium.connectOverCDP(`http://127.0.0.1:${port}`);
  const [context] = connection.contexts();
  const page = context.pages()[0] ?? (await context.newPage());
  await page.setViewportSize({ width: 390, height: 1100 });
  const result = await action(page);
  await connection.close();
  return result;
}

/** A cycle starts one sound, changes to another and pauses. */
async function runCycles(page, cycleCount) {
  for (let cycle = 0; cycle < cycleCount; cycle++) {
    for (const soundIndex of [2 * cycle, 2 * cycle + 1]) {
      const tile = page.getByLabel(SOUND_NAMES[soundIndex % SOUND_NAMES.length], { exact: true });
      await tile.click();
      await expect(tile).toHaveAttribute('aria-current', 'true');
    }
    await button(page, 'Pause').click();
  }
}

test('300 changes of source and 300 pauses leave memory within 10%', async ({
  launchOptions,
  site,
}) => {
  test.setTimeout(30 * 60_000);
  const port = await findFreePort();
  const args = [...launchOptions.args, `--remote-debugging-port=${port}`];
  const browser = await chromium.launch({ ...launchOptions, args });

  await runOnPage(port, (page) => page.goto(site.url));
  await runOnPage(port, (page) => runCycles(page, BASELINE_CYCLE_COUNT));
  const baselineMb = await runOnPage(port, pageMemoryMb);
  await runOnPage(port, (page) => runCycles(page, CYCLE_COUNT - BASELINE_CYCLE_COUNT));
  const finalMb = await runOnPage(port, pageMemoryMb);
  await browser.close();

  console.log(`Resident memory went from ${baselineMb.toFixed(0)} to ${finalMb.toFixed(0)} MB`);
  expect(finalMb).toBeLessThan(1.1 * baselineMb);
});
