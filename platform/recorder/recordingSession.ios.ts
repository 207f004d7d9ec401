import { setAudioModeAsync } from 'expo-audio';

const AUDIO_MODE = { playsInSilentMode: true, interruptionMode: 'doNotMix' } as const;

export function acquireRecordingSession(): Promise<void> {
  return setAudioModeAsync({ ...AUDIO_MODE, allowsRecording: true });
}

export function releaseRecordingSession(): Promise<void> {
  return setAudioModeAsync({ ...AUDIO_MODE, allowsRecording: false });
}
