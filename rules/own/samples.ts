import type { Samples } from '@/ports/audioGraph';
import { type Frames, SAMPLE_RATE, type Seconds } from '@/types/units';

import { clamp } from '../numbers';

/** One sample array per channel, all of equal length. */
export type Channels = Float32Array[];

export const countFrames = (duration: Seconds): Frames => Math.round(duration * SAMPLE_RATE);

/** The longest padding that an encoder adds at either end. */
const MAX_PADDING_FRAMES = countFrames(0.12);
/** Samples below this fraction of the nearby peak count as padding. */
const PADDING_THRESHOLD = 0.05;
const EDGE_FADE_FRAMES = countFrames(0.01);
/** The downmix gain of every channel after the second. */
const SURROUND_GAIN = 0.5;
/** Estimates a peak from under 1% of the frames of a one-minute file. */
const SAMPLES_PER_PEAK = 400;

export function getChannels(samples: Samples): Channels {
  return Array.from({ length: samples.numberOfChannels }, (_, index) =>
    samples.getChannelData(index),
  );
}

/** Returns views of the frames from `start` to `end`, without copying. */
export function sliceChannels(channels: Channels, start: Frames, end?: Frames): Channels {
  return channels.map((channel) => channel.subarray(start, end));
}

function getAmplitude(channels: Channels, frame: Frames): number {
  let amplitude = 0;
  for (const channel of channels) amplitude = Math.max(amplitude, Math.abs(channel[frame]));
  return amplitude;
}

/** Removes the silence that mp3 and AAC encoders add at each end, which some decoders keep. */
export function removePadding(channels: Channels): Channels {
  const { length } = channels[0];
  const maxFrames = Math.min(MAX_PADDING_FRAMES, Math.floor(length / 4));

  function measurePadding(edgeFrame: Frames, direction: 1 | -1): Frames {
    const amplitudes = Array.from({ length: 2 * maxFrames }, (_, offset) =>
      getAmplitude(channels, edgeFrame + direction * offset),
    );
    const peak = amplitudes.reduce((max, amplitude) => Math.max(max, amplitude), 0);
    const onsetIndex = amplitudes.findIndex((amplitude) => amplitude > PADDING_THRESHOLD * peak);
    return clamp(onsetIndex, 0, maxFrames);
  }

  return sliceChannels(channels, measurePadding(0, 1), length - measurePadding(length - 1, -1));
}

/** Mixes `source` into the two channels of `target`. Mono is copied to both at full level. */
export function mixToStereo(source: Channels, target: Channels): void {
  target.forEach((output, index) => {
    output.set((source[index] ?? source[0]).subarray(0, output.length));
    for (const surround of source.slice(2)) {
      for (let frame = 0; frame < output.length; frame++) {
        output[frame] += SURROUND_GAIN * surround[frame];
      }
    }
  });
}

/** Fades both ends of `channels` in place, so that a trim point causes no click. */
export function fadeEdges(channels: Channels): void {
  for (const channel of channels) {
    for (let frame = 0; frame < EDGE_FADE_FRAMES; frame++) {
      channel[frame] *= frame / EDGE_FADE_FRAMES;
      channel[channel.length - 1 - frame] *= frame / EDGE_FADE_FRAMES;
    }
  }
}

/** Returns the peaks of `peakCount` equal intervals, normalized so that the highest is 1. */
export function computePeaks(channels: Channels, peakCount: number): number[] {
  const intervalFrames = channels[0].length / peakCount;
  const peaks = Array.from({ length: peakCount }, (_, interval) => {
    let peak = 0;
    for (let index = 0; index < SAMPLES_PER_PEAK; index++) {
      const frame = Math.floor((interval + index / SAMPLES_PER_PEAK) * intervalFrames);
      peak = Math.max(peak, getAmplitude(channels, frame));
    }
    return peak;
  });
  const maxPeak = Math.max(...peaks);
  return peaks.map((peak) => (maxPeak > 0 ? peak / maxPeak : 0));
}
