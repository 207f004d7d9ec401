import { blended, glow, solid, type Coat } from '@/components/scenes/coats';
import { drawMark } from '@/components/scenes/drawings/mark';
import type { Frame } from '@/components/scenes/frames';
import { block, panes } from '@/components/scenes/shapes/outline';
import { pine, stand } from '@/components/scenes/shapes/plants';
import { SCENE_COLORS } from '@/theme/scenes';

const colors = SCENE_COLORS.rain;

const SKY = ['#0c1434', '#16255a', '#2c5590', '#6ba3cc', '#6ba3cc'];
const ROOF = '#f5f7ff';
const DROPS = '#b5dcff';
const GABLE = 'M-34 70V31L0 4L34 31V70Z';
const KNOLL = 'M-130 76Q0 58 130 76V140H-130Z';
const MIDDLE_Y = 12;

/** A square of the icon that runs `reach` to each side of the cabin. */
export function iconFrame(reach: number): Frame {
  return { left: -reach, right: reach, top: MIDDLE_Y - reach, bottom: MIDDLE_Y + reach };
}

/** The sky and the woods, wide enough for Android to slide them behind the cabin. */
export const ICON_BACKGROUND: Coat[] = [
  blended(block([-130, -118], 260, 260), SKY),
  blended(
    stand(pine, {
      y: 76,
      at: [-112, -92, -72, -54, -41, 43, 57, 75, 96, 114],
      tall: [50, 62, 56, 40, 30, 28, 42, 58, 48, 60],
    }),
    colors.nearPines,
  ),
  solid(KNOLL, colors.ground),
];

/** The mark as a cabin: a wall and a lit window under its roof line. */
export const ICON_FOREGROUND: Coat[] = [
  solid(GABLE, colors.ground),
  glow([0, 45], [42, 40], colors.lamplight, 0.75),
  solid(panes([-11, 34], 22), colors.window),
  ...drawMark(ROOF, DROPS),
];
