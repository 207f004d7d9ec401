import type { Frame } from '../frames';
import { dice, type Roll, type Span } from './dice';
import { outline, oval, repeated, sliver, type Spot } from './outline';

type Speck = (at: Spot, roll: Roll) => string;

interface Scattering {
  seed: number;
  over: Frame;
  /** The average distance between neighbours. */
  apart: number;
}

/** Drops one speck somewhere in each cell of a grid, which leaves no clumps and no bare patches. */
export function scattered(speck: Speck, { seed, over, apart }: Scattering): string {
  const roll = dice(seed);
  const columns = Math.round((over.right - over.left) / apart);
  const rows = Math.ceil((over.bottom - over.top) / apart);
  return repeated(rows, (up) =>
    repeated(columns, (along) =>
      speck(
        [over.left + (along + roll(0, 1)) * apart, over.bottom - (up + roll(0, 1)) * apart],
        roll,
      ),
    ),
  );
}

export function dot(radii: Span): Speck {
  return (at, roll) => oval(at, roll(...radii));
}

/** A falling drop, to be traced. `slant` is how far the wind pushes it for each point it falls. */
export function streak(lengths: Span, slant: number): Speck {
  return ([x, y], roll) => {
    const length = roll(...lengths);
    return outline`M${x} ${y}l${length * slant} ${-length}`;
  };
}

/** Stars from the top of the frame down to the afterglow. */
export function stars(seed: number, frame: Frame, apart = 46): string {
  return scattered(dot([0.35, 1.15]), { seed, over: { ...frame, bottom: -90 }, apart });
}

/** A light's broken reflection on water, which widens as it nears. */
export function glitter([x, y]: Spot, width: number, length: number): string {
  const roll = dice(length);
  const count = Math.round(length / 3);
  return repeated(count, (index) => {
    const near = index / count;
    const half = width * (0.2 + 0.3 * near) * roll(0.45, 1.1);
    const drift = width * (0.1 + near) * roll(-0.25, 0.25);
    return sliver([x + drift, y + near * length], half, 0.6 + near / 2);
  });
}
