import { getRadio } from './support/controls';
import {
  button,
  expect,
  expectAccessibleInBothThemes,
  openApp,
  openTab,
  sheet,
  test,
} from './support/fixtures';

const getHearts = (page) => page.getByRole('button', { name: /^Favorite ./ });
const getRailChip = (page, name) => page.getByRole('tab', { name, exact: true });
const selectFilter = (page, name) => getRadio(page, name).click();

async function searchFor(page, query) {
  await button(page, 'Search').click();
  await page.getByRole('searchbox').fill(query);
}

test.beforeEach(({ page }) => openApp(page));

test.describe('check 1: a fresh install with no network', () => {
  test('shows 48 sounds', async ({ page }) => {
    await expect(getHearts(page)).toHaveCount(48);
  });

  test('has the starter mix', async ({ page }) => {
    await openTab(page, 'Mixes');
    await expect(page.getByText('Porch at Dusk', { exact: true })).toBeVisible();
  });

  test('plays a free sound', async ({ page, output }) => {
    await button(page, 'Drizzle').click();
    await output.expectSound();
    await expect(button(page, 'Drizzle')).toHaveAttribute('aria-current', 'true');
  });
});

test('check 2: a locked sound opens the Unlock sheet and plays nothing', async ({
  page,
  output,
}) => {
  await button(page, 'Downpour').click();
  await expect(sheet(page, /unlock/i)).toBeVisible();
  await output.expectSilence();
});

test('the Free and Premium filters split the sounds 16 to 32', async ({ page }) => {
  await selectFilter(page, 'Free');
  await expect(getHearts(page)).toHaveCount(16);
  await selectFilter(page, 'Premium');
  await expect(getHearts(page)).toHaveCount(32);
});

test('a favorite is listed under Favorites after a reload', async ({ page }) => {
  await button(page, 'Favorite Drizzle').click();
  await page.reload();
  await selectFilter(page, 'Favorites');
  await expect(getHearts(page)).toHaveAccessibleName('Favorite Drizzle');
});

test('the rail jumps to a section', async ({ page }) => {
  await getRailChip(page, 'Fans').click();
  await expect(button(page, 'Box Fan')).toBeInViewport();
  await expect(getRailChip(page, 'Fans')).toHaveAttribute('aria-selected', 'true');
});

test('the rail follows the scroll position', async ({ page }) => {
  await button(page, 'Dawn Birds').evaluate((tile) => tile.scrollIntoView());
  await expect(getRailChip(page, 'Forest')).toHaveAttribute('aria-selected', 'true');
  await expect(getRailChip(page, 'Forest')).toBeInViewport();
});

test('search combines with the filter', async ({ page }) => {
  await searchFor(page, 'insect');
  await expect(button(page, 'Cicadas')).toBeVisible();
  await selectFilter(page, 'Free');
  await expect(getHearts(page)).toHaveAccessibleName('Favorite Crickets');
});

test('axe passes the Library in both themes', async ({ page }) => {
  await expectAccessibleInBothThemes(page);
  await button(page, 'Drizzle').click({ button: 'right' });
  await button(page, 'Add to mix').click({ trial: true });
  await expectAccessibleInBothThemes(page);
  await page.keyboard.press('Escape');
  await searchFor(page, 'zzz');
  await expectAccessibleInBothThemes(page);
});
