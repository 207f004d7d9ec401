import { SCENE_COLORS } from '@/theme/scenes';

import { blended, glow, placed, solid, traced, type Coat } from '../coats';
import { REACH, type Frame } from '../frames';
import { dice } from '../shapes/dice';
import { foreground, hills } from '../shapes/land';
import { around, outline, oval, polyline, repeated } from '../shapes/outline';
import { blade, row } from '../shapes/plants';
import { scattered, streak } from '../shapes/specks';

const colors = SCENE_COLORS.thunder;

const BOLT =
  'M78 -140L62 -106L72 -101L52 -72L60 -68L44 -30L65 -70.5L58 -74L79 -103.5L69 -108L87 -140Z';
const FORKS =
  'M65 -107L46 -99L42 -87L26 -78L23 -66M75 -102L91 -88L88 -78L103 -64L104 -54M91 -88L107 -85';
const TOWER = 'M-2 4L-14 82M2 4L14 82M-5 24H5L-8 43H8L-11 62H11L-14 82M0 0H26';
const VANE = 'M22 -2L40 -8L36 0L40 8L22 2Z';
const BARN = 'M-166 -8V-34L-159 -47L-143 -55L-127 -47L-120 -34L-102 -27V-8Z';

/** Lightning over a prairie farm, under a low roof of cloud. */
export function drawThunder(frame: Frame): Coat[] {
  const sails = repeated(14, (index) =>
    polyline([around(index / 14, 4), around(index / 14, 19), around((index + 0.65) / 14, 19)]),
  );
  const fence = repeated(
    17,
    (index) => outline`M${-52 + index * 29} -8v-21m0 4q14 4 29 0m-29 7q14 3 29 0`,
  );
  const grass = row(blade, { seed: 2, y: -9, heights: [6, 15], apart: 7 });
  const rain = scattered(streak([12, 26], 0.4), {
    seed: 8,
    over: { ...frame, bottom: -14 },
    apart: 34,
  });
  return [
    blended(cloudBank(3, -112, frame), colors.farCloud),
    glow([66, -92], [190, 120], colors.flash, 0.8),
    solid(BOLT, colors.bolt),
    traced(FORKS, colors.bolt, 1, 0.85),
    blended(cloudBank(11, -138, frame), colors.midCloud),
    blended(cloudBank(6, -166, frame), colors.nearCloud),
    solid(cloudBank(9, -236, frame), colors.ground, 0.2),
    solid(cloudBank(14, -340, frame), colors.ground, 0.2),
    blended(hills({ seed: 5, y: -38, swing: 8 }), colors.hills),
    glow([45, -35], [64, 16], colors.bolt, 0.7),
    solid(hills({ seed: 9, y: -22, swing: 5 }), colors.field),
    traced(rain, colors.flash, 0.8, 0.16),
    solid(foreground({ seed: 3, y: -11, swing: 2 }) + grass + BARN, colors.ground),
    traced(fence, colors.ground, 1.4),
    ...placed([-78, -90], 1, [
      traced(TOWER, colors.ground, 1.6),
      solid(sails + VANE + oval([0, 0], 3.5), colors.ground),
    ]),
  ];
}

/** Cloud from the top of the frame down to a billowing edge near `y`. */
function cloudBank(seed: number, y: number, { top }: Frame): string {
  const roll = dice(seed);
  let edge = '';
  for (let x = REACH; x > -REACH;) {
    const width = roll(0.16, 0.5) * -y;
    x -= width;
    edge += outline`A${width * 0.6} ${width * 0.46} 0 0 1 ${x} ${y + 9 * Math.sin(x / 64 + seed)}`;
  }
  return outline`M${-REACH} ${top}H${REACH}V${y}` + `${edge}Z`;
}
