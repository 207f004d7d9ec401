import { androidSystem } from '@/modules/tinroof-system/androidSystem';

/** expo-audio records without audio focus, but before Android 12 only focus loss signals a call. */
export async function acquireRecordingSession(): Promise<void> {
  if (!androidSystem.requestAudioFocus()) throw new Error('requestAudioFocus returned false');
}

export async function releaseRecordingSession(): Promise<void> {
  androidSystem.abandonAudioFocus();
}
