import { act, renderHook } from '@testing-library/react-native';

import { AppContext } from '@/hooks/useApp';
import { useMessage } from '@/hooks/useNotices';
import { launchPhone } from '@/test/support/phone';

let phone;

// A pause from the lock screen cancels the Sleep Timer, with a message.
beforeEach(async () => {
  phone = await launchPhone();
  await phone.play('drizzle');
  phone.services.sleepTimer.extend();
  renderHook(useMessage, {
    wrapper: ({ children }) => <AppContext value={phone}>{children}</AppContext>,
  });
  act(phone.device.background);
  act(() => phone.audioSession.emit('remotePause'));
  await act(() => phone.pass(10));
  act(phone.device.foreground);
});

test('a message from the background is still shown on return', () => {
  expect(phone.message()?.text).toMatch('canceled the Sleep Timer');
});

test('a message from the background expires 5 s after the return', async () => {
  await act(() => phone.pass(5));
  expect(phone.message()).toBeNull();
});
