import { SCENE_COLORS } from '@/theme/scenes';

import { blended, glow, placed, solid, traced, type Coat } from '../coats';
import { REACH, type Frame } from '../frames';
import { dice } from '../shapes/dice';
import { foreground, hills } from '../shapes/land';
import { around, outline, oval, panes, polyline, repeated } from '../shapes/outline';
import { blade, row } from '../shapes/plants';
import { scattered, streak } from '../shapes/specks';

const colors = SCENE_COLORS.thunder;

const BOLT =
  'M80 -142L71 -122L74 -113L61 -98L64 -86L53 -72L56 -62L46 -48L44 -26L47.5 -47.5L58 -61.5L55.5 -71.5L67 -85.5L64.5 -97.5L78 -112L75.5 -122L85 -142Z';
const FORKS =
  'M73 -121L57 -115L52 -105L38 -100L33 -88L22 -82M52 -105L49 -93M66 -86L77 -79L78 -69L89 -61L90 -52M76 -112L92 -104L96 -95L110 -90';
const TOWER = 'M-2 4L-14 82M2 4L14 82M-5 24H5L-8 43H8L-11 62H11L-14 82M0 0H26';
const VANE = 'M22 -2L40 -8L36 0L40 8L22 2Z';
const BARN = 'M-140 -8V-34l7 -13l16 -8l16 8l7 13l18 7V-8Z';

/** Lightning over a prairie farm, under a low roof of cloud. */
export function drawThunder(frame: Frame): Coat[] {
  const sails = repeated(14, (index) =>
    polyline([around(index / 14, 4), around(index / 14, 19), around((index + 0.65) / 14, 19)]),
  );
  const fence = repeated(
    17,
    (index) => outline`M${-30 + index * 29} -8v-21m0 4q14 4 29 0m-29 7q14 3 29 0`,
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
    traced(BOLT, colors.bolt, 5, 0.14),
    solid(BOLT, colors.bolt),
    traced(FORKS, colors.bolt, 0.8, 0.8),
    blended(cloudBank(11, -138, frame), colors.midCloud),
    blended(cloudBank(6, -166, frame), colors.nearCloud),
    solid(cloudBank(9, -236, frame), colors.ground, 0.28),
    solid(cloudBank(14, -340, frame), colors.ground, 0.35),
    blended(hills({ seed: 5, y: -38, swing: 8 }), colors.hills),
    solid(hills({ seed: 9, y: -22, swing: 5 }), colors.field),
    traced(rain, colors.flash, 0.8, 0.16),
    solid(foreground({ seed: 3, y: -11, swing: 2 }) + grass + BARN, colors.ground),
    solid(panes([-122, -38], 10), colors.window),
    traced(fence, colors.ground, 1.4),
    ...placed([-54, -90], 1, [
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
