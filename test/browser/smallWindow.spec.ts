import { aLayer } from '@/test/support/records';

import { button, expect, sheet, test } from './support/fixtures';
import { getRadio, openMixer } from './support/mixer';

test('a sheet that outgrows the window keeps its footer in view', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 480 });
  await openMixer(page, [aLayer('owl')]);
  await button(page, 'Layer Settings for Owl').click();
  await getRadio(sheet(page, 'Layer Settings'), 'Spaced').click();

  await expect(page.getByText('Minimum spacing')).toBeInViewport();
  await expect(button(page, 'Remove layer')).toBeInViewport({ ratio: 1 });
});

test('the picker shows a search result in the space above a keyboard', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 278 });
  await openMixer(page, []);
  await button(page, 'Add sound').click();
  await page.getByRole('searchbox').fill('owl');

  await expect(button(page, 'Owl')).toBeInViewport({ ratio: 0.9 });
});
