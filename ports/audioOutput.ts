import type { Seconds } from '@/types/units';

import type { AudioGraph, GraphNode, Samples } from './audioGraph';

export const BEAT_SEC: Seconds = 0.5;

export type AudioFile = { assetPath: string };

export interface Source {
  /** Stops it at once and frees its audio. */
  dispose(): void;
}

/** Plays clips one after another. Each must be added in order, and must not overlap the last. */
export interface Lane extends Source {
  add(samples: Samples, at: Seconds): void;
}

/** An open audio context. Times are on its clock, `graph.currentTime`. */
export interface Stage {
  graph: AudioGraph;
  /** How far ahead lanes must be filled to outlast the longest wait for a beat. */
  lookaheadSec: Seconds;
  loop(samples: Samples, to: GraphNode, at: Seconds, offset: Seconds): Source;
  createLane(to: GraphNode): Lane;
}

export interface OpenStage extends Stage {
  close(): Promise<void>;
}

export interface StageListener {
  /** Comes every `BEAT_SEC` while the output runs, even when JavaScript's timers are stopped. */
  onBeat(): void;
  /** The output stopped, or never started, without being closed. */
  onLost(): void;
}

export interface AudioOutput {
  /** Needs no open stage, and makes no sound. */
  decode(file: AudioFile): Promise<Samples>;
  open(listener: StageListener): OpenStage;
}
