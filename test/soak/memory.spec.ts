import { button, expect, openApp, test } from '@/test/browser/support/fixtures';
import { pageMemoryMb } from '@/tools/pageMemory';

const SOUND_NAMES = ['Drizzle', 'Steady Rain', 'Rain on Tin', 'Distant Storm', 'Rolling Thunder'];
const BASELINE_CYCLE_COUNT = 10;
const CYCLE_COUNT = 300;

// The output recorder keeps every audio context and level that it sees.
test.use({ recordsOutput: false, viewport: { width: 390, height: 1100 } });

test('300 changes of source and 300 pauses leave memory within 10%', async ({ page }) => {
  test.setTimeout(30 * 60_000);
  let playCount = 0;

  async function playNextSound() {
    const tile = page.getByLabel(SOUND_NAMES[playCount++ % SOUND_NAMES.length], { exact: true });
    await tile.click();
    await expect(tile).toHaveAttribute('aria-current', 'true');
  }

  async function runCycles(cycleCount) {
    for (let cycle = 0; cycle < cycleCount; cycle++) {
      await playNextSound();
      await playNextSound();
      await button(page, 'Pause').click();
    }
  }

  await openApp(page);
  await runCycles(BASELINE_CYCLE_COUNT);
  const baselineMb = await pageMemoryMb(page);
  await runCycles(CYCLE_COUNT - BASELINE_CYCLE_COUNT);
  const finalMb = await pageMemoryMb(page);

  console.log(`Resident memory went from ${baselineMb.toFixed(0)} to ${finalMb.toFixed(0)} MB`);
  expect(finalMb).toBeLessThan(1.1 * baselineMb);
});
