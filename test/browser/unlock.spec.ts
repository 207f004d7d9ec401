import { button, expect, openApp, openTab, sheet, test } from './support/fixtures';

const getFilters = (page) => page.getByRole('radio');
const getLocks = (page) => page.getByLabel('Premium, locked');

async function buyUnlock(page) {
  await button(sheet(page, 'Unlock all sounds'), 'Buy for $4.99').click();
  await expect(sheet(page, 'Unlock all sounds')).toBeHidden();
}

async function expectUnlocked(page) {
  await expect(getFilters(page)).toHaveText(['All', 'Favorites']);
  await expect(getFilters(page).first()).toBeChecked();
  await expect(button(page, 'Downpour')).toBeVisible();
  await expect(getLocks(page)).toHaveCount(0);
}

test('buying from a locked tile unlocks every sound and stays silent', async ({ page, output }) => {
  await openApp(page);
  await button(page, 'Downpour').click();
  await buyUnlock(page);
  await expectUnlocked(page);
  await output.expectSilence();
  expect(await output.levelsSince(0)).toEqual([]);
});

for (const filter of ['Free', 'Premium']) {
  test(`buying with the ${filter} filter selected returns to All`, async ({ page }) => {
    await openApp(page);
    await getFilters(page).filter({ hasText: filter }).click();
    await openTab(page, 'Settings');
    await page.getByRole('button', { name: /^Unlock all sounds/ }).click();
    await buyUnlock(page);
    await openTab(page, 'Library');
    await expectUnlocked(page);
  });
}

test('an unlock survives a reload', async ({ page, output }) => {
  await openApp(page);
  await button(page, 'Downpour').click();
  await buyUnlock(page);
  await page.reload();
  await button(page, 'Downpour').click();
  await output.expectSound();
});

test('check 11: Restore on a fresh install removes the locks and filters', async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem('dev-store/purchased', 'yes'));
  await openApp(page);
  await expect(getFilters(page)).toHaveCount(4);
  await expect(getLocks(page).first()).toBeVisible();
  await openTab(page, 'Settings');
  await button(page, 'Restore purchases').click();
  await openTab(page, 'Library');
  await expectUnlocked(page);
});
