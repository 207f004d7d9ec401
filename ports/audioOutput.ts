import type { ComponentType } from 'react';

import type { Frames, Hertz, Seconds } from '@/types/units';

import type { AudioGraph, GraphNode, Samples } from './audioGraph';

export const BEAT_SEC: Seconds = 0.5;

/** A file in the audio directory. */
export interface OwnFile {
  localPath: string;
}

type AudioFile = { assetPath: string } | OwnFile;

export interface Source {
  /** Stops it at once and frees its audio. */
  dispose(): void;
}

/** Plays clips one after another. Each must be added in order, and must not overlap the last. */
interface Lane extends Source {
  add(samples: Samples, at: Seconds): void;
}

/** A file that is decoded to stereo while it plays. It opens paused at `startSec`. */
export interface Stream extends Source {
  startPlayback(): void;
  /** Pauses, and seeks to `startSec`. */
  resetPlayback(): void;
}

export interface StreamRequest extends OwnFile {
  startSec: Seconds;
  onReady(): void;
  onFailure(): void;
}

/** An open audio context. Times are on its clock, `graph.currentTime`. */
export interface Stage {
  graph: AudioGraph;
  /** How far ahead lanes must be filled to outlast the longest wait for a beat. */
  lookaheadSec: Seconds;
  loop(samples: Samples, to: GraphNode, at: Seconds, offset: Seconds): Source;
  /** Every buffer added to the lane must have `sampleRate`. */
  createLane(to: GraphNode, sampleRate: Hertz): Lane;
  openStream(request: StreamRequest, to: GraphNode): Stream;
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

/** The operations that need no open stage and produce no output. */
export interface AudioDecoder {
  decode(file: AudioFile, sampleRate?: Hertz): Promise<Samples>;
  /** Does not decode `file`. Rejects if this platform cannot play it. */
  readDuration(file: OwnFile): Promise<Seconds>;
  /** Allocates a silent stereo buffer. */
  createSamples(length: Frames): Samples;
}

export interface AudioOutput extends AudioDecoder {
  open(listener: StageListener): OpenStage;
  /** Set where streams need a mounted component. It renders nothing visible. */
  StreamHost?: ComponentType;
  /** Resolves once `StreamHost` is mounted. */
  waitForStreamHost?(): Promise<void>;
}
