import {
  DOWNLOAD_FAILED,
  FAILING_LINKS,
  startLinkServer,
  VALID_LINKS,
} from '@/test/support/linkServer';
import { aLayer, aMix, aUserSound } from '@/test/support/records';
import { measureToneLevel } from '@/test/support/toneAnalysis';

import { button, expect, openApp, sheet, test } from '../support/fixtures';
import { getPreviewSheet, listStoredAudio, openSource, savePreview } from '../support/ownAudio';

let server;
test.beforeAll(async () => (server = await startLinkServer()));
test.afterAll(() => server.stopServer());
test.use({ expectedErrors: /^Failed to load resource/ });

const getLinkMessage = (page, text) => sheet(page, 'Link').getByText(text, { exact: true });

async function openLinkSheet(page) {
  await openApp(page);
  await openSource(page, 'Link');
}

async function submitLink(page, route) {
  const field = page.getByRole('textbox', { name: 'Link URL' });
  await field.fill(server.resolveUrl(route));
  await field.press('Enter');
}

test('a valid link is saved under a name from its path', async ({ page }) => {
  await openApp(page);
  for (const [route, expectedName] of VALID_LINKS) {
    await test.step(route, async () => {
      await openSource(page, 'Link');
      await submitLink(page, route);
      await expect(getPreviewSheet(page)).toContainText('0:01.5 loop');
      await savePreview(page);
      await expect(button(page, expectedName)).toContainText('From a link');
    });
  }
});

test('a failing link shows its reason and stores nothing', async ({ page }) => {
  await openLinkSheet(page);
  for (const [route, expectedMessage] of FAILING_LINKS) {
    await test.step(route, async () => {
      await submitLink(page, route);
      await expect(getLinkMessage(page, expectedMessage)).toBeVisible({ timeout: 45_000 });
      expect(await listStoredAudio(page)).toEqual([]);
    });
  }
});

test('a stalled download times out and stores nothing', async ({ page }) => {
  await page.clock.install();
  await openLinkSheet(page);
  await submitLink(page, '/stall');
  await expect(page.getByRole('progressbar', { name: 'Downloading' })).toHaveAttribute(
    'aria-valuenow',
    '50',
  );
  await page.clock.fastForward(20_000);

  await expect(
    getLinkMessage(page, `${DOWNLOAD_FAILED} The server stopped answering.`),
  ).toBeVisible();
  expect(await listStoredAudio(page)).toEqual([]);
});

test('Cancel closes the connection and stores nothing', async ({ page }) => {
  await openLinkSheet(page);
  await submitLink(page, '/stall');
  await button(page, 'Cancel download').click();

  await server.waitForDisconnects();
  await expect(button(page, 'Download')).toBeVisible();
  await expect(sheet(page, 'Link')).not.toContainText('failed');
  expect(await listStoredAudio(page)).toEqual([]);
});

test('offline, a download shows the offline message', async ({ context, page }) => {
  await openLinkSheet(page);
  await context.setOffline(true);
  await submitLink(page, '/redirect');
  await expect(sheet(page, 'Link')).toContainText('You are offline.');
});

test('"Download and play" adds the missing layer to the playing mix', async ({ page, output }) => {
  const sourceUrl = server.resolveUrl('/redirect');
  const sound = aUserSound({ origin: 'link', sourceUrl, localPath: null, status: 'missing' });
  const layers = [aLayer('drizzle', { volume: 5 }), aLayer({ kind: 'user', id: sound.id })];
  const mix = aMix('Shared', layers);
  await openApp(page, { [`userSounds/${sound.id}`]: sound, [`mixes/${mix.id}`]: mix }, '/mixes');
  await page.getByRole('button', { name: /^Shared, 2 layers/ }).click();
  await expect(sheet(page, 'Download on this device?')).toContainText('From 127.0.0.1');

  await button(page, 'Download and play').click();
  await expect
    .poll(async () => measureToneLevel((await output.record(0.2))[0], 440))
    .toBeGreaterThan(0.02);
});
