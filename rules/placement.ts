import { FULL_VOLUME, MAX_LAYERS, type Position } from '@/types/mix';
import type { Gain } from '@/types/units';

/** How a layer straight behind differs from one ahead. */
const BEHIND_GAIN_LOSS = 0.2;
const BEHIND_TREBLE_DB = -7;

const SPOT_RADIUS = 0.6;
/** Ahead first, then outwards by turns, so that a new mix starts out balanced. */
const SPOTS = [0, -1, 1, 4, -3, 3, -2, 2].map((step): Position => {
  const angle = (2 * Math.PI * step) / MAX_LAYERS;
  const along = (share: number): number => Math.round(100 * SPOT_RADIUS * share) / 100;
  return { x: along(Math.sin(angle)), y: along(Math.cos(angle)) };
});
/** About the width of a layer's icon on the pad. */
const CLEARANCE = 0.42;

export function clampToCircle({ x, y }: Position): Position {
  'worklet';
  const reach = Math.max(1, Math.hypot(x, y));
  return { x: x / reach, y: y / reach };
}

/** A place for a new layer that hides none of the others. */
export function freeSpot(taken: Position[]): Position {
  const room = (spot: Position): number =>
    Math.min(CLEARANCE, ...taken.map(({ x, y }) => Math.hypot(x - spot.x, y - spot.y)));
  return SPOTS.reduce((best, spot) => (room(spot) > room(best) ? spot : best));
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
