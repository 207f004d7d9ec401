import { expect } from '@playwright/test';

const AUDIBLE = 1e-4;

/** What the page really sends to the speaker, whatever the app believes. */
export function outputOf(page) {
  /** `{ at, left, right }` for each 21 ms since an instant. */
  const levelsSince = (instant) =>
    page.evaluate((from) => window.heard.levels.filter(({ at }) => at >= from), instant);
  const loudestSince = async (instant) =>
    Math.max(0, ...(await levelsSince(instant)).flatMap(({ left, right }) => [left, right]));
  const openContexts = () =>
    page.evaluate(() => window.heard.contexts.filter(({ state }) => state !== 'closed').length);

  return {
    levelsSince,

    async expectSound() {
      const from = Date.now();
      await expect.poll(() => loudestSince(from), { intervals: [50] }).toBeGreaterThan(AUDIBLE);
    },

    /** The output closes, and stays closed. */
    async expectSilence() {
      await expect.poll(openContexts, { intervals: [50] }).toBe(0);
      const from = Date.now();
      await page.waitForTimeout(600);
      expect([await loudestSince(from), await openContexts()]).toEqual([0, 0]);
    },

    /** The next seconds of output, as `[left, right]`. */
    record: (seconds) =>
      page.evaluate(
        (frames) =>
          new Promise((resolve) => {
            const all = [new Float32Array(frames), new Float32Array(frames)];
            let filled = 0;
            window.heard.onChunk = (channels) => {
              all.forEach((side, index) =>
                side.set(channels[index].slice(0, frames - filled), filled),
              );
              filled += channels[0].length;
              if (filled < frames) return;
              window.heard.onChunk = null;
              resolve(all);
            };
          }),
        Math.round(seconds * 48_000),
      ),
  };
}
