import path from 'node:path';

import { test as base, expect } from '@playwright/test';

import { seedStorage } from '@/tools/seedStorage';
import { serveFolder } from '@/tools/serveFolder';

import { outputOf } from './output';

export { expect };

/** Every test runs with outside addresses blocked, and fails on a request to one or a console error. */
export const test = base.extend({
  site: [
    async ({ browserName: _browser }, provide) => {
      const site = await serveFolder(path.join(__dirname, '../../../dev/dist'));
      await provide(site);
      site.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ site }, provide) => provide(site.url),

  /** Console errors that a test provokes on purpose. */
  expectedErrors: [/$^/, { option: true }],

  async context({ context, expectedErrors }, provide) {
    const faults = [];
    await context.addInitScript({ path: path.join(__dirname, 'listenIn.js') });
    await context.route(/^https?:\/\/(?!127\.0\.0\.1[:/])/, (route) => {
      faults.push(`Request to ${route.request().url()}`);
      return route.abort();
    });
    context.on('weberror', (event) => faults.push(String(event.error().stack)));
    context.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
    await provide(context);
    expect(faults.filter((fault) => !expectedErrors.test(fault))).toEqual([]);
  },

  output: ({ page }, provide) => provide(outputOf(page)),
});

/** Opens the app. `records` are put in its storage first, by path: `{ 'mixes/<id>': mix }`. */
export async function openApp(page, records = {}, route = '/') {
  await seedStorage(page, records);
  await page.goto(route);
  await expect(page.getByRole('heading').first()).toBeVisible();
}

export const button = (within, name) => within.getByRole('button', { name, exact: true });
export const sheet = (page, name) => page.getByRole('dialog', { name });
export const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();

// @axe-core/playwright would load axe twice and open a second page for every scan.
export async function expectAccessible(page) {
  const hasAxe = await page.evaluate(() => 'axe' in window);
  if (!hasAxe) await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  const violations = await page.evaluate(
    async () => (await window.axe.run({ resultTypes: ['violations'] })).violations,
  );
  expect(violations.map(({ id, nodes }) => [id, nodes.map(({ html }) => html)])).toEqual([]);
}

export async function expectAccessibleInBothThemes(page) {
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('meta[name="color-scheme"]')).toHaveAttribute('content', colorScheme);
    await expectAccessible(page);
  }
}
