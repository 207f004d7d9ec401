import { fireEvent, screen } from 'expo-router/testing-library';

import { useSoundTile } from '@/hooks/useSoundTile';
import { acting, pressButton, renderApp } from '@/test/support/renderApp';

// Each tile calls this hook once per render, so its calls identify the tiles that rendered.
jest.mock('@/hooks/useSoundTile', () => ({
  useSoundTile: jest.fn(jest.requireActual('@/hooks/useSoundTile').useSoundTile),
}));

async function getRenderedTileNames(action) {
  useSoundTile.mockClear();
  await action();
  return [...new Set(useSoundTile.mock.calls.map(([sound]) => sound.name))].sort();
}

test('the app opens with no audio output', async () => {
  const phone = await renderApp();
  expect(phone.audioOutput.stages.size).toBe(0);
});

test('a tap on a tile plays its sound', async () => {
  const phone = await renderApp();
  await pressButton('Drizzle');
  expect(phone.audioOutput.heard()).toEqual(['drizzle']);
});

test('a swipe that ends inside a tile is not a tap', async () => {
  const phone = await renderApp();
  const tile = screen.getByLabelText('Drizzle');
  fireEvent(tile, 'touchStart', { nativeEvent: { pageX: 80, pageY: 300 } });
  fireEvent(tile, 'touchMove', { nativeEvent: { pageX: 40, pageY: 300 } });
  await acting(() => fireEvent.press(tile, { nativeEvent: { changedTouches: [] } }));
  expect(phone.audioOutput.stages.size).toBe(0);
});

test('a change of sound re-renders only the two tiles concerned', async () => {
  await renderApp();
  await pressButton('Drizzle');
  const names = await getRenderedTileNames(() => pressButton('Steady Rain'));
  expect(names).toEqual(['Drizzle', 'Steady Rain']);
});

test('a heart changes without re-rendering any tile', async () => {
  await renderApp();
  expect(await getRenderedTileNames(() => pressButton('Favorite Drizzle'))).toEqual([]);
  expect(screen.getByLabelText('Favorite Drizzle')).toBeSelected();
});

test('Favorites explains itself while it is empty', async () => {
  await renderApp();
  fireEvent.press(screen.getByRole('radio', { name: 'Favorites' }));
  expect(screen.getByText('Tap the heart on any sound to keep it here.')).toBeOnTheScreen();
});

test('Favorites are grouped by kind', async () => {
  await renderApp();
  await pressButton('Favorite Drizzle');
  fireEvent.press(screen.getByText('Favorites'));
  expect(screen.getByRole('heading', { name: 'Rain' })).toBeOnTheScreen();
});

test('search results of several kinds have no section headings', async () => {
  await renderApp();
  await pressButton('Search');
  fireEvent.changeText(screen.getByLabelText('Search sounds'), 'drips');
  expect(screen.getByLabelText('Gutter Drips')).toBeOnTheScreen();
  expect(screen.getByLabelText('Cave Drips')).toBeOnTheScreen();
  expect(screen.queryByText('Water')).toBeNull();
});

test('a search with no match has its own empty state', async () => {
  await renderApp();
  await pressButton('Search');
  fireEvent.changeText(screen.getByLabelText('Search sounds'), 'trombone');
  expect(screen.getByText('No sounds match')).toBeOnTheScreen();
});
