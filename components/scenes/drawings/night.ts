import { SCENE_COLORS } from '@/theme/scenes';

import { blended, glow, placed, solid, traced, type Coat } from '../coats';
import type { Frame } from '../frames';
import { foreground, hills } from '../shapes/land';
import { oval, type Spot } from '../shapes/outline';
import { blade, cattail, row, spray, stand } from '../shapes/plants';
import { dot, scattered, stars } from '../shapes/specks';

const colors = SCENE_COLORS.night;

const MOON: Spot = [52, -98];
const OWL =
  'M-11 -44L-4 -40Q0 -41 4 -40L11 -44L10.5 -36Q12 -32 10.5 -28Q16 -18 11 -5L12 10L4 3L3 0H-5' +
  'Q-15 -12 -10.5 -28Q-12 -32 -10.5 -36Z';
const TREE =
  'M152 0Q166 -26 160 -52Q138 -66 108 -65Q80 -63 56 -68Q34 -69 14 -79Q36 -72 57 -73Q80 -69 100 -72' +
  'Q92 -82 90 -97Q96 -82 108 -73Q138 -77 160 -67Q160 -90 150 -106Q132 -114 122 -134Q136 -118 149 -114' +
  'Q144 -132 148 -156Q149 -130 159 -112Q166 -102 170 -92Q178 -112 176 -134L166 -164L179 -142' +
  'Q186 -160 184 -184Q191 -158 183 -132L183 -114Q204 -122 214 -148Q210 -118 183 -104Q179 -90 179 -76' +
  'Q208 -80 234 -102Q214 -74 179 -63Q178 -26 194 0Z';
const TWIGS: Spot[] = [
  [91, -94],
  [123, -132],
  [136, -118],
  [148, -154],
  [148, -134],
  [167, -162],
  [170, -126],
  [184, -182],
  [187, -154],
  [200, -124],
  [213, -146],
  [208, -86],
  [232, -100],
];
const DOZING_EYES = 'M-7.2 -33a2.5 2.5 0 0 0 5 0M2.2 -33a2.5 2.5 0 0 0 5 0M0 -28.5v1.5';

/** An owl against the full moon, over a marsh of fireflies. */
export function drawNight(frame: Frame): Coat[] {
  const craters =
    oval([28, -112], 8) +
    oval([76, -120], 5) +
    oval([80, -92], 9) +
    oval([42, -130], 3.5) +
    oval([22, -90], 4);
  const leaves = TWIGS.map((twig) => spray(twig, 6, 17, 0.72)).join('');
  const grass = row(blade, { seed: 8, y: -7, heights: [8, 26], apart: 5 });
  const cattails = stand(cattail, {
    y: -6,
    at: [-344, -322, -258, -236, -182, -162, -141, -120, -98, 262, 284, 356],
    tall: [70, 56, 78, 60, 76, 96, 70, 84, 56, 62, 80, 68],
  });
  const fireflies = (size: number): string =>
    scattered(dot([0.6 * size, 1.5 * size]), {
      seed: 4,
      over: { ...frame, top: -50, bottom: -16 },
      apart: 36,
    });
  return [
    solid(stars(9, frame, 32), colors.stars, 0.7),
    glow(MOON, [150, 130], colors.moonlight, 0.6),
    blended(oval(MOON, 46), colors.moon),
    solid(craters, colors.craters, 0.22),
    blended(hills({ seed: 7, y: -50, swing: 12 }), colors.farHills),
    blended(hills({ seed: 3, y: -32, swing: 9 }), colors.nearHills),
    solid(
      foreground({ seed: 2, y: -10, swing: 2 }) + grass + cattails + TREE + leaves,
      colors.ground,
    ),
    ...placed([54, -72], 1, [
      solid(OWL, colors.ground),
      traced(DOZING_EYES, colors.moonlight, 1.2),
    ]),
    solid(fireflies(4.2), colors.fireflies, 0.07),
    solid(fireflies(2.2), colors.fireflies, 0.18),
    solid(fireflies(1), colors.fireflies),
  ];
}
