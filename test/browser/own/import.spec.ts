import { rm, writeFile } from 'node:fs/promises';

import {
  createNoiseSignal,
  createWav,
  readFixture,
  REJECTED_FILES,
  TONE_FILES,
} from '@/test/support/audioFixtures';
import { during } from '@/test/support/samples';
import { findToneDefects, measureLevelDeviation } from '@/test/support/toneAnalysis';

import { getSlider } from '../support/controls';
import { button, expect, openApp, sheet, test } from '../support/fixtures';
import {
  getNameField,
  getPreviewSheet,
  listStoredAudio,
  openSource,
  pickFile,
  previewFile,
  savePreview,
} from '../support/ownAudio';

const ALAC_FILE = ['lossless.m4a', /kind of m4a \(ALAC\) cannot be played here/];

test('a supported file imports as a clean 1.5 s loop', async ({ page, output }) => {
  test.slow();
  await openApp(page);
  for (const fileName of TONE_FILES) {
    await test.step(fileName, async () => {
      await previewFile(page, fileName);
      await expect(getPreviewSheet(page)).toContainText('0:01.5 loop');
      await getNameField(page).fill(fileName);
      await savePreview(page);

      await button(page, fileName).click();
      await output.expectSound();
      const [left] = await output.record(1.7);
      expect(findToneDefects(during(left, 0.15))).toEqual([]);
      await button(page, 'Pause').click();
    });
  }
});

test('an imported sound still plays after its original is deleted', async ({ page, output }) => {
  const originalPath = test.info().outputPath('original.wav');
  await writeFile(originalPath, readFixture('tone.wav'));
  await openApp(page);
  const fileChooser = page.waitForEvent('filechooser');
  await openSource(page, 'Import');
  await (await fileChooser).setFiles(originalPath);
  await savePreview(page);

  await rm(originalPath);
  await button(page, 'original').click();
  await output.expectSound();
});

test('the suggested name is the file name without its extension', async ({ page }) => {
  await openApp(page);
  await previewFile(page, 'Porch Rain (2).MP3');
  await expect(getNameField(page)).toHaveValue('Porch Rain (2)');
});

test('the parsers and decoders load on the first import, not at launch', async ({ page }) => {
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));
  await openApp(page);
  expect(requestedUrls.join()).not.toContain('normalizeFile');

  await previewFile(page, 'tone.caf');
  expect(requestedUrls.join()).toContain('normalizeFile');
});

test('a rejected file shows its reason and stores nothing', async ({ page }) => {
  await openApp(page);
  await button(page, 'Add Audio').click();
  for (const [fileName, expectedMessage] of [...REJECTED_FILES, ALAC_FILE]) {
    await test.step(fileName, async () => {
      await pickFile(page, fileName);
      await expect(sheet(page, 'Add Audio').getByRole('alert')).toHaveText(expectedMessage);
      expect(await listStoredAudio(page)).toEqual([]);
    });
  }
});

test('a streamed file loops its trimmed range without a gap', async ({ page, output }) => {
  const noise = createNoiseSignal();
  await openApp(page);
  await previewFile(
    page,
    'long.wav',
    createWav(70, (time) => (time < 3 ? noise() : 0)),
  );
  await getSlider(page, 'Trim end').press('Home');
  await button(page, 'Play preview').click();
  await output.expectSound();

  // Retried, because a media element can underrun on a loaded machine.
  await expect(async () => {
    const [left] = await output.record(3.5);
    expect(measureLevelDeviation(during(left, 0.2), 0.05)).toBeLessThan(2);
  }).toPass();
});

test('a preview pauses the main playback, which stays paused', async ({ page, output }) => {
  await openApp(page);
  await button(page, 'Drizzle').click();
  await output.expectSound();
  await previewFile(page, 'tone.wav');
  await button(page, 'Play preview').click();
  await expect.poll(async () => findToneDefects((await output.record(0.2))[0])).toEqual([]);

  await savePreview(page);
  await output.expectSilence();
});
