import { Platform } from 'react-native';

import { disk } from './fileSystem';

/** The state of this double of expo-audio's recording API. */
export const microphone = {
  isPermitted: true,
  isBusy: false,
  allowsRecording: false,
  recorders: new Set(),
};

export const RecordingPresets = {
  HIGH_QUALITY: {
    extension: '.m4a',
    ios: { outputFormat: 'aac ' },
    android: { outputFormat: 'mpeg4', audioEncoder: 'aac' },
  },
};

export const getRecordingPermissionsAsync = async () => ({ granted: microphone.isPermitted });
export const requestRecordingPermissionsAsync = () => getRecordingPermissionsAsync();

/** On iOS this rethrows the error of `AVAudioSession.setCategory`. */
export async function setAudioModeAsync({ allowsRecording }) {
  microphone.allowsRecording = allowsRecording;
  if (microphone.isBusy) throw new Error('Failed to set the audio session category');
}

class AudioRecorder {
  state = 'idle';

  /** The native constructor ignores the nested `ios` and `android` options. */
  constructor({ outputFormat, extension, isMeteringEnabled }) {
    Object.assign(this, { outputFormat, extension, isMeteringEnabled });
    microphone.recorders.add(this);
  }

  async prepareToRecordAsync() {
    if (microphone.isBusy) throw new Error('Failed to configure audio session');
    const directory = `file:///cache/${Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio'}`;
    this.uri = `${directory}/recording${this.extension}`;
    disk.directories.add(directory);
    disk.files.set(this.uri, Buffer.alloc(0));
    this.state = 'prepared';
  }

  record() {
    if (Platform.OS === 'ios' && !microphone.allowsRecording)
      throw new Error('Recording is disabled');
    this.state = 'recording';
  }

  getStatus() {
    const isRecording = this.state === 'recording';
    return {
      isRecording,
      durationMillis: 2500,
      ...(isRecording && this.isMeteringEnabled && { metering: -24 }),
    };
  }

  async stop() {
    disk.files.set(this.uri, Buffer.from(`recorded as ${this.outputFormat}`));
    this.state = 'stopped';
  }

  release() {
    microphone.recorders.delete(this);
  }
}

export const AudioModule = { AudioRecorder };
