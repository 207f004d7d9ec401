import { screen } from 'expo-router/testing-library';
import { BackHandler } from 'react-native';

import { StatusRing } from '@/components/player/StatusRing';
import { acting, pressButton, pressControl, renderApp } from '@/test/support/renderApp';

jest.mock('@/components/player/StatusRing', () => ({ StatusRing: jest.fn() }));

async function openNowPlaying() {
  const phone = await renderApp();
  await pressButton('Drizzle');
  await pressButton(/Open Now Playing/);
  return phone;
}

beforeEach(() => {
  StatusRing.mockImplementation(jest.requireActual('@/components/player/StatusRing').StatusRing);
});

test('the night view shows the time left', async () => {
  await openNowPlaying();
  await pressButton('Sleep Timer');
  await pressButton('Set timer');
  await pressButton('Night view');
  expect(screen.getByText('30 min left')).toBeOnTheScreen();
});

test('the night view omits zero minutes', async () => {
  await openNowPlaying();
  await pressButton('Sleep Timer');
  await pressControl('radio', '60 min');
  await pressButton('Set timer');
  await pressButton('Night view');
  expect(screen.getByText('1 h left')).toBeOnTheScreen();
});

test('the hardware Back button closes only the top sheet', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const phone = await openNowPlaying();
  await pressButton('Sleep Timer');
  // Android calls the most recently added listener first.
  await acting(addListener.mock.lastCall[1]);
  expect(phone.openSheets()).toEqual(['nowPlaying']);
});

describe('after a screen throws', () => {
  let consoleError;
  beforeEach(() => {
    consoleError = jest.spyOn(console, 'error').mockImplementation();
    StatusRing.mockImplementation(() => {
      throw new Error('Injected render error');
    });
  });
  afterEach(() => consoleError.mockRestore());

  test('Pause still stops the sound', async () => {
    const phone = await openNowPlaying();
    expect(screen.getByText('That screen stopped working')).toBeOnTheScreen();
    await pressButton('Pause');
    await acting(() => phone.pass(1));
    expect(phone.audioOutput.stages.size).toBe(0);
  });

  test('Back to Library returns with the sound still playing', async () => {
    await openNowPlaying();
    await pressButton('Back to Library');
    expect(screen.getByLabelText('Drizzle')).toBeSelected();
  });
});
