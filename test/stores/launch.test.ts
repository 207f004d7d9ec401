import { beginLaunch } from '@/boot/launch';
import { settle } from '@/test/standIns/clock';
import { createPhone } from '@/test/support/phone';

test('a double tap on Retry after a failed launch creates one app', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const phone = createPhone();
  jest.spyOn(phone.storage, 'readAll').mockRejectedValueOnce(new Error('EBUSY'));
  const launch = beginLaunch(phone.adapters);
  await settle();

  const { retry } = launch.getState();
  retry();
  retry();
  await settle();
  expect(await phone.analytics.counts()).toEqual({ appOpened: 1 });
});
