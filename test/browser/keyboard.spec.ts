import { readFixture } from '@/test/support/audioFixtures';
import { aLayer } from '@/test/support/records';

import { getRadio, getSlider } from './support/controls';
import { button, expect, openApp, sheet, test } from './support/fixtures';
import { openMixer } from './support/mixer';
import { getNameField } from './support/ownAudio';

const MAX_TAB_COUNT = 25;

const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });
const getTab = (page, name) => page.getByRole('tab', { name, exact: true });
const isFocused = (control) => control.evaluate((element) => element === document.activeElement);

async function pressKeys(page, ...keys) {
  for (const key of keys) await page.keyboard.press(key);
}

/** Presses `key` until `control` has the focus. Fails after `MAX_TAB_COUNT` presses. */
async function reachControl(control, key = 'Tab') {
  for (let count = 0; count < MAX_TAB_COUNT && !(await isFocused(control)); count++) {
    await pressKeys(control.page(), key);
  }
  await expect(control).toBeFocused();
}

async function activateControl(control, key = 'Tab') {
  await reachControl(control, key);
  await pressKeys(control.page(), 'Enter');
}

async function typeText(field, text) {
  await expect(field).toBeFocused();
  await field.page().keyboard.type(text);
}

test.describe('from the first tile', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page);
    await reachControl(button(page, 'Drizzle'));
  });

  test('a held Enter that closes its sheet does not play it', async ({ page, output }) => {
    await pressKeys(page, 'Shift+Enter');
    await reachControl(button(sheet(page, 'Drizzle'), 'Close'));
    await page.keyboard.down('Enter');
    await expect(button(page, 'Drizzle')).toBeFocused();
    await output.expectSilence();
    // A keydown without a keyup is an auto-repeat, here later than the double-press interval.
    await page.keyboard.down('Enter');
    await output.expectSilence();
  });

  test('a double Enter that closes its sheet does not play it', async ({ page, output }) => {
    const { keyboard } = page;
    await pressKeys(page, 'Shift+Enter');
    await reachControl(button(sheet(page, 'Drizzle'), 'Close'));
    // Sent together, so that a slow machine cannot separate the presses.
    await Promise.all([keyboard.down('Enter'), keyboard.up('Enter'), keyboard.down('Enter')]);
    await expect(button(page, 'Drizzle')).toBeFocused();
    await output.expectSilence();
  });

  test('a tile reached by arrow keys scrolls clear of the mini bar', async ({ page }) => {
    await pressKeys(page, 'Enter');
    const miniBar = await button(page, /Open Now Playing$/).boundingBox();
    const tile = button(page, 'Rolling Thunder');
    await tile.waitFor();
    await pressKeys(page, 'ArrowDown', 'ArrowDown', 'ArrowDown', 'ArrowDown');
    await expect(tile).toBeFocused();
    await expect
      .poll(() => tile.evaluate((element) => element.getBoundingClientRect().bottom))
      .toBeLessThan(miniBar.y);
  });
});

test('End and Tab skip the rest of the search results', async ({ page }) => {
  await openApp(page);
  await activateControl(button(page, 'Search'));
  await typeText(page.getByRole('searchbox'), 'noise');
  await reachControl(button(page, 'White Noise'));
  await pressKeys(page, 'End', 'Tab');
  await expect(getTab(page, 'Library')).toBeFocused();
});

test('Tab continues from the section selected in the rail', async ({ page }) => {
  await openApp(page);
  await activateControl(getTab(page, 'Thunderstorm'));
  await pressKeys(page, 'Tab');
  await expect(button(page, 'Distant Storm')).toBeFocused();
});

test('a file can be imported', async ({ page }) => {
  await openApp(page);
  const fileChooser = page.waitForEvent('filechooser');
  await activateControl(button(page, 'Add Audio'));
  await activateControl(button(page, /^Import/));
  const file = { name: 'tone.wav', buffer: readFixture('tone.wav'), mimeType: 'audio/wav' };
  await (await fileChooser).setFiles(file);
  await activateControl(button(page, 'Save to My Audio'), 'Shift+Tab');
  await expect(button(page, 'tone')).toBeVisible();
});

test('the library can be unlocked', async ({ page }) => {
  await openApp(page, {}, '/settings');
  await activateControl(button(page, /^Unlock all sounds/));
  await activateControl(button(page, /^Buy/));
  await expect(page.getByRole('alert')).toContainText('unlocked');
});

test('a sound can be added to a mix', async ({ page }) => {
  await openMixer(page, []);
  await activateControl(button(page, 'Add sound'));
  await activateControl(button(page, 'Drizzle'));
  await pressKeys(page, 'Escape');
  await expect(getSlider(page, 'Drizzle volume')).toBeVisible();
});

test.describe('with a draft', () => {
  test.beforeEach(({ page }) => openMixer(page, [aLayer('drizzle')]));

  test('the heading takes the focus when saving disables Save', async ({ page }) => {
    await activateControl(button(page, 'Save'));
    await typeText(getNameField(page), 'Evening');
    await pressKeys(page, 'Enter');
    await expect(getHeading(page, 'Evening')).toBeFocused();
  });

  test('a stacked sheet returns the focus to the text field under it', async ({ page }) => {
    await activateControl(button(page, 'Save'));
    await typeText(getNameField(page), 'Evening');
    await pressKeys(page, 'Escape');
    await expect(sheet(page, /^Discard/)).toBeFocused();
    await pressKeys(page, 'Escape');
    await expect(getNameField(page)).toBeFocused();
  });

  test('a timer can be set', async ({ page }) => {
    await activateControl(button(page, 'Sleep Timer'));
    await reachControl(getRadio(page, '15 min'));
    await pressKeys(page, 'ArrowRight', 'ArrowRight', 'Space');
    await activateControl(button(page, 'Play and set timer'));
    await expect(button(page, /Open Now Playing$/)).toContainText(/· 4[45]:\d\d/);
  });
});

test.describe('in Mixes', () => {
  test.beforeEach(({ page }) => openApp(page, {}, '/mixes'));

  test('a hidden tab takes no focus', async ({ page }) => {
    await activateControl(getTab(page, 'Mixer'));
    await button(page, 'Add sound').waitFor();
    await pressKeys(page, 'Home', 'Shift+Tab');
    await expect(button(page, 'Add sound')).toBeFocused();
  });

  test('the heading takes the focus from a deleted mix', async ({ page }) => {
    await activateControl(button(page, 'Options for Porch at Dusk'));
    await activateControl(button(page, 'Delete'));
    await activateControl(button(sheet(page, /^Delete/), 'Delete'));
    await expect(getHeading(page, 'Mixes')).toBeFocused();
  });

  test('a card draws its focus ring over its banner', async ({ page }) => {
    const card = button(page, /^Porch at Dusk, 4 layers/);
    await card.locator('img').evaluate((image) => image.decode());
    const { x, y, width } = await card.boundingBox();
    const topEdge = { x: x + width / 2, y: y + 1, width: 1, height: 2 };
    const unfocusedPixels = await page.screenshot({ clip: topEdge });
    await reachControl(card);
    expect(await page.screenshot({ clip: topEdge })).not.toEqual(unfocusedPixels);
  });
});
