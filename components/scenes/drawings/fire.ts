import { SCENE_COLORS } from '@/theme/scenes';

import { blended, glow, placed, solid, traced, type Coat } from '../coats';
import type { Frame } from '../frames';
import { foreground, mountains } from '../shapes/land';
import { oval, repeated } from '../shapes/outline';
import { pine, row, stand } from '../shapes/plants';
import { dot, scattered, stars } from '../shapes/specks';

const colors = SCENE_COLORS.fire;

const FLAME =
  'M-14 -6C-28 -14 -25 -28 -19 -39C-18 -33 -16 -30 -13 -29C-16 -46 2 -54 -1 -73' +
  'C12 -63 15 -50 12 -38C16 -40 19 -44 19 -50C28 -34 29 -14 14 -6Z';
const HEART =
  'M-7 -6C-16 -12 -12 -21 -9 -25C-8 -21 -6 -20 -5 -19C-6 -29 2 -33 2 -44C10 -35 6 -27 8 -21L12 -26C15 -17 14 -10 7 -6Z';
const LOGS = 'M-26 0L17 -11M26 0L-17 -11';
const TENT_SIDE = 'M0 -54Q-22 -46 -44 -48Q-56 -20 -78 -2L-34 1Z';
const TENT_FRONT = 'M0 -54Q14 -22 36 0L-34 1Q-12 -24 0 -54Z';
const TENT_DOOR = 'M0 -42Q4 -16 15 1H-13Q-2 -18 0 -42Z';

/** A campfire beside a tent, under the last light on the mountains. */
export function drawFire(frame: Frame): Coat[] {
  const updraft = { left: -22, right: 30, top: -112, bottom: -50 };
  const stones = repeated(7, (index) => oval([(index - 3) * 11, 4 - Math.abs(index - 3)], 6, 4));
  const tallPines = stand(pine, {
    y: -3,
    at: [-350, -268, -226, -178, 148, 184, 250, 332, 376],
    tall: [120, 136, 96, 128, 96, 146, 104, 130, 92],
  });
  return [
    solid(stars(2, frame), colors.stars, 0.6),
    blended(mountains(5, [52, 112]), colors.mountains),
    solid(row(pine, { seed: 4, y: -4, heights: [40, 62], apart: 11 }), colors.pines),
    solid(foreground({ seed: 6, y: -22, swing: 2 }) + tallPines, colors.ground),
    glow([56, -48], [130, 76], colors.firelight, 0.7),
    glow([46, -11], [140, 17], colors.firelight, 0.8),
    ...placed([-56, -16], 1, [
      solid(TENT_SIDE, colors.tentShade),
      blended(TENT_FRONT, colors.tent),
      solid(TENT_DOOR, colors.ground),
    ]),
    ...placed([56, -14], 1.08, [
      blended(FLAME, colors.flame),
      blended(HEART, colors.heart),
      traced(LOGS, colors.logs, 6.5),
      solid(stones, colors.ground),
      solid(scattered(dot([0.4, 1.3]), { seed: 9, over: updraft, apart: 17 }), colors.sparks),
    ]),
  ];
}
