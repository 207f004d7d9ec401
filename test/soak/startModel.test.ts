import { findFault } from '@/test/support/model/run';
import { muteWarnings } from '@/test/support/muteWarnings';

beforeAll(muteWarnings);

test(
  '10,000 random sequences find no sound without a tap',
  async () => {
    expect(await findFault(10_000)).toBeNull();
  },
  30 * 60_000,
);
