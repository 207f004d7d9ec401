import { STARTER_MIX } from '@/data/starterMix';
import { draftOfMix } from '@/rules/drafts';

import { getRadio } from './support/controls';
import { button, expect, expectAccessible, openApp, sheet, test } from './support/fixtures';

/** A 320 × 568 phone, less its 216-point keypad. */
const VIEWPORT_ABOVE_KEYPAD = { width: 320, height: 352 };
const LONGEST_NAME = 'W'.repeat(40);
const RECORDS = {
  drafts: { current: draftOfMix({ ...STARTER_MIX, name: LONGEST_NAME }), displaced: null },
};

test.use({ viewport: { width: 320, height: 568 } });

test('the Library renders every row even if no idle callback runs', async ({ page }) => {
  await page.addInitScript(() => (window.requestIdleCallback = () => 1));
  await openApp(page);
  await getRadio(page, 'Free').click();
  await expect(page.getByRole('button', { name: /^Favorite ./ })).toHaveCount(16);
});

test('Now Playing keeps Play in view under the longest name', async ({ page }) => {
  await openApp(page, RECORDS);
  await button(page, /Open Now Playing/).click();
  await expect(button(sheet(page, 'Now Playing'), 'Play')).toBeInViewport({ ratio: 1 });
});

test('the Minutes field fits above the keypad', async ({ page }) => {
  await openApp(page, RECORDS);
  await button(page, 'Sleep Timer').click();
  await getRadio(page, 'Custom').click();
  await page.setViewportSize(VIEWPORT_ABOVE_KEYPAD);
  await expect(button(page, 'Play and set timer')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('textbox', { name: 'Minutes' })).toBeInViewport({ ratio: 1 });
});

test.describe('with unreadable storage', () => {
  test.use({ expectedErrors: /Injected storage error/ });

  test('axe passes the failure screen', async ({ page }) => {
    await page.addInitScript(() => {
      Storage.prototype.getItem = () => {
        throw new Error('Injected storage error');
      };
    });
    await openApp(page, RECORDS);
    await expect(page.getByText('Tinroof could not open its storage')).toBeVisible();
    await expectAccessible(page);
  });
});
