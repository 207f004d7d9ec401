import { button, expect, openApp, sheet, test } from './support/fixtures';
import { getCenter, startTouch } from './support/touch';

test.use({ hasTouch: true, reducedMotion: 'no-preference' });
test.beforeEach(({ page }) => openApp(page));

test('a touch on a tile plays it', async ({ page, output }) => {
  await button(page, 'Drizzle').tap();
  await output.expectSound();
});

test('a reload during playback comes back paused and silent', async ({ page, output }) => {
  await button(page, 'Drizzle').click();
  await output.expectSound();
  await page.reload();
  await expect(button(page, 'Drizzle, Paused. Open Now Playing')).toBeVisible();
  await output.expectSilence();
});

test('no link or route starts sound', async ({ page, output }) => {
  await button(page, 'Drizzle').click();
  await output.expectSound();
  for (const route of ['/?play=drizzle', '/mixer', '/mixes', '/reminders', '/play/drizzle']) {
    await openApp(page, {}, route);
    await output.expectSilence();
  }
});

test('a scroll that ends on a tile is not a tap', async ({ page, output }) => {
  const touch = await startTouch(button(page, 'Distant Storm'));
  await touch.moveBy(0, -150);
  await touch.endTouch();
  await output.expectSilence();
});

test('a swipe inside a tile is not a tap', async ({ page, output }) => {
  const touch = await startTouch(button(page, 'Steady Rain'));
  await touch.moveBy(-40, 0);
  await touch.endTouch();
  await output.expectSilence();
});

test('a mouse drag inside a tile is not a tap', async ({ page, output }) => {
  const { x, y } = await getCenter(button(page, 'Steady Rain'));
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x - 40, y, { steps: 4 });
  await page.mouse.up();
  await output.expectSilence();
});

test('a long press opens the sound’s sheet and is not a tap', async ({ page, output }) => {
  const touch = await startTouch(button(page, 'Drizzle'));
  await expect(sheet(page, 'Drizzle')).toBeVisible();
  await touch.endTouch();
  await output.expectSilence();
  await expect(sheet(page, 'Drizzle')).toBeVisible();
});

test('a double click that closes a sheet does not reach the tile behind it', async ({
  page,
  output,
}) => {
  const { x, y } = await getCenter(button(page, 'Drizzle'));
  await button(page, 'Drizzle').click({ button: 'right' });
  await button(page, 'Add to mix').click({ trial: true });
  await page.mouse.dblclick(x, y);
  await expect(sheet(page, 'Drizzle')).toBeHidden();
  await output.expectSilence();
});

test('Add to mix stays silent while paused', async ({ page, output }) => {
  await button(page, 'Drizzle').click({ button: 'right' });
  await button(page, 'Add to mix').click();
  await expect(page.getByText('Drizzle added to the mix.')).toBeVisible();
  await output.expectSilence();
});
