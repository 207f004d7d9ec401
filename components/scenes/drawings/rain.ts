import { SCENE_COLORS } from '@/theme/scenes';

import { blended, glow, placed, solid, traced, veiled, type Coat } from '../coats';
import type { Frame } from '../frames';
import { foreground, hills } from '../shapes/land';
import { outline, panes, repeated } from '../shapes/outline';
import { pine, row, stand } from '../shapes/plants';
import { glitter, scattered, streak } from '../shapes/specks';

const colors = SCENE_COLORS.rain;

const POND =
  'M-40 -19H128Q150 -18 134 -15Q200 -13 176 -7L150 10H-110Q-150 -4 -92 -9Q-116 -13 -56 -15Q-70 -18 -40 -19Z';
const WALLS = 'M-52 2V-38L-26 -66H40L68 -36V2Z';
const STOVEPIPE = 'M24 -66V-79H21.5L27 -84L32.5 -79H30V-66Z';
const ROOF = 'M-26 -68H44L76 -33H6Z';
const EAVES = 'M-58 -33L-26 -68L6 -33H76';
const SMOKE =
  'M26 -85C24 -96 8 -93 2 -102S-14 -112 -34 -116C-14 -124 4 -117 11 -107S30 -99 28 -85Z';

/** A tin-roofed cabin by a pond, its windows lit against the rain. */
export function drawRain(frame: Frame): Coat[] {
  const air = { ...frame, bottom: -6 };
  const ribs = repeated(9, (index) => outline`M${-19 + index * 7} -68l32 35`);
  const tallPines = stand(pine, {
    y: -18,
    at: [-372, -290, -252, -168, -128, -92, 182, 226, 318, 356],
    tall: [118, 92, 128, 150, 104, 72, 112, 84, 124, 88],
  });
  const farPines = row(pine, { seed: 2, y: -36, heights: [24, 50], apart: 15 });
  const nearPines = row(pine, { seed: 7, y: -15, heights: [36, 70], apart: 17 });
  const farRain = scattered(streak([7, 14], 0.2), { seed: 3, over: air, apart: 27 });
  const nearRain = scattered(streak([14, 24], 0.2), { seed: 5, over: air, apart: 58 });
  return [
    blended(hills({ seed: 4, y: -88, swing: 20 }), colors.hills),
    blended(farPines, colors.farPines),
    blended(nearPines, colors.nearPines),
    solid(foreground({ seed: 1, y: -24, swing: 2 }) + tallPines, colors.ground),
    veiled(POND, colors.pond, [0.85, 0.22, 0]),
    ...placed([52, -24], 1.05, [
      veiled(SMOKE, colors.drops, [0, 0.4]),
      solid(WALLS + STOVEPIPE, colors.walls),
      blended(ROOF, colors.tin),
      traced(ribs, colors.walls, 1, 0.35),
      traced(EAVES, colors.drops, 2.4),
      glow([-26, -23], [74, 62], colors.lamplight, 0.6),
      solid(panes([-37, -34], 22) + panes([30, -25], 15), colors.window),
      veiled(glitter([-26, 7], 46, 21), colors.window, [0.9, 0.05]),
    ]),
    traced(farRain, colors.drops, 0.7, 0.18),
    traced(nearRain, colors.drops, 1, 0.32),
  ];
}
