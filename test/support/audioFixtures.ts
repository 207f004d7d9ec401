import { readFileSync } from 'node:fs';
import path from 'node:path';

import { encodeWavHeader, encodeWavSamples } from '@/rules/own/wav';
import { createTestChance } from '@/test/standIns/chance';

export const readFixture = (fileName) => readFileSync(path.join(__dirname, '../files', fileName));

/** Each contains 1.5 s of a 440 Hz tone. */
export const TONE_FILES = [
  'tone.wav',
  'tone.mp3',
  'tone.m4a',
  'tone.aiff',
  'tone.caf',
  'stereo-24bit.wav',
  'float.caf',
  'eight-bit.aiff',
  'really-m4a.mp3',
  'Porch Rain (2).MP3',
];

/** `[fileName, expectedMessage]` */
export const REJECTED_FILES = [
  ['thirty-one-minutes.m4a', /limit of 30 minutes/],
  ['empty.wav', /is empty/],
  ['web-page.mp3', /is not audio/],
  ['cut-short.m4a', /m4a file is damaged/],
  ['tone.flac', /is flac/],
  ['ima.aiff', /aiff .* compressed kind/],
  ['lossless.caf', /caf .* compressed kind/],
];

/** Encodes a WAV file. `signal` maps a time in seconds to a sample. */
export function createWav(durationSec, signal, { channelCount = 1, sampleRate = 8000 } = {}) {
  const frameCount = Math.round(durationSec * sampleRate);
  const channel = new Float32Array(frameCount).map((_, frame) => signal(frame / sampleRate));
  const header = encodeWavHeader({ channelCount, sampleRate, frameCount });
  return Buffer.concat([header, encodeWavSamples(Array(channelCount).fill(channel))]);
}

export const createToneSignal = (hertz) => (time) => 0.25 * Math.sin(2 * Math.PI * hertz * time);

export function createNoiseSignal() {
  const { fraction } = createTestChance();
  return () => 0.5 * (fraction() - 0.5);
}
