import { SCENE_COLORS } from '@/theme/scenes';

import { blended, glow, placed, solid, traced, veiled, type Coat } from '../coats';
import { REACH, type Frame } from '../frames';
import { crest, foreground, hills, type Contour } from '../shapes/land';
import { block, oval, sliver } from '../shapes/outline';
import { glitter, stars } from '../shapes/specks';

const colors = SCENE_COLORS.water;

const HEADLAND =
  'M-420 -96Q-350 -110 -290 -92T-190 -82Q-150 -72 -126 -74H-92L-84 -66L-80 -56L-70 -53L-62 -42' +
  'L-54 -41L-50 -50L-43 -48L-36 -36V-20H-420Z';
const SAILBOAT = 'M126 -57H150L146 -53H130ZM138 -58V-85Q147 -72 149 -58ZM136.5 -58H127L136.5 -80Z';
const TOWER = 'M-9 0L-5.5 -44H5.5L9 0Z';
const TRIM =
  'M-8.3 -9L-7.6 -18H7.6L8.3 -9ZM-6.9 -27L-6.2 -35H6.2L6.9 -27ZM-9 -46H9L7 -43H-7ZM-7 -55L0 -63L7 -55ZM-34 1V-9L-28 -15H-14L-9 -9V1Z';

const FAR_SWELL: Contour = { seed: 3, y: -39, swing: 3.5, wavelength: 130 };
const NEAR_SWELL: Contour = { seed: 8, y: -24, swing: 6, wavelength: 190 };
const SHORE: Contour = { seed: 5, y: -8, swing: 6, wavelength: 290 };

/** The moon rising over the sea, off a lighthouse point. */
export function drawWater(frame: Frame): Coat[] {
  const wisps =
    sliver([108, -91], 52, 2.6) +
    sliver([140, -97], 36, 2) +
    sliver([12, -80], 48, 2) +
    sliver([262, -104], 60, 2.6);
  return [
    solid(stars(6, frame), colors.moon, 0.65),
    glow([66, -102], [130, 110], colors.moonlight, 0.6),
    solid(oval([66, -104], 28), colors.moon),
    solid(wisps, colors.wisps, 0.55),
    blended(block([-REACH, -62], 2 * REACH, 40), colors.sea),
    solid(HEADLAND + SAILBOAT, colors.rock),
    ...placed([-106, -74], 1, [
      glow([0, -51], [150, 9], colors.lamp, 0.9),
      blended(TOWER, colors.tower),
      solid(TRIM, colors.rock),
      solid(block([-4.5, -55], 9, 9) + block([-24, -8], 4, 4), colors.lamp),
    ]),
    blended(hills(FAR_SWELL), colors.farSwell),
    blended(hills(NEAR_SWELL), colors.nearSwell),
    veiled(glitter([66, -60], 78, 51), colors.moon, [1, 0.7, 0.1]),
    solid(foreground(SHORE), colors.ground),
    traced([FAR_SWELL, NEAR_SWELL, SHORE].map(crest).join(''), colors.moonlight, 0.9, 0.35),
  ];
}
