import { getRadio } from './support/controls';
import {
  button,
  expect,
  expectAccessibleInBothThemes,
  openApp,
  openTab,
  sheet,
  test,
} from './support/fixtures';

async function typeCustomMinutes(page, text) {
  await button(page, 'Sleep Timer').click();
  await getRadio(page, 'Custom').click();
  await page.getByRole('textbox', { name: 'Minutes' }).fill(text);
}

/** Returns the page's timestamp of the click that set the timer. */
async function setCustomTimer(page, text) {
  await typeCustomMinutes(page, text);
  await page.evaluate(() => addEventListener('click', () => (window.clickedAt = Date.now()), true));
  await button(page, 'Set timer').click();
  return page.evaluate(() => window.clickedAt);
}

/** The median RMS of the left channel within half a second of `timestamp`. */
async function getLevelAt(output, timestamp) {
  await expect.poll(() => output.levelsSince(timestamp + 500)).not.toEqual([]);
  const chunks = await output.levelsSince(timestamp - 500);
  const levels = chunks.filter(({ at }) => at < timestamp + 500).map(({ left }) => left);
  return levels.sort((a, b) => a - b)[Math.floor(levels.length / 2)];
}

// White noise has a constant RMS, so its level measures the gain.
test.beforeEach(async ({ page, output }) => {
  await openApp(page);
  await button(page, 'White Noise').click();
  await output.expectSound();
});

test('check 3: a 1-minute timer fades linearly to silence at 1:00', async ({ page, output }) => {
  test.slow();
  const fullLevel = await getLevelAt(output, Date.now() + 1000);
  const setAt = await setCustomTimer(page, '1');

  await expect(page.getByText('Paused: the Sleep Timer ended')).toBeVisible({ timeout: 70_000 });
  await output.expectSilence();
  for (const elapsedSec of [5, 15, 30, 45, 55]) {
    const level = await getLevelAt(output, setAt + elapsedSec * 1000);
    expect(level / fullLevel).toBeCloseTo(1 - elapsedSec / 60, 1);
  }
  const lastAudibleChunk = (await output.levelsSince(setAt)).findLast(({ left }) => left > 0);
  expect(Math.abs(lastAudibleChunk.at - setAt - 60_000)).toBeLessThan(1000);
});

test('check 4: +15 min restores the full volume and shows 15:00', async ({ page, output }) => {
  const fullLevel = await getLevelAt(output, Date.now() + 1000);
  const setAt = await setCustomTimer(page, '1');
  expect(await getLevelAt(output, setAt + 5000)).toBeLessThan(0.94 * fullLevel);

  await Promise.all([
    page.waitForFunction(() => document.body.textContent.includes(' · 15:00')),
    button(page, '+15 min').click(),
  ]);
  expect(await getLevelAt(output, Date.now() + 2600)).toBeGreaterThan(0.98 * fullLevel);
});

test('Keep listening clears the timer and playback continues', async ({ page, output }) => {
  await setCustomTimer(page, '1');
  await button(page, 'Keep listening').click();
  await expect(page.getByText('Playing', { exact: true })).toBeVisible();
  await output.expectSound();
});

test('the fade banner shows on another tab and over a sheet', async ({ page }) => {
  await setCustomTimer(page, '1');
  await openTab(page, 'Settings');
  await expect(button(page, '+15 min')).toBeInViewport();
  await page.getByRole('button', { name: 'Open Now Playing' }).click();
  await expect(button(sheet(page, 'Now Playing'), '+15 min')).toBeInViewport();
});

test('invalid custom minutes show a message and leave playback alone', async ({ page, output }) => {
  const message = page.getByText('Enter a whole number from 1 to 720.');
  await typeCustomMinutes(page, '5');
  for (const text of ['', '0', '721', '1.5', 'ten']) {
    await page.getByRole('textbox', { name: 'Minutes' }).fill(text);
    await button(page, 'Set timer').click();
    await expect(message).toBeVisible();
  }
  await expect(page.getByText('Playing', { exact: true })).toBeVisible();
  await output.expectSound();
});

test('" 20 " sets 20 minutes', async ({ page }) => {
  await setCustomTimer(page, ' 20 ');
  await expect(page.getByText(/ · (20:00|19:5\d)/)).toBeVisible();
});

test('while paused, the button is "Play and set timer" and plays', async ({ page, output }) => {
  await button(page, 'Pause').click();
  await button(page, 'Sleep Timer').click();
  await output.expectSilence();
  await button(page, 'Play and set timer').click();
  await output.expectSound();
});

test('while paused, Enter in the Minutes field does not play', async ({ page, output }) => {
  await button(page, 'Pause').click();
  await typeCustomMinutes(page, '20');
  await page.keyboard.press('Enter');
  await output.expectSilence();
});

test('axe passes the Sleep Timer in both themes', async ({ page }) => {
  await setCustomTimer(page, '1');
  await setCustomTimer(page, '0');
  await expectAccessibleInBothThemes(page);
  await getRadio(page, 'At time').click();
  await expectAccessibleInBothThemes(page);
});
