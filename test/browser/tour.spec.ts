import { closeSheet, getRadio } from './support/controls';
import { button, expect, openApp, openTab, sheet, test } from './support/fixtures';
import { addFile } from './support/ownAudio';

test.use({ permissions: ['notifications'], reducedMotion: 'no-preference' });

test('a tour of every feature requests nothing beyond the app’s origin', async ({
  page,
  output,
  baseURL,
}) => {
  const origins = new Set();
  page.context().on('request', (request) => origins.add(new URL(request.url()).origin));
  page.on('websocket', (socket) => origins.add(new URL(socket.url()).origin));

  await openApp(page);
  await button(page, 'Downpour').click();
  await button(page, /^Buy for/).click();
  await button(page, 'Downpour').click();
  await button(page, /Open Now Playing/).click();
  await button(page, 'Sleep Timer').click();
  await button(page, 'Set timer').click();

  await button(page, 'Mixer').click();
  await button(page, 'Add sound').click();
  await button(sheet(page, 'Add sound'), 'Drizzle').click();
  await button(page, 'Done').click();
  await getRadio(page, 'Spatial Pad').click();
  await button(page, 'Save').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Evening');
  await button(sheet(page, 'Save mix'), 'Save').click();
  await openTab(page, 'Mixes');
  await button(page, /^Porch at Dusk, 4 layers/).click();

  await openTab(page, 'Reminders');
  await button(page, 'Add reminder').click();
  await button(page, 'Save').click();
  await expect(page.getByText(/^Reminder set for/)).toBeVisible();

  await openTab(page, 'Settings');
  for (const title of ['What has been counted', 'Privacy', 'Open-source licenses']) {
    await page.getByRole('button', { name: title }).click();
    await closeSheet(page, title);
  }

  await openTab(page, 'Library');
  await addFile(page, 'tone.caf');
  await output.expectSound();
  expect([...origins]).toEqual([baseURL]);
});
