import { solid, traced, type Coat } from '../coats';
import type { Frame } from '../frames';
import { outline, type Spot } from '../shapes/outline';

export const MARK_FRAME: Frame = { left: -50, right: 50, top: -50, bottom: 50 };

const ROOF_LINE = 'M-41 36L0 4L41 36';
const DROP_TIPS: Spot[] = [
  [-28, -22],
  [0, -41],
  [28, -22],
];

/** A roof line under three drops of rain. */
export function drawMark(roofColor: string, dropColor = roofColor): Coat[] {
  return [traced(ROOF_LINE, roofColor, 9), solid(DROP_TIPS.map(drop).join(''), dropColor)];
}

function drop([x, y]: Spot): string {
  return outline`M${x} ${y}c3 6 8 11 8 17a8 8 0 0 1 -16 0c0 -6 5 -11 8 -17Z`;
}
