import { MAX_LAYERS, type Position } from '@/types/mix';

import { clamp, roundToDecimals } from './numbers';
import { clampToCircle } from './placement';

/** The diameter of a layer's icon, where the radius of the unit circle is 1. */
export const ICON_DIAMETER = 0.4;

const CENTER_SNAP_RADIUS = 0.08;
/** A drag that ends with `|x|` at or above this snaps to full left or full right. */
export const EDGE_SNAP_X = 0.9;
/** Keeps a finger that rests on a zone's boundary from repeating the haptic. */
const ZONE_HYSTERESIS = 0.05;

const RING_RADIUS = 0.6;
/** Front first, then alternating sides, so that a new mix starts out balanced. */
const RING_INDEXES = [0, -1, 1, 4, -3, 3, -2, 2];
const GRID_COORDINATES = Array.from({ length: 21 }, (_, index) => (index - 10) / 10);

export type PadZone = 'center' | 'interior' | 'rim';

function roundCoordinate(value: number): number {
  'worklet';
  return roundToDecimals(value, 2);
}

/** A position whose icon overlaps none of the icons at `occupied`. */
export function findFreePosition(occupied: Position[]): Position {
  const getClearance = (candidate: Position): number =>
    Math.min(
      ICON_DIAMETER,
      ...occupied.map(({ x, y }) => Math.hypot(x - candidate.x, y - candidate.y)),
    );
  const ring = RING_INDEXES.map((index) => (2 * Math.PI * index) / MAX_LAYERS).map((angle) => ({
    x: roundCoordinate(RING_RADIUS * Math.sin(angle)),
    y: roundCoordinate(RING_RADIUS * Math.cos(angle)),
  }));
  // Four dragged icons can block the whole ring, but seven cannot cover the circle.
  const grid = GRID_COORDINATES.flatMap((x) =>
    GRID_COORDINATES.map((y) => clampToCircle({ x, y })),
  ).sort((a, b) => Math.hypot(a.x, a.y) - Math.hypot(b.x, b.y));

  return [...ring, ...grid].reduce((best, candidate) =>
    getClearance(candidate) > getClearance(best) ? candidate : best,
  );
}

/** The final position of a drag that ends at `position`. */
export function snapPosition(position: Position): Position {
  'worklet';
  const { x, y } = clampToCircle(position);
  if (Math.abs(x) >= EDGE_SNAP_X) return { x: Math.sign(x), y: 0 };
  if (Math.hypot(x, y) <= CENTER_SNAP_RADIUS) return { x: 0, y: 0 };
  return clampToCircle({ x: roundCoordinate(x), y: roundCoordinate(y) });
}

/** Adds `delta` on one axis. At the rim the other axis shrinks, so repeated steps reach ±1. */
export function stepPosition(position: Position, axis: keyof Position, delta: number): Position {
  const value = clamp(roundCoordinate(position[axis] + delta), -1, 1);
  const limit = Math.sqrt(1 - value ** 2);
  const otherValue = clamp(axis === 'x' ? position.y : position.x, -limit, limit) + 0;
  return axis === 'x' ? { x: value, y: otherValue } : { x: otherValue, y: value };
}

/** The zone of an unclamped pointer position. */
export function getPadZone({ x, y }: Position, previousZone: PadZone): PadZone {
  'worklet';
  const distance = Math.hypot(x, y);
  const centerRadius = CENTER_SNAP_RADIUS + (previousZone === 'center' ? ZONE_HYSTERESIS : 0);
  const rimRadius = 1 - (previousZone === 'rim' ? ZONE_HYSTERESIS : 0);
  if (distance <= centerRadius) return 'center';
  return distance >= rimRadius ? 'rim' : 'interior';
}
