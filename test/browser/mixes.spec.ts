import { createReminder, createWeeklyTiming, STARTER_TARGET } from '@/test/support/reminders';

import { getSlider } from './support/controls';
import {
  button,
  expect,
  expectAccessibleInBothThemes,
  openApp,
  openTab,
  sheet,
  test,
} from './support/fixtures';
import { dragMouse } from './support/mixer';
import { startTouch } from './support/touch';

const getStarterCard = (page) => button(page, /^Porch at Dusk, 4 layers/);
const getDeleteSheet = (page) => sheet(page, 'Delete “Porch at Dusk”?');

async function chooseMenuItem(page, name) {
  await button(page, 'Options for Porch at Dusk').click();
  await button(page, name).click();
}

test.describe('a swipe that ends on a mix: not a tap', () => {
  test.use({ hasTouch: true });
  test.beforeEach(({ page }) => openApp(page, {}, '/mixes'));

  test('by mouse, also when it is short or returns to its start', async ({ page, output }) => {
    const card = getStarterCard(page);
    await dragMouse(card, [-120, 0], [0, 0]);
    await dragMouse(card, [-20, 0]);
    await dragMouse(card, [90, 0]);
    await dragMouse(card, [-150, 0]);
    await expect(button(page, 'Duplicate')).toBeInViewport({ ratio: 0.9 });
    await output.expectSilence();
  });

  test('by touch, nor is the tap that closes the row', async ({ page, output }) => {
    const touch = await startTouch(getStarterCard(page));
    await touch.moveBy(-150, 0);
    await touch.endTouch();
    await button(page, 'Delete').click({ trial: true });
    await page.touchscreen.tap(60, 170);
    await expect(button(page, 'Delete')).toBeHidden();
    await output.expectSilence();
  });
});

test('a swipe action renames a mix, and markup in the name stays text', async ({ page }) => {
  const name = '<img src=x> ערב 🌧️ {{name}}';
  await openApp(page, {}, '/mixes');
  await dragMouse(getStarterCard(page), [-150, 0]);
  await button(page, 'Rename').click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.keyboard.press('Enter');

  await expect(page.getByRole('alert')).toHaveText(`Renamed to “${name}”.`);
  await expect(page.getByText(name, { exact: true })).toBeVisible();
});

test('check 12: deleting a mix removes its reminder', async ({ page }) => {
  const reminder = createReminder(STARTER_TARGET, createWeeklyTiming([1]));
  await openApp(page, { [`reminders/${reminder.id}`]: reminder }, '/mixes');
  await chooseMenuItem(page, 'Delete');
  await expect(getDeleteSheet(page)).toContainText(/10:30\sPM · Every Mon/);
  await button(getDeleteSheet(page), 'Delete').click();

  await expect(page.getByText('No mixes yet')).toBeVisible();
  await openTab(page, 'Reminders');
  await expect(page.getByText('No reminders yet')).toBeVisible();
});

test('a mix that is deleted while playing keeps playing as a draft', async ({ page, output }) => {
  await openApp(page, {}, '/mixes');
  await getStarterCard(page).click();
  await output.expectSound();
  await chooseMenuItem(page, 'Delete');
  const startTime = Date.now();
  await button(getDeleteSheet(page), 'Delete').click();
  await openTab(page, 'Mixer');

  await expect(getSlider(page, / volume$/)).toHaveCount(4);
  await output.expectSound();
  const levels = await output.levelsSince(startTime);
  expect(Math.min(...levels.map(({ left }) => left))).toBeGreaterThan(1e-3);
});

test('Mixes has no accessibility violations in either theme', async ({ page }) => {
  await openApp(page, {}, '/mixes');
  await dragMouse(getStarterCard(page), [-150, 0]);
  await button(page, 'Rename').hover();
  await expectAccessibleInBothThemes(page);
  await button(page, 'Rename').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('');
  await button(page, 'Save').click();
  await expectAccessibleInBothThemes(page);
});
