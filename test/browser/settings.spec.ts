import { getRadio } from './support/controls';
import {
  button,
  expect,
  expectAccessibleInBothThemes,
  openApp,
  sheet,
  test,
} from './support/fixtures';

const SHEET_TITLES = [
  'Unlock all sounds',
  'What has been counted',
  'Privacy',
  'Open-source licenses',
];

const openSettings = (page) => openApp(page, {}, '/settings');

test('a theme and an accent selected by keyboard apply after a reload', async ({ page }) => {
  await openSettings(page);
  await getRadio(page, 'System').press('ArrowRight');
  await getRadio(page, 'Indigo').press('ArrowLeft');
  await expect(getRadio(page, 'Violet')).toBeFocused();
  await page.reload();
  await expect(getRadio(page, 'Violet')).toBeChecked();
  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS(
    'color',
    'rgb(23, 28, 51)',
  );
});

test('the license texts load only when their sheet opens', async ({ page }) => {
  const urls = [];
  page.on('request', (request) => urls.push(request.url()));
  const countLicenseRequests = () => urls.filter((url) => url.includes('licenses')).length;
  await openSettings(page);
  expect(countLicenseRequests()).toBe(0);

  await button(page, 'Open-source licenses').click();
  await page.getByRole('button', { name: /^AndroidX/ }).click();
  await expect(page.getByText(/Grant of Copyright License/)).toBeVisible();
  expect(countLicenseRequests()).toBe(1);
});

test('Settings and its sheets have no axe violations in either theme', async ({ page }) => {
  await openSettings(page);
  await expectAccessibleInBothThemes(page);
  for (const title of SHEET_TITLES) {
    await page.getByRole('button', { name: title }).press('Enter');
    await expect(sheet(page, title)).toBeVisible();
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await expectAccessibleInBothThemes(page);
    await page.keyboard.press('Escape');
    await expect(sheet(page, title)).toBeHidden();
  }
});
