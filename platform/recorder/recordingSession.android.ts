import { abandonAudioFocus, requestAudioFocus } from '@/platform/session/androidAudioFocus';

/** expo-audio records without audio focus, but before Android 12 only focus loss signals a call. */
export async function acquireRecordingSession(): Promise<void> {
  if (!requestAudioFocus('recording')) throw new Error('requestAudioFocus returned false');
}

export async function releaseRecordingSession(): Promise<void> {
  abandonAudioFocus('recording');
}
