import {
  AudioModule,
  type AudioRecorder,
  getRecordingPermissionsAsync,
  type RecordingOptions,
  RecordingPresets,
  requestRecordingPermissionsAsync,
} from 'expo-audio';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { ExternalFile } from '@/ports/audioDirectory';
import type { ActiveRecording, Recorder } from '@/ports/recorder';
import { SAMPLE_RATE } from '@/types/units';

import { deleteEntry, getAudioFile } from '../files/audioFiles';
import { acquireRecordingSession, releaseRecordingSession } from './recordingSession';

const PRESET = RecordingPresets.HIGH_QUALITY;
/** The native constructor reads platform options from the top level only. */
const RECORDING_OPTIONS: RecordingOptions = {
  ...PRESET,
  ...(Platform.OS === 'ios' ? PRESET.ios : PRESET.android),
  sampleRate: SAMPLE_RATE,
  isMeteringEnabled: true,
};
/** The subdirectory of the cache that expo-audio records into. */
const OUTPUT_DIRECTORY = Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio';

/** A recorder that stays prepared or paused restarts when the app returns to the foreground. */
function releaseRecorder(recorder: AudioRecorder): Promise<void> {
  recorder.release();
  // iOS can refuse the category change during a call. That must not discard a finished recording,
  // and the next playback sets its own category.
  return releaseRecordingSession().catch(console.warn);
}

async function stopRecorder(recorder: AudioRecorder): Promise<ExternalFile> {
  try {
    await recorder.stop();
    const { uri } = recorder;
    if (!uri) throw new Error('recorder.uri is null after stop()');
    return {
      storeFile: (fileName) => new File(uri).move(getAudioFile(fileName)),
      deleteTemporaryCopy: () => deleteEntry(new File(uri)),
    };
  } finally {
    await releaseRecorder(recorder);
  }
}

async function startRecording(): Promise<ActiveRecording> {
  const recorder = new AudioModule.AudioRecorder(RECORDING_OPTIONS);
  try {
    await acquireRecordingSession();
    await recorder.prepareToRecordAsync();
    recorder.record();
  } catch (error) {
    await releaseRecorder(recorder);
    throw error;
  }

  return {
    extension: 'm4a',
    getStatus() {
      const { isRecording, durationMillis, metering = -Infinity } = recorder.getStatus();
      return isRecording ? { elapsedSec: durationMillis / 1000, levelDb: metering } : null;
    },
    stopRecording: () => stopRecorder(recorder),
  };
}

export const microphoneRecorder: Recorder = {
  startRecording,
  hasPermission: async () => (await getRecordingPermissionsAsync()).granted,
  requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,
  deleteTemporaryFiles: () => deleteEntry(new Directory(Paths.cache, OUTPUT_DIRECTORY)),
};
