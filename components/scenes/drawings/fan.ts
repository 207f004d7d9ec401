import { SCENE_COLORS } from '@/theme/scenes';

import { blended, glow, placed, solid, traced, veiled, type Coat } from '../coats';
import { DEPTH, REACH } from '../frames';
import { dice } from '../shapes/dice';
import { around, block, outline, oval, polyline, repeated } from '../shapes/outline';
import { spray } from '../shapes/plants';
import { scattered } from '../shapes/specks';

const colors = SCENE_COLORS.fan;

const WINDOW = block([-110, -146], 252, 120);
const MULLION_RAIL_AND_SILL = 'M-26 -146V-26M-136 -152H172M-118 -24H150';
const CRESCENT = 'M-62 -132A10 10 0 1 0 -51 -118A9 9 0 0 1 -62 -132Z';
const CURTAINS =
  'M-128 -152H-88C-90 -104 -112 -62 -158 -34Q-172 -44 -186 -42T-208 -56C-160 -78 -132 -108 -128 -152Z' +
  'M128 -152H164Q168 -80 162 -22Q152 -17 143 -21T124 -22Q134 -80 128 -152Z';
const FOLDS =
  'M-118 -152H-111C-114 -106 -138 -68 -186 -42C-144 -72 -122 -106 -118 -152Z' +
  'M-102 -152H-96C-98 -104 -122 -66 -168 -39C-126 -70 -104 -106 -102 -152Z' +
  'M137 -152H143Q148 -80 138 -23Q141 -80 137 -152ZM151 -152H156Q161 -80 153 -19Q155 -80 151 -152Z';
const PEDESTAL = 'M-4 0H4L6 56Q24 58 26 68H-26Q-24 58 -6 56Z';
const RIBBONS =
  'M-40 -16C-54 -26 -62 -10 -80 -22M-43 -2C-58 -8 -66 6 -90 -4M-41 12C-54 8 -60 22 -76 14';
const SHELF_THINGS =
  'M-96 -34H-72L-76 -10H-92ZM-270 -18H-222V-10H-270ZM-265 -26H-226V-19H-265Z' +
  'M204 -52H213V-10H204ZM214 -46H225V-10H214ZM226 -48L234 -50L245 -12L237 -10Z';
const CORD = `M${-REACH} -166${'q70 32 140 0'.repeat(6)}`;

/** A desk fan at an open window, over the rooftops at dusk. */
export function drawFan(): Coat[] {
  const roll = dice(6);
  const rooftops = repeated(
    12,
    (index) => outline`M${-110 + index * 21} -26v${-roll(19, 46)}h21V-26Z`,
  );
  const litRooms = scattered((at) => block(at, 2, 3), {
    seed: 2,
    over: { left: -106, right: 134, top: -42, bottom: -31 },
    apart: 11,
  });
  const plant = spray([-84, -31], 7, 46, 0.36);
  const spokes = repeated(24, (index) =>
    polyline([around(index / 24, 8), around((index + 1) / 24, 43)]),
  );
  return [
    glow([16, -70], [340, 170], colors.spill, 0.55),
    blended(WINDOW, colors.dusk),
    solid(rooftops, colors.rooftops),
    solid(litRooms + CRESCENT, colors.lights),
    traced(WINDOW + MULLION_RAIL_AND_SILL, colors.casement, 4),
    veiled(CURTAINS, colors.curtains, [0.3, 0.55, 0.3]),
    solid(FOLDS, colors.casement, 0.25),
    solid(block([-REACH, -11], 2 * REACH, DEPTH + 11) + SHELF_THINGS + plant, colors.ground),
    traced(CORD, colors.ground, 1.2),
    solid(bulbs(7), colors.brass, 0.1),
    solid(bulbs(2.2), colors.lights, 0.9),
    ...placed([62, -78], 1, [
      solid(
        repeated(4, (index) => vane(index / 4 + 0.05)),
        colors.vanes,
        0.92,
      ),
      traced(spokes, colors.ground, 0.6, 0.6),
      traced(RIBBONS, colors.lights, 1.8, 0.9),
      traced(oval([0, 0], 43), colors.ground, 2.6),
      solid(PEDESTAL + oval([0, 0], 9), colors.ground),
      solid(oval([0, 0], 3.5), colors.brass),
    ]),
  ];
}

/** Fairy lights, five to each swag of the cord. */
function bulbs(radius: number): string {
  return repeated(30, (index) => {
    const along = ((index % 5) + 0.5) / 5;
    return oval([-REACH + (index + 0.5) * 28, -163 + 64 * along * (1 - along)], radius);
  });
}

/** One petal-shaped blade, a number of turns round the hub. */
function vane(turns: number): string {
  const [leadX, leadY] = around(turns - 0.1, 56);
  const [trailX, trailY] = around(turns + 0.13, 72);
  return outline`M0 0C${leadX} ${leadY} ${trailX} ${trailY} 0 0Z`;
}
