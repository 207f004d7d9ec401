import { getSlider } from '../support/controls';
import { button, expect, openApp, openTab, sheet, test } from '../support/fixtures';
import { getNameField, openSource, savePreview } from '../support/ownAudio';

test('acceptance check 8: a denied microphone shows an explanation and a settings link', async ({
  page,
}) => {
  await openApp(page);
  await openSource(page, 'Record');
  await expect(sheet(page, 'Record')).toContainText('needs permission to use the microphone');

  await button(page, 'Browser settings').click();
  await expect(sheet(page, 'Record')).toContainText('allow Microphone');
});

test('a recording survives a reload and plays in a mix', async ({ context, page, output }) => {
  await context.grantPermissions(['microphone']);
  await openApp(page);
  await openSource(page, 'Record');
  await button(page, 'Start recording').click();
  await expect(page.getByRole('timer')).not.toHaveText(/^0:0[01]$/);
  await button(page, 'Stop recording').click();
  await getNameField(page).fill('Beeps');
  await page.getByRole('switch', { name: 'Add to current mix' }).click();
  await savePreview(page);

  await page.reload();
  await openTab(page, 'Mixer');
  await expect(getSlider(page, /^Beeps/)).toBeVisible();
  await button(page, 'Play').click();
  await output.expectSound();
});
