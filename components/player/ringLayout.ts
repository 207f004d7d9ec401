import { getSubjectTop } from '@/components/scenes/frames';
import { clamp } from '@/rules/numbers';
import { size, space } from '@/theme/spacing';

/** The diameters at 100% text. */
export const DEFAULT_DIAMETER = 204;
const MIN_DIAMETER = 156;
export const MAX_FONT_SCALE = 1.35;

const HEADER_HEIGHT = size.target + space.x4;
/** The least height of scene that stays visible under the ring. */
const MIN_SCENERY_HEIGHT = 88;

export interface SceneMetrics {
  width: number;
  height: number;
  /** The distance from the scene's top to its header. */
  paddingTop: number;
  fontScale: number;
}

interface RingLayout {
  top: number;
  diameter: number;
  /** Whether the ring replaces the header's label, between its two buttons. */
  isInHeader: boolean;
}

function scaleDiameter(diameter: number, fontScale: number): number {
  return diameter * clamp(fontScale, 1, MAX_FONT_SCALE);
}

export function getMinSceneHeight({ paddingTop, fontScale }: SceneMetrics): number {
  return paddingTop + scaleDiameter(MIN_DIAMETER, fontScale) + MIN_SCENERY_HEIGHT;
}

/** Keeps the ring above the scene's subject, first by moving it up and then by shrinking it. */
export function getRingLayout({ width, height, paddingTop, fontScale }: SceneMetrics): RingLayout {
  const availableHeight = getSubjectTop(width, height) - paddingTop;
  const diameter = clamp(
    availableHeight,
    scaleDiameter(MIN_DIAMETER, fontScale),
    scaleDiameter(DEFAULT_DIAMETER, fontScale),
  );
  const isInHeader = HEADER_HEIGHT + diameter > availableHeight;
  return { top: isInHeader ? paddingTop : paddingTop + HEADER_HEIGHT, diameter, isInHeader };
}
