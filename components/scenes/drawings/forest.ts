import { SCENE_COLORS } from '@/theme/scenes';

import { blended, glow, placed, solid, traced, veiled, type Coat } from '../coats';
import { foreground, hills } from '../shapes/land';
import { blade, pine, row, stand } from '../shapes/plants';
import { dot, scattered } from '../shapes/specks';

const colors = SCENE_COLORS.forest;

const STAG =
  'M-36 -59L-27 -65L-24 -67L-20 -66Q-17 -71 -12 -71Q-13 -66 -17 -63Q-14 -51 -6 -46' +
  'Q6 -43 16 -45Q25 -46 28 -41L32 -36L28 -36Q28 -29 26 -24L30 -17L29 0H26L26.5 -15L20 -23' +
  'L21 -16L17 0H14L17.5 -16L13 -27Q3 -24 -7 -25L-7 -14L-5 0H-8L-10.5 -14L-12 -23L-14 -13' +
  'L-15 0H-18L-17.5 -14L-18 -28Q-26 -38 -26 -54L-35 -55.5Z';
const ANTLERS =
  'M-22 -66Q-19 -75 -11 -79T-4 -94M-17 -74Q-20 -79 -18 -84M-11 -79Q-14 -85 -12 -90M-6 -84L1 -88' +
  'M-25 -66Q-27 -74 -33 -79T-37 -94M-28 -73Q-25 -79 -26 -84M-33 -79Q-30 -85 -31 -90M-37 -85L-43 -88';
const SUNBEAMS = 'M170 -290H182L20 -10H-24ZM200 -290H208L84 -10H56ZM130 -290H137L-62 -10H-88Z';
const BIRDS = 'M-34 -128q5 -3 8 2q3 -5 8 -3M-8 -141q4 -2 6 2q3 -4 7 -2M-52 -144q3 -2 5 1q2 -3 5 -2';

/** A stag in a misty clearing at first light. */
export function drawForest(): Coat[] {
  const clearing = { left: -90, right: 150, top: -110, bottom: -20 };
  const midPines = stand(pine, {
    y: -16,
    at: [-390, -318, -262, -214, -132, -92, -58, 128, 160, 240, 286, 372],
    tall: [140, 150, 118, 160, 164, 124, 84, 118, 168, 140, 112, 150],
  });
  const tallPines = stand(pine, {
    y: 16,
    at: [-356, -270, -176, 200, 320],
    tall: [220, 176, 250, 232, 200],
  });
  const grass = row(blade, { seed: 5, y: -9, heights: [6, 16], apart: 6 });
  const motes = scattered(dot([0.4, 1.1]), { seed: 3, over: clearing, apart: 32 });
  return [
    glow([44, -76], [190, 130], colors.sunlight, 0.95),
    veiled(
      row(pine, { seed: 12, y: -26, heights: [52, 96], apart: 22 }),
      colors.farPines,
      [0.7, 0.5, 0.05],
    ),
    blended(hills({ seed: 2, y: -29, swing: 5 }), colors.meadow),
    glow([44, -50], [110, 64], colors.sunlight, 0.85),
    blended(midPines, colors.midPines),
    veiled(SUNBEAMS, colors.sunlight, [0, 0.02, 0.17, 0]),
    solid(motes, colors.sunlight, 0.8),
    solid(foreground({ seed: 4, y: -12, swing: 2 }) + tallPines + grass, colors.ground),
    traced(BIRDS, colors.ground, 1.1, 0.7),
    ...placed([52, -11], 1.05, [solid(STAG, colors.ground), traced(ANTLERS, colors.ground, 1.6)]),
  ];
}
