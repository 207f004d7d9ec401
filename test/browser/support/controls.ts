import { button, expect, sheet } from './fixtures';

export const getSlider = (within, name) => within.getByRole('slider', { name, exact: true });
export const getRadio = (within, name) => within.getByRole('radio', { name, exact: true });

export const waitForSheetsClosed = (page) => expect(page.locator('[role="dialog"]')).toHaveCount(0);

export async function closeSheet(page, name) {
  await button(sheet(page, name), 'Close').click();
  await waitForSheetsClosed(page);
}
