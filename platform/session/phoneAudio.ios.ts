import { AudioManager, PlaybackNotificationManager } from 'react-native-audio-api';

import { iosSystem } from '@/modules/tinroof-system/iosSystem';
import type { SessionEvent } from '@/ports/audioSession';

import { artworkUri } from './artwork';
import type { PhoneAudio } from './phoneAudio';

/** The library turns these on with the first card. */
const UNWANTED_CONTROLS = [
  'nextTrack',
  'previousTrack',
  'skipForward',
  'skipBackward',
  'seekTo',
] as const;

/** Longer than the output takes to ramp down and close. */
const OUTPUT_CLOSING_MS = 400;

/** Activating also sets the library's playback category again, which a recording replaces. */
function activate(): Promise<boolean> {
  return AudioManager.setAudioSessionActivity(true).then(
    () => true,
    () => false,
  );
}

async function deactivate(): Promise<void> {
  try {
    await AudioManager.setAudioSessionActivity(false);
  } catch {
    // iOS answers "busy" while the output closes. Left there, the library would believe that it
    // still held the audio, and would skip the next activation.
    await new Promise((resolve) => setTimeout(resolve, OUTPUT_CLOSING_MS));
    await AudioManager.setAudioSessionActivity(false);
  }
}

async function setPlayAndPauseEnabled(isEnabled: boolean): Promise<void> {
  await PlaybackNotificationManager.enableControl('play', isEnabled);
  await PlaybackNotificationManager.enableControl('pause', isEnabled);
  await iosSystem.setHeadsetToggleEnabled(isEnabled);
}

/** AVAudioSession and the remote command center. */
export function createPhoneAudio(report: (event: SessionEvent) => void): PhoneAudio {
  AudioManager.setAudioSessionOptions({ iosCategory: 'playback', iosMode: 'default' });
  // Never turned off: unless interruptions are observed, the library resumes by itself after one.
  AudioManager.observeAudioInterruptions(true);

  AudioManager.addSystemEventListener('interruption', ({ type }) =>
    report(type === 'began' ? 'interruptionBegan' : 'interruptionEnded'),
  );
  AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
    if (reason === 'NewDeviceAvailable') report('outputConnected');
    if (reason === 'OldDeviceUnavailable') report('outputDisconnected');
  });
  PlaybackNotificationManager.addEventListener('playbackNotificationPlay', () =>
    report('remotePlay'),
  );
  iosSystem.addListener('onHeadsetToggled', () => report('remoteToggle'));

  return {
    take: activate,
    giveBack: deactivate,
    // iOS has no way to ask, but it refuses the audio for as long as a call lasts.
    isInterruptionOver: activate,
    async offerControls() {
      for (const control of UNWANTED_CONTROLS) {
        await PlaybackNotificationManager.enableControl(control, false);
      }
      await setPlayAndPauseEnabled(true);
    },
    async withdrawCard() {
      // Commands outlive hide(), and changing one afterwards would bring the card back.
      await setPlayAndPauseEnabled(false);
      await PlaybackNotificationManager.hide();
    },
    // The library loads a web address or a plain path, but not a file URL.
    locateArtwork: (kind) =>
      artworkUri(kind).replace(/^file:\/\/(.*)/, (_, path: string) => decodeURIComponent(path)),
  };
}
