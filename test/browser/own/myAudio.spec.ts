import { getSlider, waitForSheetsClosed } from '../support/controls';
import {
  button,
  expect,
  expectAccessibleInBothThemes,
  openApp,
  sheet,
  test,
} from '../support/fixtures';
import {
  addFile,
  getNameField,
  getPreviewSheet,
  openSource,
  pickFile,
  previewFile,
  savePreview,
  selectSource,
} from '../support/ownAudio';
import { getCenter, startTouch } from '../support/touch';

test.use({ hasTouch: true });

test('a saved sound is scrolled into view', async ({ page }) => {
  await openApp(page);
  await addFile(page, 'tone.wav');
  await expect(button(page, 'tone')).toBeInViewport({ ratio: 1 });
});

test('dragging a trim handle moves it by the dragged distance', async ({ page }) => {
  await openApp(page);
  await previewFile(page, 'tone.wav');
  const endHandle = getSlider(page, 'Trim end');
  const start = await getCenter(endHandle);
  const touch = await startTouch(endHandle);
  await touch.moveBy(-100, 0);
  await touch.endTouch();

  await expect(getPreviewSheet(page)).toContainText('0:01.0 loop');
  expect(Math.abs((await getCenter(endHandle)).x - (start.x - 100))).toBeLessThan(10);
});

test('a sound can be renamed by keyboard', async ({ page }) => {
  await openApp(page);
  await addFile(page, 'tone.wav');
  await button(page, 'Details of tone').press('Enter');
  await button(page, 'Rename').press('Enter');
  await expect(getNameField(page)).toBeFocused();
  await getNameField(page).fill('Attic Hum');
  await page.keyboard.press('Enter');

  await waitForSheetsClosed(page);
  await expect(button(page, 'Attic Hum')).toBeVisible();
});

test('the own audio sheets are accessible in both themes', async ({ context, page }) => {
  await context.grantPermissions(['microphone']);
  await openApp(page);

  await openSource(page, 'Record');
  await expect(button(page, 'Start recording')).toBeEnabled();
  await expectAccessibleInBothThemes(page);
  await page.keyboard.press('Escape');

  await selectSource(page, 'Link');
  await button(page, 'Download').click();
  await expectAccessibleInBothThemes(page);
  await page.keyboard.press('Escape');

  await pickFile(page, 'tone.wav');
  await expect(getPreviewSheet(page)).toBeVisible();
  await expectAccessibleInBothThemes(page);

  await savePreview(page);
  await button(page, 'Details of tone').click();
  await expect(sheet(page, 'tone')).toBeVisible();
  await expectAccessibleInBothThemes(page);
});
