import { fireEvent, screen } from 'expo-router/testing-library';
import { Keyboard } from 'react-native';

import { STARTER_MIX } from '@/data/starterMix';
import { aLayer, aMix } from '@/test/support/records';
import { saveReminder } from '@/test/support/reminders';
import { acting, pressButton, renderApp } from '@/test/support/renderApp';

let phone;

const storeMix = (mix) => acting(() => phone.stores.mixes.setState({ [mix.id]: mix }));

async function chooseMenuItem(itemName, mixName = STARTER_MIX.name) {
  await pressButton(`Options for ${mixName}`);
  await pressButton(itemName);
}

async function typeNewName(name) {
  await chooseMenuItem('Rename');
  await acting(() => fireEvent.changeText(screen.getByLabelText('Name'), name));
}

beforeEach(async () => {
  phone = await renderApp('/mixes');
});

test('check 12: deleting a mix cancels its reminder’s notifications', async () => {
  await acting(() => saveReminder(phone));
  expect(phone.scheduler.pending.size).toBe(1);
  await chooseMenuItem('Delete');
  await pressButton('Delete');
  await acting(() => phone.pass(1));
  expect(phone.scheduler.pending.size).toBe(0);
});

test.each([
  ['No sounds left. Edit it to add one.', []],
  ['1 sound is locked', ['drizzle', 'river']],
  ['1 sound is not on this device', ['drizzle', 'unknown-sound']],
])('a card shows the warning “%s”', async (expected, soundIds) => {
  await storeMix(
    aMix(
      'Evening',
      soundIds.map((id) => aLayer(id)),
    ),
  );
  expect(screen.getByText(expected)).toBeVisible();
});

test('Edit does not play a mix that has a locked layer', async () => {
  await storeMix(aMix('Evening', [aLayer('brook'), aLayer('river')]));
  await acting(() => phone.play('drizzle'));
  await chooseMenuItem('Edit', 'Evening');
  await acting(() => phone.pass(1));
  expect(screen.getByText('Premium, locked')).toBeVisible();
  expect(phone.audioOutput.heard()).toEqual([]);
});

test.each([
  ['  ', 'Enter a name.'],
  ['x'.repeat(41), 'Use 40 characters or fewer.'],
])('the name %j gets the error “%s”', async (name, expected) => {
  await typeNewName(name);
  await pressButton('Save');
  expect(screen.getByText(expected)).toBeVisible();
});

test('closing the name sheet asks before it discards typed text', async () => {
  await typeNewName('Veranda');
  await pressButton('Close');
  await pressButton('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Veranda');
});

test('a sheet that opens over a search dismisses the keyboard', async () => {
  await pressButton('Search mixes');
  const dismissSpy = jest.spyOn(Keyboard, 'dismiss');
  await pressButton('Options for Porch at Dusk');
  expect(dismissSpy).toHaveBeenCalledTimes(1);
});
