/*
 * Shapes are SVG path data, and are merged by joining the strings. Closed ones all wind clockwise,
 * because overlapping shapes that wind against each other cut holes.
 */

export type Spot = readonly [x: number, y: number];

/** Writes path data to a tenth of a point, which is finer than a screen shows and quick to parse. */
export function outline(commands: TemplateStringsArray, ...values: number[]): string {
  return String.raw(commands, ...values.map((value) => Math.round(value * 10) / 10));
}

/** Merges `count` shapes into one. */
export function repeated(count: number, shape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => shape(index)).join('');
}

export function polyline(spots: Spot[]): string {
  return `M${spots.map(([x, y]) => outline`${x} ${y}`).join(' ')}`;
}

export function oval([x, y]: Spot, rx: number, ry = rx): string {
  return outline`M${x - rx} ${y}A${rx} ${ry} 0 0 1 ${x + rx} ${y}A${rx} ${ry} 0 0 1 ${x - rx} ${y}Z`;
}

/** An oval with pointed ends: a ripple, or a wisp of cloud. */
export function sliver([x, y]: Spot, rx: number, ry: number): string {
  return outline`M${x - rx} ${y}q${rx} ${-2 * ry} ${2 * rx} 0q${-rx} ${2 * ry} ${-2 * rx} 0Z`;
}

/** A rectangle, from its top left corner. */
export function block([x, y]: Spot, width: number, height: number): string {
  return outline`M${x} ${y}h${width}v${height}h${-width}Z`;
}

/** A window of four square panes, from its top left corner. */
export function panes([x, y]: Spot, size: number): string {
  const pane = size * 0.45;
  const step = size - pane;
  return repeated(4, (index) =>
    block([x + (index % 2) * step, y + Math.floor(index / 2) * step], pane, pane),
  );
}

/** The spot at a distance from the origin, a number of turns clockwise from the right. */
export function around(turns: number, distance: number): Spot {
  const angle = turns * 2 * Math.PI;
  return [Math.cos(angle) * distance, Math.sin(angle) * distance];
}
