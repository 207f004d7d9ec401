import { FULL_VOLUME, type Position } from '@/types/mix';
import type { Gain } from '@/types/units';

/** How a layer straight behind differs from one ahead. */
const BEHIND_GAIN_LOSS = 0.2;
const BEHIND_TREBLE_DB = -7;

export function clampToCircle({ x, y }: Position): Position {
  'worklet';
  const reach = Math.max(1, Math.hypot(x, y));
  return { x: x / reach, y: y / reach };
}

export function volumeGain(volume: number): Gain {
  return volume / FULL_VOLUME;
}

export interface Placement extends Position {
  volume: number;
}

/** What a layer's volume and place do to its sound. */
export function heardAs({ volume, x, y }: Placement): {
  gain: Gain;
  pan: number;
  trebleDb: number;
} {
  const behind = Math.max(0, -y);
  return {
    gain: volumeGain(volume) * (1 - BEHIND_GAIN_LOSS * behind),
    pan: x,
    trebleDb: BEHIND_TREBLE_DB * behind,
  };
}
