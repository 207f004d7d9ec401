import { encodeWavHeader } from '@/rules/own/wav';

const SAMPLE_RATE = 8000;
/** Browsers take anything under five seconds for a sound effect, and show no controls for it. */
const SECONDS = 6;

/** A few seconds of silence, as a file that a media element can play. */
export function createSilentWav(): Blob {
  const frameCount = SAMPLE_RATE * SECONDS;
  const header = encodeWavHeader({ channelCount: 1, sampleRate: SAMPLE_RATE, frameCount });
  return new Blob([header, new Int16Array(frameCount)], { type: 'audio/wav' });
}
