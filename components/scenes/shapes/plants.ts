import { REACH } from '../frames';
import { dice, type Roll, type Span } from './dice';
import { around, outline, polyline, repeated, type Spot } from './outline';

/** Draws one plant, a little unlike any other. */
type Plant = (foot: Spot, height: number, roll: Roll) => string;

interface Planting {
  seed: number;
  y: number;
  heights: Span;
  /** The average distance between neighbours. */
  apart: number;
}

/** A row of plants across the whole stage. */
export function row(plant: Plant, { seed, y, heights, apart }: Planting): string {
  const roll = dice(seed);
  return repeated(Math.ceil((2 * REACH) / apart), (index) =>
    plant([-REACH + (index + roll(0, 1)) * apart, y], roll(...heights), roll),
  );
}

interface Grouping {
  y: number;
  /** Where each plant stands, and how tall it is. */
  at: number[];
  tall: number[];
}

/** Plants set one by one, to frame a subject. */
export function stand(plant: Plant, { y, at, tall }: Grouping): string {
  return at.map((x, index) => plant([x, y], tall[index], dice(x))).join('');
}

/** A conifer. Taller ones have more tiers, so distant rows stay cheap. */
export const pine: Plant = ([x, y], height, roll) => {
  const tiers = Math.round(2 + height / 17);
  const side = (sign: number): Spot[] =>
    Array.from({ length: tiers }, (_, tier): Spot[] => {
      const share = (tier + 1) / tiers;
      const spread = sign * height * (0.02 + 0.2 * share) * roll(0.8, 1.15);
      const level = y - height * (1 - 0.9 * share + roll(-0.012, 0.012));
      return [
        [x + spread, level],
        [x + spread * (share < 1 ? 0.45 : 0.08), level - height * 0.012],
      ];
    }).flat();
  const trunk = height * 0.02;
  return `${polyline([[x, y - height], ...side(1), [x + trunk, y], [x - trunk, y], ...side(-1).reverse()])}Z`;
};

/** One blade of grass. */
export const blade: Plant = ([x, y], height, roll) => {
  const lean = height * roll(-0.4, 0.5);
  return outline`M${x} ${y}q0 ${-height * 0.6} ${lean} ${-height}q${1.5 - lean} ${height * 0.45} ${2.6 - lean} ${height}Z`;
};

/** A cattail between two of its leaves. */
export const cattail: Plant = ([x, y], height, roll) => {
  const lean = height * roll(-0.14, 0.14);
  const stem = outline`M${x} ${y}q${lean} ${-height / 2} ${lean} ${-height}q1.5 ${height / 2} ${1.8 - lean} ${height}Z`;
  const head = outline`M${x + lean - 2.2} ${y - height + 8}a2.4 2.4 0 0 1 4.8 0v11a2.4 2.4 0 0 1 -4.8 0Z`;
  return (
    stem + head + blade([x - 4, y], height * 0.7, roll) + blade([x + 3, y], height * 0.6, roll)
  );
};

/** Pointed leaves that fan out upward from one spot, across a number of turns. */
export function spray([x, y]: Spot, count: number, length: number, turns: number): string {
  const roll = dice(x);
  return repeated(count, (index) => {
    const heading = -0.25 + turns * (index / (count - 1) - 0.5) + roll(-0.012, 0.012);
    const reach = length * roll(0.7, 1);
    const spot = (turn: number, share: number): string => {
      const [dx, dy] = around(heading + turn, reach * share);
      return outline`${x + dx} ${y + dy}`;
    };
    return `M${x} ${y}Q${spot(-0.055, 0.72)} ${spot(0, 1)}Q${spot(0.055, 0.72)} ${x} ${y}Z`;
  });
}
