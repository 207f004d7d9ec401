import { screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { en } from '@/locales/en';
import { createTestCloud } from '@/test/standIns/syncStore';
import { createPhone } from '@/test/support/phone';
import { pressButton, pressControl, renderApp } from '@/test/support/renderApp';
import { createSnapshotText, listMixNames } from '@/test/support/sync';

const CLOUD_KIND = Platform.select({ ios: 'icloud', android: 'backup' });

function renderSettings(cloud = createTestCloud(CLOUD_KIND)) {
  return renderApp('/settings', createPhone({ syncStore: cloud.connectDevice() }));
}

test('the theme and accent controls update the settings', async () => {
  const phone = await renderSettings();
  await pressControl('radio', 'Light');
  await pressControl('radio', 'Rose');
  expect(phone.stores.settings.getState()).toMatchObject({ theme: 'light', accent: 'rose' });
});

test("a failed sync shows this platform's message until a retry succeeds", async () => {
  const phone = await renderSettings();
  phone.syncStore.isFailing = true;
  await pressControl('switch', 'Cloud sync');
  expect(screen.getByText(en.sync[CLOUD_KIND].failed)).toBeOnTheScreen();

  phone.syncStore.isFailing = false;
  await pressButton(en.common.retry);
  expect(screen.getByText(en.sync[CLOUD_KIND].synced)).toBeOnTheScreen();
});

test('accepting the first-launch offer restores the mixes in the cloud', async () => {
  const cloud = createTestCloud(CLOUD_KIND);
  cloud.texts.set('previous', createSnapshotText(['Evening']));
  const phone = await renderSettings(cloud);
  await pressButton(en.sync.offers[CLOUD_KIND].accept);
  expect(listMixNames(phone)).toEqual(['Evening']);
});

test('buying from the Unlock sheet shows the unlocked state', async () => {
  await renderSettings();
  await pressButton(/^Unlock all sounds/);
  await pressButton('Buy for $4.99');
  expect(screen.getByText('All 48 sounds are unlocked')).toBeOnTheScreen();
});

test('the usage sheet shows the count for this launch', async () => {
  await renderSettings();
  await pressButton('What has been counted');
  expect(screen.getByText('1')).toBeOnTheScreen();
});

test('a license row expands to its text', async () => {
  await renderSettings();
  await pressButton('Open-source licenses');
  await pressButton(/^AndroidX/);
  expect(screen.getByText(/Grant of Copyright License/)).toBeOnTheScreen();
});
