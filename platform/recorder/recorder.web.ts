import type { ActiveRecording, Recorder } from '@/ports/recorder';

import { writeBlob } from '../files/blobStore';

/** Speech processing would remove rain or fan noise, and expo-audio cannot disable it. */
const AUDIO_CONSTRAINTS = {
  echoCancellation: false,
  noiseSuppression: false,
  autoGainControl: false,
};
const BITS_PER_SECOND = 128_000;

function openMicrophone(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({ audio: AUDIO_CONSTRAINTS });
}

function closeMicrophone(microphone: MediaStream): void {
  for (const track of microphone.getTracks()) track.stop();
}

function measureLevelDb(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  return 10 * Math.log10(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length);
}

async function requestPermission(): Promise<boolean> {
  try {
    closeMicrophone(await openMicrophone());
    return true;
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotAllowedError') return false;
    throw error;
  }
}

async function startRecording(): Promise<ActiveRecording> {
  const microphone = await openMicrophone();
  const recorder = new MediaRecorder(microphone, { audioBitsPerSecond: BITS_PER_SECOND });
  const recordedBlob = new Promise<Blob>((resolve) => {
    recorder.ondataavailable = ({ data }) => resolve(data);
  });
  // For metering only: no node is connected to `context.destination`.
  const context = new AudioContext();
  const analyser = context.createAnalyser();
  context.createMediaStreamSource(microphone).connect(analyser);
  recorder.start();
  const startTime = performance.now();

  return {
    extension: 'webm',
    getStatus() {
      if (recorder.state !== 'recording') return null;
      const elapsedSec = (performance.now() - startTime) / 1000;
      return { elapsedSec, levelDb: measureLevelDb(analyser) };
    },
    async stopRecording() {
      recorder.stop();
      closeMicrophone(microphone);
      const [blob] = await Promise.all([recordedBlob, context.close()]);
      return {
        storeFile: (fileName) => writeBlob(fileName, blob),
        deleteTemporaryCopy: () => undefined,
      };
    },
  };
}

/** MediaRecorder writes no temporary files. */
export const microphoneRecorder: Recorder = {
  startRecording,
  requestPermission,
  hasPermission: async () =>
    (await navigator.permissions.query({ name: 'microphone' })).state === 'granted',
  deleteTemporaryFiles: () => undefined,
};
