import type { Frames, Seconds } from '@/types/units';

// The part of Web Audio that the engine uses, and that phones, browsers and Node all have.

/** Decoded audio, at `SAMPLE_RATE` unless `decode` was given another rate. */
export interface Samples {
  readonly length: Frames;
  readonly numberOfChannels: number;
  getChannelData(channel: number): Float32Array;
}

export interface Param {
  value: number;
  setValueAtTime(value: number, at: Seconds): unknown;
  linearRampToValueAtTime(value: number, at: Seconds): unknown;
  cancelScheduledValues(from: Seconds): unknown;
}

/** Connect a node to one other only: the phone library works on its input's buffer in place. */
export interface GraphNode {
  connect(destination: GraphNode): unknown;
  disconnect(): void;
}

export interface AudioGraph {
  readonly currentTime: Seconds;
  readonly destination: GraphNode;
  createGain(): GraphNode & { gain: Param };
  createStereoPanner(): GraphNode & { pan: Param };
  createBiquadFilter(): GraphNode & { type: string; frequency: Param; gain: Param };
  createWaveShaper(): GraphNode & { curve: Float32Array | null };
}
