import {
  acquireRecordingSession,
  releaseRecordingSession,
} from '@/platform/recorder/recordingSession';
import { launchSession } from '@/test/support/phoneSession';

jest.mock('@/modules/tinroof-system/androidSystem', () =>
  jest.requireActual('@/test/doubles/audioSystem'),
);

test('a finished recording abandons the audio focus', async () => {
  const { phone } = launchSession();
  await acquireRecordingSession();
  await releaseRecordingSession();
  expect(phone.holdsAudio).toBe(false);
});

test('playback that starts during a recording keeps the audio focus', async () => {
  const { phone, session } = launchSession();
  await acquireRecordingSession();
  await session.claim();
  await releaseRecordingSession();
  expect(phone.holdsAudio).toBe(true);
});
