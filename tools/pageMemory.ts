import { execFileSync } from 'node:child_process';

import type { Page } from '@playwright/test';

/** Resident megabytes of the page's process after garbage collection. Decoded audio is in no heap. */
export async function pageMemoryMb(page: Page): Promise<number> {
  for (let pass = 0; pass < 3; pass++) {
    await page.requestGC();
    await page.waitForTimeout(500);
  }
  const session = await page.context().browser()?.newBrowserCDPSession();
  const processes = (await session?.send('SystemInfo.getProcessInfo'))?.processInfo ?? [];
  const kilobytes = processes
    .filter(({ type }) => type === 'renderer')
    .map(({ id }) => Number(execFileSync('ps', ['-o', 'rss=', '-p', String(id)])));
  return Math.max(...kilobytes) / 1024;
}
