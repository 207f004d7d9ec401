import { SCENE_COLORS } from '@/theme/scenes';

import { blended, glow, placed, solid, traced, veiled, type Coat } from '../coats';
import { REACH, type Frame } from '../frames';
import { dice } from '../shapes/dice';
import { foreground, mountains } from '../shapes/land';
import { block, outline, oval, repeated } from '../shapes/outline';
import { blade, pine, row, stand } from '../shapes/plants';
import { stars } from '../shapes/specks';

const colors = SCENE_COLORS.own;

const SHORELINE = -44;
const BAR_PITCH = 9;

const LISTENER =
  'M-4 -46H4L5 -41Q16 -39 18 -31L22 -15Q31 -14 31 -7Q30 0 18 2H-18Q-30 0 -31 -7Q-31 -14 -22 -15' +
  'L-18 -31Q-16 -39 -5 -41Z';
const HEADBAND = 'M-11 -53C-13 -69 13 -69 11 -53';
const CAT =
  'M-58 2Q-62 -10 -54 -19Q-57 -23 -55 -26L-55 -32L-51 -28H-47L-43 -32L-43 -26Q-41 -23 -44 -19Q-37 -10 -41 2Z' +
  'M-57 0Q-72 0 -70 -14Q-68 -17 -67 -13Q-68 -4 -57 -4Z';

/** Someone in headphones by a lake, under an aurora shaped like a recording. */
export function drawOwn(frame: Frame): Coat[] {
  const grass = row(blade, { seed: 3, y: -8, heights: [5, 13], apart: 7 });
  const tallPines = stand(pine, {
    y: -6,
    at: [-366, -300, -222, -186, 190, 276, 318],
    tall: [126, 98, 84, 122, 92, 128, 90],
  });
  return [
    solid(stars(12, frame, 40), colors.stars, 0.65),
    glow([36, -66], [230, 120], colors.aurora, 0.6),
    veiled(waveform(-1), colors.bars, [0.04, 0.55, 1]),
    solid(mountains(8, [45, 66]), colors.mountains),
    blended(block([-REACH, SHORELINE], 2 * REACH, -SHORELINE), colors.lake),
    veiled(waveform(0.34), colors.bars, [0.5, 0]),
    solid(foreground({ seed: 7, y: -10, swing: 2 }) + grass + tallPines, colors.ground),
    ...placed([44, -11], 1.12, [
      solid(LISTENER + oval([0, -53], 9, 10) + CAT, colors.ground),
      traced(HEADBAND, colors.ground, 2.4),
      solid(oval([-10.5, -52], 3.2, 5.4) + oval([10.5, -52], 3.2, 5.4), colors.headphones),
    ]),
  ];
}

/** Round-ended bars that stand on the far shore, or hang from it when `stretch` is positive. */
function waveform(stretch: number): string {
  const roll = dice(5);
  return repeated(Math.floor((2 * REACH) / BAR_PITCH), (index) => {
    const x = -REACH + index * BAR_PITCH;
    const loudness = Math.exp(-(((x - 36) / 260) ** 2)) * (0.72 + 0.28 * Math.cos((x - 36) / 19));
    const length = stretch * (16 + 100 * loudness * roll(0.68, 1));
    return outline`M${x} ${SHORELINE}v${length}c0 ${3 * stretch} 4.5 ${3 * stretch} 4.5 0V${SHORELINE}Z`;
  });
}
