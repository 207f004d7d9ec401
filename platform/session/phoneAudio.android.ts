import { PlaybackNotificationManager } from 'react-native-audio-api';

import { androidSystem } from '@/modules/tinroof-system/androidSystem';
import type { SessionEvent } from '@/ports/audioSession';

import { abandonAudioFocus, requestAudioFocus } from './androidAudioFocus';
import { artworkUri } from './artwork';
import type { PhoneAudio } from './phoneAudio';

/**
 * Audio focus and the playback notification. Focus goes through our own module because the library
 * hides a refusal, and reports a loss that will end just like one that never will.
 */
export function createPhoneAudio(report: (event: SessionEvent) => void): PhoneAudio {
  let isFocusLent = false;
  const isAudioFree = (): boolean => !isFocusLent && !androidSystem.isInCall();

  androidSystem.addListener('onFocusLent', () => {
    isFocusLent = true;
    report('interruptionBegan');
  });
  androidSystem.addListener('onFocusReturned', () => {
    if (!isFocusLent) return;
    isFocusLent = false;
    if (isAudioFree()) report('interruptionEnded');
  });
  androidSystem.addListener('onFocusLost', () => {
    isFocusLent = false;
    report('interruptionBegan');
    if (isAudioFree()) report('interruptionEnded');
  });
  androidSystem.addListener('onCallChanged', () => {
    if (androidSystem.isInCall()) report('interruptionBegan');
    if (isAudioFree()) report('interruptionEnded');
  });
  androidSystem.addListener('onOutputConnected', () => report('outputConnected'));
  androidSystem.addListener('onOutputDisconnected', () => report('outputDisconnected'));

  PlaybackNotificationManager.addEventListener('playbackNotificationPlay', () => {
    // Before Android 12, an app that has lost the focus is not told of a call.
    if (androidSystem.isInCall()) report('interruptionBegan');
    report('remotePlay');
  });
  PlaybackNotificationManager.addEventListener('playbackNotificationDismissed', () =>
    report('dismissed'),
  );

  return {
    async take() {
      const isGranted = requestAudioFocus('playback');
      if (isGranted) isFocusLent = false;
      return isGranted;
    },
    async giveBack() {
      abandonAudioFocus('playback');
      isFocusLent = false;
    },
    isInterruptionOver: async () => isAudioFree(),
    async offerControls() {
      // Each call posts the notification again, and Android drops updates past five a second.
      await PlaybackNotificationManager.enableControl('pause', true);
      await PlaybackNotificationManager.enableControl('play', true);
    },
    withdrawCard: () => PlaybackNotificationManager.hide(),
    locateArtwork: artworkUri,
  };
}
