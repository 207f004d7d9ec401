import { clamp } from '@/rules/numbers';
import { ICON_DIAMETER } from '@/rules/pad';
import { size } from '@/theme';

const MAX_ICON_SIZE = 56;
/** Keeps an icon on the rim clear of the dial's ticks. */
const RIM_INSET = 7;

export interface PadGeometry {
  iconSize: number;
  /** The distance in points from the center to an icon on the rim. */
  unitRadius: number;
}

/** Sizes icons at `ICON_DIAMETER` of the unit radius, within the limits of a touch target. */
export function getPadGeometry(diameter: number): PadGeometry {
  const innerRadius = diameter / 2 - RIM_INSET;
  const scaledSize = (innerRadius * ICON_DIAMETER) / (1 + ICON_DIAMETER / 2);
  const iconSize = clamp(Math.floor(scaledSize), size.target, MAX_ICON_SIZE);
  return { iconSize, unitRadius: innerRadius - iconSize / 2 };
}
