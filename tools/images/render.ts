/* Draws the icons, splash marks and lock-screen artwork from the app's own components. */
import path from 'node:path';

import { chromium } from '@playwright/test';
import { build } from 'esbuild';

import { chromiumPath } from '../chromium';

const IMAGES = path.join(__dirname, '../../assets/images');
const JPEG_QUALITY = 88;

async function bundleSheet(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [path.join(__dirname, 'sheet.tsx')],
    bundle: true,
    write: false,
    jsx: 'automatic',
    alias: { 'react-native': 'react-native-web' },
    resolveExtensions: ['.web.js', '.tsx', '.ts', '.js'],
  });
  return outputFiles[0].text;
}

async function renderImages(): Promise<void> {
  const browser = await chromium.launch({ executablePath: chromiumPath() });
  try {
    const page = await browser.newPage();
    page.on('pageerror', console.error);
    await page.addScriptTag({ content: await bundleSheet() });
    const plates = page.locator('[data-file]');
    await plates.first().waitFor();
    for (const plate of await plates.all()) {
      const file = String(await plate.getAttribute('data-file'));
      const format = file.endsWith('.jpg') ? { quality: JPEG_QUALITY } : { omitBackground: true };
      await plate.screenshot({ path: path.join(IMAGES, file), ...format });
      console.log(file);
    }
  } finally {
    await browser.close();
  }
}

void renderImages();
