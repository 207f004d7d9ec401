const WASH_OPACITY = 0.15;

/** A `#rrggbb` color at an opacity from 0 to 1. */
export function withAlpha(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}

/** The faint fill behind something drawn in `color`: a badge, a chosen chip. */
export function wash(color: string): string {
  return withAlpha(color, WASH_OPACITY);
}
