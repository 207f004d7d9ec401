import { rms } from '@/test/support/samples';

import { getSlider } from './support/controls';
import { button, expect, expectAccessible, openApp, sheet, test } from './support/fixtures';
import { getCenter } from './support/touch';

const hasFocusInside = (dialog) =>
  dialog.evaluate((element) => element.contains(document.activeElement));

// The first Enter plays the tile, and the second opens Now Playing.
test.beforeEach(async ({ page, output }) => {
  await openApp(page);
  await button(page, 'White Noise').press('Enter');
  await output.expectSound();
  await page.keyboard.press('Enter');
  await button(page, 'Night view').click({ trial: true });
});

test('the master volume scales the output', async ({ page, output }) => {
  const getLevel = async () => rms((await output.record(0.3))[0]);
  const fullLevel = await getLevel();
  const slider = getSlider(page, 'Master volume');
  await slider.click();
  await expect(slider).toHaveAttribute('aria-valuenow', '50');
  await expect.poll(async () => (await getLevel()) / fullLevel).toBeCloseTo(0.5, 1);
});

test('a sheet keeps the keyboard focus inside itself', async ({ page }) => {
  for (let pressCount = 0; pressCount < 12; pressCount++) {
    expect(await hasFocusInside(sheet(page, 'Now Playing'))).toBe(true);
    await page.keyboard.press('Tab');
  }
});

test('Escape closes a sheet and returns the focus to its opener', async ({ page }) => {
  await page.keyboard.press('Escape');
  await expect(sheet(page, 'Now Playing')).toBeHidden();
  await expect(button(page, 'White Noise')).toBeFocused();
});

test('in the night view, a touch on a hidden control only reveals it', async ({ page, output }) => {
  const pauseButton = button(sheet(page, 'Night view'), 'Pause');
  await button(page, 'Night view').click();
  await button(page, 'Show controls').click();
  const { x, y } = await getCenter(pauseButton);
  await expect(pauseButton).toBeHidden();

  await page.mouse.dblclick(x, y);
  await expect(pauseButton).toBeVisible();
  await output.expectSound();
});

test('axe passes Now Playing and the night view', async ({ page }) => {
  await expectAccessible(page);
  await button(page, 'Night view').click();
  await button(page, 'Show controls').click();
  await expectAccessible(page);
});
