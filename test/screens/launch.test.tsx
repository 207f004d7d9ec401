import { fireEvent, screen } from 'expo-router/testing-library';

import { acting, renderApp } from '@/test/support/renderApp';

test('the app opens silent, and a tile plays', async () => {
  const phone = await renderApp();
  expect(phone.audioOutput.stages.size).toBe(0);

  await acting(() => fireEvent.press(screen.getByRole('button', { name: 'Drizzle' })));
  await acting(() => phone.pass(1));
  expect(phone.audioOutput.heard()).toEqual(['drizzle']);
});
