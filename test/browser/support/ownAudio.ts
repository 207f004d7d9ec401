import { readFixture } from '@/test/support/audioFixtures';

import { waitForSheetsClosed } from './controls';
import { button, expect, sheet } from './fixtures';

export const getPreviewSheet = (page) => sheet(page, 'Preview & Name');
export const getNameField = (page) => page.getByRole('textbox', { name: 'Name' });

export const selectSource = (page, name) =>
  sheet(page, 'Add Audio').getByRole('button', { name }).click();

export async function openSource(page, name) {
  await button(page, 'Add Audio').click();
  await selectSource(page, name);
}

/** Expects the Add Audio sheet to be open. */
export async function pickFile(page, name, buffer = readFixture(name)) {
  const fileChooser = page.waitForEvent('filechooser');
  await selectSource(page, 'Import');
  await (await fileChooser).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

export async function previewFile(page, name, buffer) {
  await button(page, 'Add Audio').click();
  await pickFile(page, name, buffer);
  await expect(getPreviewSheet(page)).toBeVisible();
}

export async function savePreview(page) {
  await button(page, 'Save to My Audio').click();
  await waitForSheetsClosed(page);
}

export async function addFile(page, name, buffer) {
  await previewFile(page, name, buffer);
  await savePreview(page);
}

/** Returns the keys of all stored audio files and user sound records. */
export const listStoredAudio = (page) =>
  page.evaluate(async () => {
    const awaitRequest = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await awaitRequest(indexedDB.open('tinroof-audio'));
    const store = database.transaction('files').objectStore('files');
    const fileNames = await awaitRequest(store.getAllKeys());
    database.close();
    return [...fileNames, ...Object.keys(localStorage).filter((key) => key.includes('userSounds'))];
  });
