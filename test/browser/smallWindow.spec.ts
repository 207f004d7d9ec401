import { aLayer } from '@/test/support/records';

import { button, expect, test } from './support/fixtures';
import { openMixer } from './support/mixer';

test('a sheet keeps its footer in view when the window shrinks below it', async ({ page }) => {
  await openMixer(page, [aLayer('owl', { mode: 'spaced' })]);
  await button(page, 'Layer Settings for Owl').click();
  await button(page, 'Remove layer').click({ trial: true });
  await page.setViewportSize({ width: 844, height: 390 });

  await expect(button(page, 'Remove layer')).toBeInViewport({ ratio: 1 });
});

test('the picker shows a search result in the space above a keyboard', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 278 });
  await openMixer(page, []);
  await button(page, 'Add sound').click();
  await page.getByRole('searchbox').fill('owl');

  await expect(button(page, 'Owl')).toBeInViewport({ ratio: 0.9 });
});
