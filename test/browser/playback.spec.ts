import { button, openApp, test } from './support/fixtures';

test('a reload during playback comes back silent', async ({ page, output }) => {
  await openApp(page);
  await output.expectSilence();
  await button(page, 'Brown Noise').click();
  await output.expectSound();
  await page.reload();
  await output.expectSilence();
});
