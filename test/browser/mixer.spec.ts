import { aLayer } from '@/test/support/records';
import { decibels, rms } from '@/test/support/samples';

import { closeSheet, getRadio, getSlider } from './support/controls';
import {
  button,
  expect,
  expectAccessibleInBothThemes,
  openApp,
  openTab,
  sheet,
  test,
} from './support/fixtures';
import { dragMouse, openMixer, startMouseDrag } from './support/mixer';
import { getCenter, startTouch } from './support/touch';

const CHUNK_SEC = 1024 / 48_000;

async function measureRightToLeftDb(output) {
  const [left, right] = await output.record(0.25);
  return decibels(rms(right) / rms(left));
}

/** The first run of digital silence over 1 s that has sound on both sides, on the audio clock. */
function findGapSec(levels) {
  const soundIndexes = levels.flatMap(({ left }, index) => (left > 1e-12 ? [index] : []));
  return soundIndexes
    .slice(1)
    .map((chunkIndex, index) => (chunkIndex - soundIndexes[index] - 1) * CHUNK_SEC)
    .find((gapSec) => gapSec > 1);
}

test('check 5: a layer dragged fully left in a saved mix plays only on the left', async ({
  page,
  output,
}) => {
  await openApp(page, {}, '/mixer');
  await expect(page.getByText('Add a sound to start a mix.')).toBeVisible();
  await button(page, 'Add sound').click();
  const picker = sheet(page, 'Add sound');
  await picker.getByRole('tab', { name: 'Noise' }).click();
  for (const name of ['White Noise', 'Pink Noise', 'Brown Noise', 'Done'])
    await button(picker, name).click();

  await dragMouse(getSlider(page, 'White Noise volume'), [150, 0]);
  await dragMouse(getSlider(page, 'Pink Noise volume'), [-150, 0]);
  await dragMouse(getSlider(page, 'Brown Noise volume'), [-150, 0]);
  await getRadio(page, 'Spatial Pad').click();
  await dragMouse(getSlider(page, 'White Noise position'), [-150, 50]);
  await button(page, 'Save').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Evening');
  await button(sheet(page, 'Save mix'), 'Save').click();

  await openTab(page, 'Mixes');
  await button(page, /^Evening, 3 layers/).click();
  await output.expectSound();
  expect(await measureRightToLeftDb(output)).toBeLessThan(-60);
});

test('check 6: a ninth sound is blocked with a message', async ({ page }) => {
  const soundIds = [
    'owl',
    'brook',
    'campfire',
    'crickets',
    'box-fan',
    'pink-noise',
    'dawn-birds',
    'ocean-surf',
  ];
  await openMixer(
    page,
    soundIds.map((id) => aLayer(id)),
  );
  await button(page, 'Add sound').click();
  const picker = sheet(page, 'Add sound');
  await button(picker, 'Drizzle').click();

  await expect(picker.getByRole('alert')).toContainText('A mix holds up to 8 sounds.');
  await expect(button(picker, 'Drizzle')).toHaveAttribute('aria-pressed', 'false');
});

test('check 7: Spaced 5–5 leaves five seconds of silence between repeats', async ({
  page,
  output,
}) => {
  await openMixer(page, [aLayer('owl')]);
  await getRadio(page, 'Spaced').click();
  await button(page, 'Layer Settings for Owl').click();
  await dragMouse(getSlider(page, 'Maximum spacing'), [-150, 0]);
  for (let second = 0; second < 5; second++) await button(page, 'Lengthen Minimum spacing').click();
  await closeSheet(page, 'Layer Settings');
  await expect(button(page, '5–5 s, spacing of Owl')).toBeVisible();

  await button(page, 'Play').click();
  await expect
    .poll(async () => findGapSec(await output.levelsSince(0)) ?? 0, { timeout: 45_000 })
    .toBeCloseTo(5, 1);
});

test('a drag changes the output before the icon is released', async ({ page, output }) => {
  await openMixer(page, [aLayer('white-noise')]);
  await getRadio(page, 'Spatial Pad').click();
  await button(page, 'Play').click();
  await output.expectSound();
  await startMouseDrag(getSlider(page, 'White Noise position'), [-110, 0]);
  await expect.poll(() => measureRightToLeftDb(output)).toBeLessThan(-6);
});

test.describe('by touch', () => {
  test.use({ hasTouch: true });

  test('an icon dragged outside the pad stops at the rim', async ({ page }) => {
    await openMixer(page, [aLayer('drizzle')]);
    await getRadio(page, 'Spatial Pad').tap();
    const icon = getSlider(page, 'Drizzle position');
    const center = await getCenter(icon);
    const touch = await startTouch(icon);
    await touch.moveBy(-180, 240);
    await touch.endTouch();

    await expect(icon).toHaveAttribute('aria-valuetext', '60% left, 80% behind');
    const { x, y } = await getCenter(icon);
    expect(Math.hypot(x - center.x, y - center.y)).toBeCloseTo(140, 0);
  });
});

test('arrow keys move the focused icon', async ({ page }) => {
  await openMixer(page, [aLayer('drizzle')]);
  await getRadio(page, 'Layers').press('ArrowRight');
  for (const key of ['Tab', 'ArrowRight', 'ArrowRight', 'ArrowUp']) await page.keyboard.press(key);
  await expect(getSlider(page, 'Drizzle position')).toHaveAttribute(
    'aria-valuetext',
    '20% right, 10% in front',
  );
});

test('while paused, a layer is added or moved, a volume is set, Undo: still paused', async ({
  page,
  output,
}) => {
  await openMixer(page, [aLayer('owl')]);
  await getRadio(page, 'Spatial Pad').click();
  for (const name of ['Add sound', 'Drizzle', 'Done']) await button(page, name).click();
  await dragMouse(getSlider(page, 'Drizzle position'), [60, 20]);
  await dragMouse(getSlider(page, 'Drizzle volume'), [-40, 0]);
  for (const name of ['Layer Settings for Drizzle', 'Remove layer', 'Undo'])
    await button(page, name).click();

  await expect(getSlider(page, 'Drizzle position')).toBeVisible();
  await output.expectSilence();
  expect(await output.levelsSince(0)).toEqual([]);
});

test('the Mixer button in Now Playing opens the current playback', async ({ page }) => {
  await openApp(page);
  for (const name of ['Drizzle', /Open Now Playing$/, 'Mixer']) await button(page, name).click();
  await expect(getSlider(page, 'Drizzle volume')).toBeVisible();
});

test('the Mixer has no accessibility violations in either theme', async ({ page }) => {
  await openMixer(page, [aLayer('owl', { mode: 'spaced', x: -0.6 }), aLayer('river', { x: 0.6 })]);
  await expectAccessibleInBothThemes(page);
  await getRadio(page, 'Spatial Pad').click();
  await expectAccessibleInBothThemes(page);
  await button(page, 'Layer Settings for Owl').click();
  await button(page, 'Remove layer').hover();
  await expectAccessibleInBothThemes(page);
  await closeSheet(page, 'Layer Settings');
  await button(page, 'Add sound').click();
  await button(page, 'Drizzle').click();
  await expectAccessibleInBothThemes(page);
});
