import { oval, type Spot } from './shapes/outline';

export interface Gradient {
  direction: 'down' | 'outward';
  stops: { offset: number; color: string; opacity: number }[];
}

/** One coat of paint: a single SVG path, however many trees or stars it holds. */
export interface Coat {
  path: string;
  paint: string | Gradient;
  opacity?: number;
  /** Set when the path is traced with a pen of this width, and not filled. */
  pen?: number;
  transform?: string;
}

/** Light thins quickly near its source and slowly at its rim, which hides the rim. */
const GLOW_FALLOFF = [1, 0.56, 0.26, 0.09, 0.02, 0];

export function solid(path: string, color: string, opacity = 1): Coat {
  return { path, paint: color, opacity };
}

export function traced(path: string, color: string, pen: number, opacity = 1): Coat {
  return { path, paint: color, pen, opacity };
}

/** Runs evenly through the colours, from the path's top to its bottom. */
export function blended(path: string, colors: readonly string[]): Coat {
  return {
    path,
    paint: evenly(
      'down',
      colors.map((color) => ({ color, opacity: 1 })),
    ),
  };
}

/** One colour that runs evenly through the opacities, from the path's top to its bottom. */
export function veiled(path: string, color: string, opacities: number[]): Coat {
  return {
    path,
    paint: evenly(
      'down',
      opacities.map((opacity) => ({ color, opacity })),
    ),
  };
}

/** A soft oval of light. */
export function glow(center: Spot, [rx, ry]: Spot, color: string, strength: number): Coat {
  const tints = GLOW_FALLOFF.map((share) => ({ color, opacity: share * strength }));
  return { path: oval(center, rx, ry), paint: evenly('outward', tints) };
}

/** Stands a figure, drawn around its own origin, somewhere on the stage. */
export function placed([x, y]: Spot, scale: number, coats: Coat[]): Coat[] {
  return coats.map((coat) => ({ ...coat, transform: `translate(${x} ${y}) scale(${scale})` }));
}

function evenly(
  direction: Gradient['direction'],
  tints: { color: string; opacity: number }[],
): Gradient {
  const stops = tints.map((tint, index) => ({ ...tint, offset: index / (tints.length - 1) }));
  return { direction, stops };
}
