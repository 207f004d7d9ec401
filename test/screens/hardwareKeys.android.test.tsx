import { fireEvent, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter } from 'react-native';

import { STARTER_MIX } from '@/data/starterMix';
import { draftOfMix } from '@/rules/drafts';
import { createOwnSound } from '@/stores/library';
import { LINK_URL, previewFile } from '@/test/support/ownAudio';
import { aUserSound } from '@/test/support/records';
import { acting, pressControl, renderApp } from '@/test/support/renderApp';

let phone;

const pressBack = () => acting(() => DeviceEventEmitter.emit('hardwareBackPress'));
const openSheet = (request) => acting(() => phone.stores.sheets.getState().open(request));
const typeText = (label, text) =>
  acting(() => fireEvent.changeText(screen.getByLabelText(label), text));

beforeEach(async () => {
  phone = await renderApp('/mixer');
});

// One sheet of each variant: fit, tall and full.
test.each(['sleepTimer', 'addSound', 'nowPlaying'])('Back closes the %s sheet', async (name) => {
  await openSheet({ name });
  await pressBack();
  expect(phone.openSheets()).toEqual([]);
});

test('Back closes the night view before the sheet under it', async () => {
  await openSheet({ name: 'nowPlaying' });
  await openSheet({ name: 'night' });
  await pressBack();
  expect(phone.openSheets()).toEqual(['nowPlaying']);
  await pressBack();
  expect(phone.openSheets()).toEqual([]);
});

test('Back navigates only when no sheet is open', async () => {
  await openSheet({ name: 'addAudio' });
  await pressBack();
  expect(screen).toHavePathname('/mixer');
  await pressBack();
  expect(screen).toHavePathname('/');
});

test.each([
  ['mixName', () => openSheet({ name: 'mixName', mix: STARTER_MIX })],
  ['renameSound', () => openSheet({ name: 'renameSound', sound: createOwnSound(aUserSound()) })],
  ['preview', () => acting(() => previewFile(phone))],
])('Back asks before it discards a name typed in the %s sheet', async (_name, openForm) => {
  await openForm();
  await typeText('Name', 'Evening');
  await pressBack();
  expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  await pressBack();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Evening');
});

test('Back asks before it discards an edited reminder', async () => {
  await openSheet({ name: 'reminderEditor' });
  await pressControl('radio', 'Repeat');
  await pressBack();
  expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
});

test('a typed link survives Back', async () => {
  await openSheet({ name: 'link' });
  await typeText('Link URL', LINK_URL);
  await pressBack();
  expect(phone.openSheets()).toEqual([]);
  await openSheet({ name: 'link' });
  expect(screen.getByLabelText('Link URL')).toHaveDisplayValue(LINK_URL);
});

test.each([
  ['the mini bar', 0],
  ['Now Playing', 1],
])('Play in %s ignores a key press while a sheet covers it', async (_location, index) => {
  await acting(() => phone.services.draft.replace(draftOfMix(STARTER_MIX)));
  await openSheet({ name: 'nowPlaying' });
  await openSheet({ name: 'sleepTimer' });
  const playButton = screen.getAllByLabelText('Play', { includeHiddenElements: true })[index];
  await acting(() => fireEvent.press(playButton));
  expect(phone.audioOutput.stages.size).toBe(0);
});
