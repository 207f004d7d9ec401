import { aLayer, aMix } from '@/test/support/records';

import { button, expect, openApp, test } from './support/fixtures';
import { dragMouse } from './support/mixer';

/** In the list's order, which is newest first. */
const MIXES = Array.from({ length: 60 }, (_, index) =>
  aMix(`Mix ${index}`, [aLayer('drizzle')], {
    updatedAt: new Date(Date.UTC(2026, 0, 1, 0, -index)).toISOString(),
  }),
);
const RECORDS = Object.fromEntries(MIXES.map((mix) => [`mixes/${mix.id}`, mix]));

const getCard = (page, { name }) => page.locator(`[aria-label^="${name}, "]`);

/** Each card has two tab stops: itself and its menu button. */
async function expectFocusOrder(page, key, mixes) {
  for (const mix of mixes) {
    await getCard(page, mix).waitFor({ state: 'attached' });
    await page.keyboard.press(key);
    await page.keyboard.press(key);
    await expect(getCard(page, mix)).toBeFocused();
  }
}

test.beforeEach(({ page }) => openApp(page, RECORDS, '/mixes'));

test('the focus order of recycled cards is their visual order', async ({ page }) => {
  await getCard(page, MIXES[0]).focus();
  await expectFocusOrder(page, 'Tab', MIXES.slice(1));
  await expectFocusOrder(page, 'Shift+Tab', MIXES.slice(0, -1).reverse());
});

test('a recycled card is never painted swiped open', async ({ page }) => {
  await dragMouse(getCard(page, MIXES[0]), [-150, 0]);
  await button(page, 'Delete').click({ trial: true });

  const recycledLeft = await getCard(page, MIXES[0]).evaluate(async (card) => {
    const initialLabel = card.ariaLabel;
    let list = card;
    while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
    while (card.ariaLabel === initialLabel) {
      list.scrollTop += 200;
      await new Promise(requestAnimationFrame);
    }
    return card.getBoundingClientRect().left;
  });
  expect(recycledLeft).toBe(20);
});
