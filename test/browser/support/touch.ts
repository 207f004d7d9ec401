const MOVE_STEP_COUNT = 10;

export async function getCenter(locator) {
  // A trial click waits until the element has stopped moving.
  await locator.click({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Starts a real touch on an element. Playwright's own touchscreen can only tap. */
export async function startTouch(locator) {
  const page = locator.page();
  const start = await getCenter(locator);
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await dispatchTouch('touchStart', [start]);

  return {
    async moveBy(deltaX, deltaY) {
      for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
        const fraction = step / MOVE_STEP_COUNT;
        const point = { x: start.x + deltaX * fraction, y: start.y + deltaY * fraction };
        await dispatchTouch('touchMove', [point]);
      }
    },
    endTouch: () => dispatchTouch('touchEnd', []),
  };
}
