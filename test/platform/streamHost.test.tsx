import { render } from '@testing-library/react-native';

import { createAudioOutput } from '@/platform/audio/audioOutput';
import { createPhone } from '@/test/support/phone';
import { bundled } from '@/test/support/records';

jest.mock('react-native-audio-api', () => ({}));
jest.mock('@/platform/audio/bundledAsset', () => ({}));

test('a cold-start reminder tap waits for the stream host, which long files need', async () => {
  const { StreamHost, waitForStreamHost } = createAudioOutput();
  const phone = createPhone();
  phone.audioOutput.waitForStreamHost = waitForStreamHost;
  phone.scheduler.tapNotification({ firingId: 'firing', target: bundled('drizzle') });
  await phone.launch();
  expect(await phone.heard()).toEqual([]);

  render(<StreamHost />);
  expect(await phone.heard()).toEqual(['drizzle']);
});
