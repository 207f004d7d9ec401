/**
 * A phone's audio system, as react-native-audio-api's two managers and our native module show it.
 * The jest preset picks the platform. Beside a double of the audio context:
 *
 *   jest.mock('react-native-audio-api', () => ({ ...require('@/test/doubles/audioSystem'), AudioContext }));
 *   jest.mock('@/modules/tinroof-system/iosSystem', () => require('@/test/doubles/audioSystem'));
 *   jest.mock('@/modules/tinroof-system/androidSystem', () => require('@/test/doubles/audioSystem'));
 */
import { Platform } from 'react-native';

import { AndroidPhone } from './androidPhone';
import { IosPhone } from './iosPhone';

let phone;

/** Switches on a new phone, which the exports below then belong to. */
export function newPhone() {
  phone = Platform.OS === 'ios' ? new IosPhone() : new AndroidPhone();
  return phone;
}

const partOfPhone = (part) => new Proxy({}, { get: (_, member) => phone[part][member] });

export const AudioManager = partOfPhone('audioManager');
export const PlaybackNotificationManager = partOfPhone('notificationManager');
export const iosSystem = partOfPhone('nativeModule');
export const androidSystem = partOfPhone('nativeModule');
