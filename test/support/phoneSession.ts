import { createAudioSession } from '@/platform/session/audioSession';
import { newPhone } from '@/test/doubles/audioSystem';

jest.mock('react-native-audio-api', () => jest.requireActual('@/test/doubles/audioSystem'));
jest.mock('@/modules/tinroof-system/iosSystem', () =>
  jest.requireActual('@/test/doubles/audioSystem'),
);
jest.mock('@/modules/tinroof-system/androidSystem', () =>
  jest.requireActual('@/test/doubles/audioSystem'),
);

export const DRIZZLE_CARD = { title: 'Drizzle', subtitle: 'Rain', kind: 'rain', isPlaying: true };

/** The real audio session on a new phone, with every event that it reports. */
export function launchSession() {
  const phone = newPhone();
  const session = createAudioSession();
  const reported = [];
  const unsubscribe = session.onEvent((event) => reported.push(event));
  return { phone, session, reported, unsubscribe };
}

export async function playingSession() {
  const launched = launchSession();
  await launched.session.claim();
  await launched.session.show(DRIZZLE_CARD);
  return launched;
}

/** Lets every native call that is under way land. */
export const nativeCallsLanded = () => new Promise((resolve) => setTimeout(resolve));
