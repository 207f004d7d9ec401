import type { Page } from '@playwright/test';

import { wrap } from '@/stores/archive/envelope';

/** Maps records to the keys and values that the archive writes. */
export function createStorageEntries(records: Record<string, unknown>): [string, string][] {
  return Object.entries(records).map(([key, record]) => [`tinroof/${key}`, wrap(record)]);
}

/** Stores records before the app first opens, by path: `{ 'mixes/<id>': mix }`. */
export async function seedStorage(page: Page, records: Record<string, unknown>): Promise<void> {
  await page.addInitScript((stored) => {
    if (sessionStorage.isSeeded) return;
    sessionStorage.isSeeded = true;
    for (const [key, text] of stored) localStorage.setItem(key, text);
  }, createStorageEntries(records));
}
