import { openApp } from './fixtures';
import { getCenter } from './touch';

export async function openMixer(page, layers) {
  const current = { mixId: null, name: null, layers, isEdited: true };
  await openApp(page, { drafts: { current, displaced: null } }, '/mixer');
}

/** Presses the mouse on `locator`, and moves it through each `[deltaX, deltaY]` from there. */
export async function startMouseDrag(locator, ...offsets) {
  const { mouse } = locator.page();
  const { x, y } = await getCenter(locator);
  await mouse.move(x, y);
  await mouse.down();
  for (const [deltaX, deltaY] of offsets) await mouse.move(x + deltaX, y + deltaY, { steps: 6 });
}

export async function dragMouse(locator, ...offsets) {
  await startMouseDrag(locator, ...offsets);
  await locator.page().mouse.up();
}
