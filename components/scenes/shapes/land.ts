import { DEPTH, REACH } from '../frames';
import { dice, type Span } from './dice';
import { outline, polyline, type Spot } from './outline';

export interface Contour {
  seed: number;
  /** The average level, and the most that the line strays from it. */
  y: number;
  swing: number;
  /** Roughly, the distance between two summits. */
  wavelength?: number;
}

const STEP = 7;

/** A rolling line across the whole stage. */
export function crest({ seed, y, swing, wavelength = 320 }: Contour): string {
  const roll = dice(seed);
  const [broad, fine] = [roll(0, 2 * Math.PI), roll(0, 2 * Math.PI)];
  const spots: Spot[] = [];
  for (let x = -REACH; x <= REACH; x += STEP) {
    const angle = (2 * Math.PI * x) / wavelength;
    spots.push([
      x,
      y + swing * (0.7 * Math.sin(angle + broad) + 0.3 * Math.sin(2.3 * angle + fine)),
    ]);
  }
  return polyline(spots);
}

/** Everything between a crest and the ground line. */
export function hills(contour: Contour): string {
  return filledTo(0, crest(contour));
}

/** The nearest land, which runs to the bottom of every frame. */
export function foreground(contour: Contour): string {
  return filledTo(DEPTH, crest(contour));
}

/** A jagged range whose summits and passes lie between two heights. */
export function mountains(seed: number, [low, high]: Span): string {
  const roll = dice(seed);
  const third = (high - low) / 3;
  const spots: Spot[] = [[-REACH, -low]];
  for (let x = -REACH, y = -low, rising = true; x < REACH; rising = !rising) {
    const run = roll(40, 75);
    const drop = -(rising ? roll(high - third, high) : roll(low, low + third)) - y;
    spots.push(
      [x + run * 0.4, y + drop * roll(0.4, 0.55)],
      [x + run * 0.58, y + drop * roll(0.4, 0.55)],
    );
    x += run;
    y += drop;
    spots.push([x, y]);
  }
  return filledTo(0, polyline(spots));
}

function filledTo(bottom: number, skyline: string): string {
  return skyline + outline`V${bottom}H${-REACH}Z`;
}
